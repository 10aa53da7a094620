import type { z } from 'zod';

import { labelSchema, type RecordMeta } from './common';
import { buildSchema, field, type FieldTable } from './field-spec';

export const MARKER_TYPES = ['point', 'hazard', 'culturalSite', 'road', 'other'] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

export const MARKER_FIELDS = {
  planId: field.planId,
  standId: field.optional(field.link),
  type: field.choice(MARKER_TYPES, 'markerTypes'),
  lat: field.latitude,
  lon: field.longitude,
  label: field.optional(field.text(labelSchema)),
} satisfies FieldTable;

export const markerFieldsSchema = buildSchema(MARKER_FIELDS);
export type MarkerFields = z.infer<typeof markerFieldsSchema>;
export type Marker = MarkerFields & RecordMeta;
