import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';
import { z } from 'zod';

import { SPECIES, type Species } from './species';
import { SPECIES_SHARE_FIELDS, standFieldsSchema, type SpeciesShare, type Stand } from './stand';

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
export function sharesIn(percents: Percents): Partial<Record<Species, number>> {
  return pickBy(percents, (percent) => typeof percent === 'number' && percent > 0);
}

export function totalOf(percents: Percents): number {
  return sum(Object.values(sharesIn(percents)));
}

/** An empty mix is unknown, which is allowed. */
export function needsScaling(percents: Percents): boolean {
  return ![0, 100].includes(totalOf(percents));
}
