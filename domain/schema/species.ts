import { z } from 'zod';

/** The order matters: on equal remainders, the earlier species gets the extra point. */
export const SPECIES = [
  'pine',
  'spruce',
  'birch',
  'oak',
  'beech',
  'otherDeciduous',
  'contorta',
  'larch',
] as const;
export const speciesSchema = z.enum(SPECIES);
export type Species = z.infer<typeof speciesSchema>;

export const SPECIES_REPEATED = 'A species may appear only once';

export function hasEachSpeciesOnce(rows: readonly { species: Species }[]): boolean {
  return new Set(rows.map((row) => row.species)).size === rows.length;
}
