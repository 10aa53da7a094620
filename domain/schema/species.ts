import { z } from 'zod';

import { field } from './field-spec';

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

export const SPECIES_FIELD = field.choice(SPECIES, 'species');
