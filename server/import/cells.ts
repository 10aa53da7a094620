import round from 'lodash/round';
import { z } from 'zod';

import { isAmbiguousNumber, parseTypedNumber } from '@/domain/rules/typed-number';
import type { FieldSpec, NumberRange } from '@/domain/schema/field-spec';
import { LAND_USE_CLASSES } from '@/domain/schema/land-use';
import { SPECIES, type Species } from '@/domain/schema/species';
import {
  SPECIES_SHARE_FIELDS,
  STAND_FIELDS,
  STAND_STATUSES,
  type StandFields,
} from '@/domain/schema/stand';
import { findUnknownValues } from '@/domain/schema/unknown-values';

import {
  GARBLED,
  IMPORTED_STAND_FIELDS,
  IS_GARBLED,
  plain,
  type Field,
  type ImportedStandField,
} from './columns';

const EMPTY = /^\s*(|-|–|<?null>?|n\/?a)\s*$/i;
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

function numberCell(range: NumberRange) {
  const { min, max, decimals = MOST_DECIMALS } = range;
  const outOfRange = `must be from ${min} to ${max}`;
  return z
    .unknown()
    .refine(
      (value) => typeof value !== 'string' || !isAmbiguousNumber(value, range),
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
  numberCell({ ...SPECIES_SHARE_FIELDS.percent, decimals: 2 }),
);
const shareCells = Object.fromEntries(SPECIES.map((species) => [species, shareCell]));

function buildCell(spec: FieldSpec): z.ZodType {
  if (spec.kind === 'number') return numberCell(spec);
  if (spec.kind === 'choice') return choiceCell(spec.values.map(String));
  if (spec.kind === 'text') return textCell.pipe(spec.schema as z.ZodType<string, string>);
  return spec.schema.refine(
    (value) => findUnknownValues({ value: spec }, { value }).length === 0,
    'holds a value that is not known',
  );
}

const standCells = Object.fromEntries(
  IMPORTED_STAND_FIELDS.map((name) => [name, buildCell(STAND_FIELDS[name])]),
) as { [Name in ImportedStandField]: z.ZodType<NonNullable<StandFields[Name]>> };

/** Turns a row's cells that are not empty into a stand's values. */
export const cellsSchema = z
  .object({
    ...standCells,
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
    ...(shareCells as Record<Species, typeof shareCell>),
  } satisfies Record<Field, z.ZodType>)
  .partial();
