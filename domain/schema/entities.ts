import type { z } from 'zod';

import { landUseFieldsSchema, type LandUseArea } from './land-use';
import { markerFieldsSchema, type Marker } from './marker';
import { noteFieldsSchema, type Note } from './note';
import { planSymbolFieldsSchema, type PlanSymbol } from './plan-symbol';
import { samplePlotFieldsSchema, type SamplePlot } from './sample-plot';
import { standFieldsSchema, type Stand } from './stand';
import { treatmentFieldsSchema, type Treatment } from './treatment';

interface RecordTypes {
  stand: Stand;
  landUseArea: LandUseArea;
  treatment: Treatment;
  samplePlot: SamplePlot;
  marker: Marker;
  planSymbol: PlanSymbol;
  note: Note;
}
export type Entity = keyof RecordTypes;
export type RecordOf<E extends Entity> = RecordTypes[E];
export type AnyRecord = RecordOf<Entity>;
export type Payload = Record<string, unknown>;

/** Parents come before their children. */
export const ENTITIES = {
  stand: { fields: standFieldsSchema, bundleKey: 'stands' },
  landUseArea: { fields: landUseFieldsSchema, bundleKey: 'landUseAreas' },
  treatment: { fields: treatmentFieldsSchema, bundleKey: 'treatments' },
  samplePlot: { fields: samplePlotFieldsSchema, bundleKey: 'samplePlots' },
  marker: { fields: markerFieldsSchema, bundleKey: 'markers' },
  planSymbol: { fields: planSymbolFieldsSchema, bundleKey: 'symbols' },
  note: { fields: noteFieldsSchema, bundleKey: 'notes' },
} as const satisfies Record<Entity, { fields: z.ZodObject; bundleKey: string }>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as [Entity, ...Entity[]];
export type FieldsOf<E extends Entity> = z.infer<(typeof ENTITIES)[E]['fields']>;
export type BundleKey = (typeof ENTITIES)[Entity]['bundleKey'];

/** A record together with its kind. */
export interface Entry {
  readonly entity: Entity;
  readonly record: AnyRecord;
}

export interface ParentRef {
  readonly entity: 'plan' | 'stand' | 'marker';
  readonly id: string;
}

/** The parent that a record, or the part of it in a payload, names. */
export function parentOf(entity: Entity, fields: object): ParentRef | undefined {
  const { planId, standId, targetType, targetId } = fields as Partial<Marker & Note>;
  if (entity === 'note')
    return targetId ? { entity: targetType ?? 'stand', id: targetId } : undefined;
  if (standId && 'standId' in ENTITIES[entity].fields.shape)
    return { entity: 'stand', id: standId };
  return planId ? { entity: 'plan', id: planId } : undefined;
}
