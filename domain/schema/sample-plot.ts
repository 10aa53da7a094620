import type { z } from 'zod';

import { textSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';
import { SPECIES_FIELD } from './species';

export const BASAL_AREA_FIELDS = {
  species: SPECIES_FIELD,
  basalAreaM2: field.number({ min: 0, max: 80, decimals: 1, unit: 'm2PerHa' }),
} satisfies FieldTable;

export const basalAreaSchema = buildSchema(BASAL_AREA_FIELDS);
export type BasalArea = z.infer<typeof basalAreaSchema>;

export const PLOT_FIELDS = {
  standId: field.link,
  lat: field.latitude,
  lon: field.longitude,
  radiusM: field.number({ min: 0.5, max: 100, unit: 'm' }),
  takenAt: field.date,
  note: field.optional(field.text(textSchema)),
  basalAreas: field.rows(BASAL_AREA_FIELDS, { key: 'species' }),
} satisfies FieldTable;

export const samplePlotFieldsSchema = buildSchema(PLOT_FIELDS);
export type SamplePlotFields = z.infer<typeof samplePlotFieldsSchema>;
export type SamplePlot = SamplePlotFields & RecordMeta;
