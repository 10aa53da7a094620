import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { idSchema, labelSchema, numberIn, type RecordMeta } from './common';
import { RANGES } from './limits';
import { polygonSchema } from './polygon';
import { hasEachSpeciesOnce, SPECIES_REPEATED, speciesSchema } from './species';

export const STAND_STATUSES = ['unvisited', 'inProgress', 'done', 'needsReview'] as const;
export type StandStatus = (typeof STAND_STATUSES)[number];

// prettier-ignore
export const CUTTING_CLASSES = ['K1', 'K2', 'R1', 'R2', 'G1', 'G2', 'S1', 'S2', 'S3', 'E1', 'E2', 'E3'] as const;
export const GOAL_CLASSES = ['PG', 'PF', 'NS', 'NO'] as const;

export const speciesShareSchema = z.object({
  species: speciesSchema,
  percent: numberIn(RANGES.percent),
});
export type SpeciesShare = z.infer<typeof speciesShareSchema>;

/** Empty when the mix is unknown. */
export const speciesMixSchema = z
  .array(speciesShareSchema)
  .refine(hasEachSpeciesOnce, SPECIES_REPEATED)
  .refine(
    (mix) => mix.length === 0 || sumBy(mix, 'percent') === 100,
    'The species mix must total 100',
  );

const siteIndexSchema = labelSchema.overwrite((text) => text.replace(/\s/g, '').toUpperCase());

export const standFieldsSchema = z.object({
  planId: idSchema,
  number: labelSchema.min(1),
  geometry: polygonSchema,
  siteIndex: siteIndexSchema.nullish(),
  ageYears: numberIn(RANGES.ageYears).nullish(),
  meanHeightM: numberIn(RANGES.meanHeightM).nullish(),
  volumeM3ha: numberIn(RANGES.volumeM3ha).nullish(),
  basalAreaM2: numberIn(RANGES.standBasalAreaM2).nullish(),
  meanDiameterCm: numberIn(RANGES.meanDiameterCm).nullish(),
  stemsPerHa: numberIn(RANGES.stemsPerHa).nullish(),
  cuttingClass: z.enum(CUTTING_CLASSES).nullish(),
  goalClass: z.enum(GOAL_CLASSES).nullish(),
  speciesMix: speciesMixSchema.nullish(),
  status: z.enum(STAND_STATUSES).optional(),
});
export type StandFields = z.infer<typeof standFieldsSchema>;
export type Stand = StandFields & RecordMeta & { areaHa: number; status: StandStatus };
