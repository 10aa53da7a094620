import { z } from 'zod';

import { noteTemplateSchema } from './note';
import { speciesSchema } from './species';

/** Kept on the device, per user, and never synced. */
export const settingsSchema = z.looseObject({
  defaultSpecies: z.array(speciesSchema).default(['pine', 'spruce', 'birch']),
  unitsHa: z.boolean().default(true),
  noteTemplates: z.array(noteTemplateSchema).default([]),
  lastPlotRadiusM: z.number().default(10),
  lastStemRadiusM: z.number().default(2.82),
  relascopeFactor: z.number().default(1),
  colorStandsBy: z
    .enum(['treatment', 'status', 'cuttingClass', 'goalClass', 'ageYears'])
    .default('treatment'),
  baseLayer: z.string().nullable().default(null),
  openPlanId: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
