import type { z } from 'zod';

import { textSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable, type Values } from './field-spec';
import { SPECIES_FIELD } from './species';
import { STAND_FIELDS } from './stand';

export const BASAL_AREA_FIELDS = {
  species: SPECIES_FIELD,
  basalAreaM2: field.number({ min: 0, max: 80, decimals: 1, unit: 'm2PerHa' }),
} satisfies FieldTable;

export type BasalArea = Values<typeof BASAL_AREA_FIELDS>;

export const STEM_COUNT_FIELDS = {
  species: SPECIES_FIELD,
  stems: field.number({ min: 0, max: 999, decimals: 0, unit: 'stems' }),
} satisfies FieldTable;

/** In both lists of counts, no rows means not measured, and a row of 0 that none were found. */
export const PLOT_FIELDS = {
  standId: field.link,
  lat: field.latitude,
  lon: field.longitude,
  radiusM: field.number({ min: 0.5, max: 100, unit: 'm' }),
  takenAt: field.date,
  note: field.optional(field.text(textSchema)),
  basalAreas: field.rows(BASAL_AREA_FIELDS, { key: 'species' }),
  /** What each counted tree added to the basal areas. */
  relascopeFactor: field.figure({ min: 0.1, max: 20, unit: null }),
  /** Within the radius. */
  stemCounts: field.optional(field.rows(STEM_COUNT_FIELDS, { key: 'species' })),
  meanHeightM: STAND_FIELDS.meanHeightM,
  meanDiameterCm: STAND_FIELDS.meanDiameterCm,
  topHeightM: field.figure({ min: 0, max: 60, unit: 'm', usualMax: 45 }),
  /** Total age. */
  ageYears: STAND_FIELDS.ageYears,
  /** Whose top height it is; the leading species when unknown. */
  siteIndexSpecies: field.optional(SPECIES_FIELD),
} satisfies FieldTable;

export const samplePlotFieldsSchema = buildSchema(PLOT_FIELDS);
export type SamplePlotFields = z.infer<typeof samplePlotFieldsSchema>;
export type SamplePlot = SamplePlotFields & RecordMeta;
