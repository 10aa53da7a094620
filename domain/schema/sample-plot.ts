import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  numberIn,
  textSchema,
  timestampSchema,
  type RecordMeta,
} from './common';
import { RANGES } from './limits';
import { hasEachSpeciesOnce, SPECIES_REPEATED, speciesSchema } from './species';

export const basalAreaSchema = z.object({
  species: speciesSchema,
  basalAreaM2: numberIn(RANGES.plotBasalAreaM2),
});
export type BasalArea = z.infer<typeof basalAreaSchema>;

export const samplePlotFieldsSchema = z.object({
  standId: idSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  radiusM: numberIn(RANGES.radiusM),
  takenAt: timestampSchema,
  note: textSchema.nullish(),
  basalAreas: z.array(basalAreaSchema).refine(hasEachSpeciesOnce, SPECIES_REPEATED),
});
export type SamplePlotFields = z.infer<typeof samplePlotFieldsSchema>;
export type SamplePlot = SamplePlotFields & RecordMeta;
