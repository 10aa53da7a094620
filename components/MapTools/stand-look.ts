import { noTreatmentColor, statusColors, treatmentColors } from '@/constants/theme';
import type { PlanRecords } from '@/domain/records/plan-records';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Settings } from '@/domain/schema/settings';
import type { Stand } from '@/domain/schema/stand';

export type ColorBy = Settings['colorStandsBy'];

export const NO_TREATMENT = 'noTreatment';

/** In the legend's order. */
export const PALETTES: Record<ColorBy, Readonly<Record<string, string>>> = {
  treatment: { ...treatmentColors, [NO_TREATMENT]: noTreatmentColor },
  status: statusColors,
};

/** The status or treatment category that gives the stand its colour. */
export function colorKeyOf(stand: Stand, colorBy: ColorBy, records: PlanRecords): string {
  if (colorBy === 'status') return stand.status;
  return byUrgency(records.children('treatment', stand.id))[0]?.category ?? NO_TREATMENT;
}

/** A value from a newer server is drawn like "Other"; grey would read as "No action". */
export function colorOf(key: string, colorBy: ColorBy): string {
  return PALETTES[colorBy][key] ?? treatmentColors.other;
}
