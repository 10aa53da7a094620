import mapValues from 'lodash/mapValues';

import {
  AGE_BAND_YEARS,
  ageBandColors,
  bareLandColor,
  cuttingClassColors,
  goalClassColors,
  notForestColor,
  notRecordedColor,
} from '@/constants/class-colors';
import { noTreatmentColor, statusColors, treatmentColors } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { PlanRecords } from '@/domain/records/plan-records';
import { readProductiveHa } from '@/domain/rules/productive-area';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Settings } from '@/domain/schema/settings';
import type { Stand } from '@/domain/schema/stand';
import { ageClassOf } from '@/domain/summary/age-class';
import { describeClass } from '@/utils/describe-class';

export type ColorBy = Settings['colorStandsBy'];

export const NO_TREATMENT = 'noTreatment';
export const NOT_RECORDED = 'notRecorded';
export const NOT_FOREST = 'notForest';
const WITHOUT_CLASS = { [NOT_RECORDED]: notRecordedColor, [NOT_FOREST]: notForestColor };

/** Not a bare number, which an object would put before the other keys. */
const bandKeyOf = (index: number): string => `band${index}`;
const BANDS = Object.fromEntries(ageBandColors.map((_, index) => [bandKeyOf(index), index]));

/** In the legend's order. */
export const PALETTES: Record<ColorBy, Readonly<Record<string, string>>> = {
  treatment: { ...treatmentColors, [NO_TREATMENT]: noTreatmentColor },
  status: statusColors,
  cuttingClass: { ...cuttingClassColors, ...WITHOUT_CLASS },
  goalClass: { ...goalClassColors, ...WITHOUT_CLASS },
  ageYears: {
    bare: bareLandColor,
    ...mapValues(BANDS, (index) => ageBandColors[index]),
    ...WITHOUT_CLASS,
  },
};

function ageKeyOf(stand: Stand): string | null {
  const ageClass = ageClassOf(stand);
  return typeof ageClass === 'number' ? bandKeyOf(Math.floor(ageClass / AGE_BAND_YEARS)) : ageClass;
}

/** The value that gives the stand its colour. Classes are of productive forest, as in the summary. */
export function colorKeyOf(stand: Stand, colorBy: ColorBy, records: PlanRecords): string {
  if (colorBy === 'status') return stand.status;
  if (colorBy === 'treatment')
    return byUrgency(records.children('treatment', stand.id))[0]?.category ?? NO_TREATMENT;
  if (readProductiveHa(records, stand) === 0) return NOT_FOREST;
  return (colorBy === 'ageYears' ? ageKeyOf(stand) : stand[colorBy]) ?? NOT_RECORDED;
}

/** A value from a newer server is drawn like "Other"; grey would read as "No action". */
export function colorOf(key: string, colorBy: ColorBy): string {
  return PALETTES[colorBy][key] ?? treatmentColors.other;
}

export function describeColorKey(key: string, texts: Texts): string {
  const { terms, map, stands, summary, review } = texts;
  const names = {
    ...terms.categories,
    ...terms.statuses,
    ...mapValues(BANDS, (index) => {
      const from = index * AGE_BAND_YEARS;
      const isOldest = index === ageBandColors.length - 1;
      return summary.ages(from, isOldest ? undefined : from + AGE_BAND_YEARS - 1);
    }),
    bare: summary.bareLand,
    [NO_TREATMENT]: map.noTreatment,
    [NOT_RECORDED]: stands.notRecorded,
    [NOT_FOREST]: review.notForest,
  };
  return describeClass(nameOf(names, key), texts);
}
