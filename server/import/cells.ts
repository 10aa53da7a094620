import round from 'lodash/round';
import { z } from 'zod';

import { parseTypedNumber } from '@/domain/rules/typed-number';
import { LAND_USE_CLASSES } from '@/domain/schema/land-use';
import { RANGES, type NumberRange } from '@/domain/schema/limits';
import { SPECIES, type Species } from '@/domain/schema/species';
import {
  CUTTING_CLASSES,
  GOAL_CLASSES,
  speciesMixSchema,
  STAND_STATUSES,
  standFieldsSchema,
} from '@/domain/schema/stand';

import { GARBLED, IS_GARBLED, plain, type Field } from './columns';

const EMPTY = /^\s*(|-|–|<?null>?|n\/?a)\s*$/i;
const THOUSANDS_OR_DECIMALS = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;
/** Enough for any measurement, and few enough to drop the noise of 32-bit columns. */
const MOST_DECIMALS = 4;

/** Tools write an unknown value in all these ways. An empty number in a Shapefile reads as NaN. */
export function isEmptyCell(value: unknown): boolean {
  if (typeof value === 'string') return EMPTY.test(value);
  return value === null || value === undefined || Number.isNaN(value);
}

const textCell = z
  .union([z.string(), z.number().transform(String)], 'is not text or a number')
  .refine((text) => !GARBLED.test(text), IS_GARBLED);

function numberCell({ min, max, decimals = MOST_DECIMALS }: NumberRange) {
  const outOfRange = `must be from ${min} to ${max}`;
  const isAmbiguous = (text: string): boolean =>
    THOUSANDS_OR_DECIMALS.test(text) && Number(text.replace(/\D/g, '')) <= max;
  return z
    .unknown()
    .refine(
      (value) => typeof value !== 'string' || !isAmbiguous(value),
      'could mean thousands or decimals; write it with no separator, or with fewer decimals',
    )
    .transform((value) => (typeof value === 'string' ? parseTypedNumber(value) : value))
    .pipe(z.number('is not a number').min(min, outOfRange).max(max, outOfRange))
    .transform((value) => round(value, decimals));
}

function choiceCell<const Value extends string>(
  values: readonly Value[],
  otherNames: Readonly<Record<string, NoInfer<Value>>> = {},
) {
  const names = [...values.map((value) => [value, value]), ...Object.entries(otherNames)];
  const byName = new Map(names.map(([name, value]) => [plain(name), value]));
  const hint = `must be one of ${values.join(', ')}`;
  return z.preprocess((value) => byName.get(plain(String(value))), z.enum(values, hint));
}

/** In tenths or percent. Swedish plans write ten tenths as X. */
const shareCell = z.preprocess(
  (value) =>
    typeof value === 'string' ? value.replace(/^\s*x\s*$/i, '10').replace(/%\s*$/, '') : value,
  numberCell({ ...RANGES.percent, decimals: 2 }),
);
const shareCells = Object.fromEntries(SPECIES.map((species) => [species, shareCell]));

/** Turns a row's cells that are not empty into a stand's values. */
export const cellsSchema = z
  .object({
    number: textCell.pipe(standFieldsSchema.shape.number),
    siteIndex: textCell.pipe(standFieldsSchema.shape.siteIndex.unwrap().unwrap()),
    ageYears: numberCell(RANGES.ageYears),
    meanHeightM: numberCell(RANGES.meanHeightM),
    volumeM3ha: numberCell(RANGES.volumeM3ha),
    basalAreaM2: numberCell(RANGES.standBasalAreaM2),
    meanDiameterCm: numberCell(RANGES.meanDiameterCm),
    stemsPerHa: numberCell(RANGES.stemsPerHa),
    cuttingClass: choiceCell(CUTTING_CLASSES),
    goalClass: choiceCell(GOAL_CLASSES),
    status: choiceCell(STAND_STATUSES, {
      'Ej besökt': 'unvisited',
      Påbörjad: 'inProgress',
      Klar: 'done',
      'Behöver granskas': 'needsReview',
    }),
    landUse: choiceCell(LAND_USE_CLASSES, {
      Skog: 'productiveForest',
      Skogsmark: 'productiveForest',
      'Produktiv skogsmark': 'productiveForest',
      Impediment: 'lowProductive',
      'Skogligt impediment': 'lowProductive',
      Myr: 'mire',
      Berg: 'rock',
      Inäga: 'other',
      Vatten: 'other',
      Väg: 'other',
      Kraftledning: 'other',
      Annat: 'other',
      Övrigt: 'other',
    }),
    speciesMix: speciesMixSchema,
    ...(shareCells as Record<Species, typeof shareCell>),
  } satisfies Record<Field, z.ZodType>)
  .partial();
