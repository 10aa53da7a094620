import round from 'lodash/round';
import { z } from 'zod';

import { isAmbiguousNumber, parseTypedNumber } from '@/domain/rules/typed-number';
import { textSchema } from '@/domain/schema/common';
import type { FieldSpec, NumberRange } from '@/domain/schema/field-spec';
import { LAND_USE_CLASSES } from '@/domain/schema/land-use';
import { SPECIES_SHARE_FIELDS, STAND_FIELDS } from '@/domain/schema/stand';
import { findUnknownValues } from '@/domain/schema/unknown-values';

import { FIELDS, GARBLED, IS_GARBLED, isSpecies, plain, type Field } from './columns';
import { isProposalField } from './proposal-columns';

const EMPTY = /^\s*(|-|–|<?null>?|n\/?a)\s*$/i;
/** Enough for any measurement, and few enough to drop the noise of 32-bit columns. */
const MOST_DECIMALS = 4;

/** Tools write an unknown value in all these ways. */
export function isEmptyCell(value: unknown): boolean {
  if (typeof value === 'string') return EMPTY.test(value);
  return value === null || value === undefined;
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

/** The other ways that plans write a field's values. */
// prettier-ignore
const OTHER_VALUES: Partial<Record<Field, Readonly<Record<string, readonly string[]>>>> = {
  status: {
    unvisited: ['Ej besökt'],
    inProgress: ['Påbörjad'],
    done: ['Inventerad', 'Klar'],
    needsReview: ['Behöver granskas'],
  },
  // K, for combined goals, is the older name.
  goalClass: { PF: ['K'] },
  landUse: {
    // Systems agree on the code for forest, and on no other.
    productiveForest: ['Skog', 'Skogsmark', 'Produktiv skogsmark', 'Prod. skogsmark', '1'],
    lowProductive: ['Impediment', 'Skogligt impediment', 'Övrigt impediment', 'Improduktiv skogsmark'],
    mire: ['Myr', 'Myrmark', 'Myrimpediment', 'Kärr', 'Mosse'],
    rock: ['Berg', 'Bergimpediment', 'Hällmark'],
    other: [
      'Inäga', 'Inägomark', 'Åker', 'Åkermark', 'Bete', 'Betesmark', 'Vatten', 'Sjö', 'Väg',
      'Kraftledning', 'Väg och kraftledning', 'Linjeavdrag', 'Tomt', 'Annat', 'Annan mark', 'Övrigt',
      'Övrig mark',
    ],
  },
};

/** Also reads "Myr/kärr/mosse", whose words agree, and "NO,b", whose letter only qualifies it. */
function choiceCell(field: Field, values: readonly string[]) {
  const byName = new Map(
    values.flatMap((value) =>
      [value, ...(OTHER_VALUES[field]?.[value] ?? [])].map((name) => [plain(name), value] as const),
    ),
  );
  const valueOf = (text: string): string | undefined => {
    const words = text.split(/[/,;()]/).map(plain);
    const meant = words.filter((word) => byName.has(word) || !/^[a-z]?$/.test(word));
    const found = new Set(meant.map((word) => byName.get(word)));
    return byName.get(plain(text)) ?? (found.size === 1 ? [...found][0] : undefined);
  };
  const hint = `must be one of ${values.join(', ')}`;
  return z.preprocess((value) => valueOf(String(value)), z.enum(values, hint));
}

/** In tenths or percent. Swedish plans write ten tenths as X. */
export const shareCell = z.preprocess(
  (value) =>
    typeof value === 'string' ? value.replace(/^\s*x\s*$/i, '10').replace(/%\s*$/, '') : value,
  numberCell({ ...SPECIES_SHARE_FIELDS.percent, decimals: 2 }),
);

const longTextCell = textCell.pipe(textSchema.trim());

const removalCell = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.replace(/%\s*$/, '') : value),
    numberCell({ min: 0, max: 100 }),
  )
  .refine((percent) => percent === 0 || percent > 1, 'could be a fraction; write it in percent')
  .transform(Math.round);

/** A GIS turns a list into JSON text. */
export function parsedOrAsItIs(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

function buildCell(field: Field): z.ZodType {
  if (isSpecies(field)) return shareCell;
  if (isProposalField(field)) return field.startsWith('removalPct') ? removalCell : longTextCell;
  if (field === 'landUse') return choiceCell(field, LAND_USE_CLASSES);
  const spec: FieldSpec = STAND_FIELDS[field];
  if (spec.kind === 'number') return numberCell(spec);
  if (spec.kind === 'choice') return choiceCell(field, spec.values.map(String));
  if (spec.kind === 'text') return textCell.pipe(spec.schema as z.ZodType<string, string>);
  return z
    .preprocess(parsedOrAsItIs, spec.schema)
    .refine(
      (value) => findUnknownValues({ value: spec }, { value }).length === 0,
      'holds a value that is not known',
    );
}

/** Each turns a cell that is not empty into its field's value. */
export const CELLS = Object.fromEntries(FIELDS.map((field) => [field, buildCell(field)])) as Record<
  Field,
  z.ZodType
>;
