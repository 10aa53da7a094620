import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';
import { z } from 'zod';

import { changedFields } from '@/domain/commands/command';
import { speciesMixOf } from '@/domain/rules/species-mix';
import { SPECIES, type Species } from '@/domain/schema/species';
import {
  SPECIES_SHARE_FIELDS,
  standFieldsSchema,
  type SpeciesShare,
  type Stand,
  type StandFields,
} from '@/domain/schema/stand';

export const standFormSchema = standFieldsSchema
  .omit({ planId: true, geometry: true, status: true, speciesMix: true })
  .extend({ percents: z.record(z.string(), SPECIES_SHARE_FIELDS.percent.schema.nullable()) });
export type StandFormValues = z.infer<typeof standFormSchema>;

/** A species mix as the form holds it: one field for each species, empty or half typed at times. */
export type Percents = Readonly<Record<string, unknown>>;

export function percentsOf(mix: readonly SpeciesShare[]): StandFormValues['percents'] {
  return Object.fromEntries([
    ...SPECIES.map((species) => [species, null]),
    ...mix.map(({ species, percent }) => [species, percent]),
  ]);
}

export function formValuesOf(stand: Stand): StandFormValues {
  const fields = mapValues(
    standFormSchema.shape,
    (_, field) => stand[field as keyof Stand] ?? null,
  );
  return { ...fields, percents: percentsOf(stand.speciesMix ?? []) } as StandFormValues;
}

/** The species that have a share. */
function sharesIn(percents: Percents): Partial<Record<Species, number>> {
  return pickBy(percents, (percent) => typeof percent === 'number' && percent > 0);
}

/** Scaled to total 100. */
export function mixIn(percents: Percents): SpeciesShare[] {
  return speciesMixOf(sharesIn(percents));
}

export function isSameMix(a: Percents, b: Percents): boolean {
  return isEqual(sharesIn(a), sharesIn(b));
}

/** The stand's fields that differ from what the form first showed. */
export function readChanges(
  { percents: shownPercents, ...shown }: StandFormValues,
  { percents, ...values }: Partial<StandFormValues> & { readonly percents: Percents },
): Partial<StandFields> {
  const typed = mapValues(values, (value) => (value === '' ? null : value));
  const changed = changedFields(shown, typed) as Partial<StandFields>;
  return isSameMix(shownPercents, percents) ? changed : { ...changed, speciesMix: mixIn(percents) };
}

export function totalOf(percents: Percents): number {
  return sum(Object.values(sharesIn(percents)));
}

/** An empty mix is unknown, which is allowed. */
export function needsScaling(percents: Percents): boolean {
  return ![0, 100].includes(totalOf(percents));
}
