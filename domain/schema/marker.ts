import { z } from 'zod';

import { idSchema, labelSchema, latitudeSchema, longitudeSchema, type RecordMeta } from './common';

export const MARKER_TYPES = ['point', 'hazard', 'culturalSite', 'road', 'other'] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

export const markerFieldsSchema = z.object({
  planId: idSchema,
  standId: idSchema.nullish(),
  type: z.enum(MARKER_TYPES),
  lat: latitudeSchema,
  lon: longitudeSchema,
  label: labelSchema.nullish(),
});
export type MarkerFields = z.infer<typeof markerFieldsSchema>;
export type Marker = MarkerFields & RecordMeta;
