import type { z } from 'zod';

import { completedTreatmentFieldsSchema, type CompletedTreatment } from './completed-treatment';
import { landUseFieldsSchema, type LandUseArea } from './land-use';
import { markerFieldsSchema, type Marker } from './marker';
import { noteFieldsSchema, type Note } from './note';
import { planLineFieldsSchema, type PlanLine } from './plan-line';
import { planSymbolFieldsSchema, type PlanSymbol } from './plan-symbol';
import { samplePlotFieldsSchema, type SamplePlot } from './sample-plot';
import { standFieldsSchema, type Stand } from './stand';
import { treatmentFieldsSchema, type Treatment } from './treatment';

interface RecordTypes {
  stand: Stand;
  landUseArea: LandUseArea;
  treatment: Treatment;
  completedTreatment: CompletedTreatment;
  samplePlot: SamplePlot;
  marker: Marker;
  planSymbol: PlanSymbol;
  planLine: PlanLine;
  note: Note;
}
export type Entity = keyof RecordTypes;
export type RecordOf<E extends Entity> = RecordTypes[E];
export type AnyRecord = RecordOf<Entity>;
export type Payload = Record<string, unknown>;

/** What becomes of a record when its stand is remade. `commands/belongings.ts` carries it out. */
export interface StandRules {
  /** `followGround` also holds whenever a border moves. */
  readonly onSplit: 'stay' | 'copy' | 'shareLandUse' | 'shareWork' | 'followGround';
  /** For the records of the stand that is merged away. */
  readonly onMerge: 'move' | 'delete' | 'addLandUse';
  /** One that is released stays in the plan, with no stand. */
  readonly onDelete: 'delete' | 'release';
  /** Whether a change to it counts as work on its stand, which is then in progress. */
  readonly reopens: boolean;
}

interface EntitySpec<E extends Entity> {
  readonly fields: z.ZodObject;
  readonly bundleKey: string;
  /** What it may belong to. With `planId` and an optional `standId`, that is a stand or the plan. */
  readonly parents: readonly ParentRef['entity'][];
  /** A point is `lon` and `lat`; the others are `geometry`. */
  readonly geometry: 'polygon' | 'line' | 'point' | null;
  /** The field that tells it from others of its kind, in lists and questions. */
  readonly namedBy: keyof RecordOf<E>;
  /** Null for what never belongs to a stand. */
  readonly inStand: StandRules | null;
}

/** Parents come before their children. */
export const ENTITIES = {
  stand: {
    fields: standFieldsSchema,
    bundleKey: 'stands',
    parents: ['plan'],
    geometry: 'polygon',
    namedBy: 'number',
    inStand: null,
  },
  landUseArea: {
    fields: landUseFieldsSchema,
    bundleKey: 'landUseAreas',
    parents: ['stand'],
    geometry: null,
    namedBy: 'class',
    inStand: { onSplit: 'shareLandUse', onMerge: 'addLandUse', onDelete: 'delete', reopens: true },
  },
  treatment: {
    fields: treatmentFieldsSchema,
    bundleKey: 'treatments',
    parents: ['stand'],
    geometry: null,
    namedBy: 'category',
    inStand: { onSplit: 'copy', onMerge: 'delete', onDelete: 'delete', reopens: true },
  },
  completedTreatment: {
    fields: completedTreatmentFieldsSchema,
    bundleKey: 'completedTreatments',
    parents: ['stand'],
    geometry: null,
    namedBy: 'category',
    inStand: { onSplit: 'shareWork', onMerge: 'move', onDelete: 'delete', reopens: true },
  },
  samplePlot: {
    fields: samplePlotFieldsSchema,
    bundleKey: 'samplePlots',
    parents: ['stand'],
    geometry: 'point',
    namedBy: 'takenAt',
    inStand: { onSplit: 'followGround', onMerge: 'move', onDelete: 'delete', reopens: true },
  },
  marker: {
    fields: markerFieldsSchema,
    bundleKey: 'markers',
    parents: ['stand', 'plan'],
    geometry: 'point',
    namedBy: 'type',
    inStand: { onSplit: 'followGround', onMerge: 'move', onDelete: 'release', reopens: false },
  },
  planSymbol: {
    fields: planSymbolFieldsSchema,
    bundleKey: 'symbols',
    parents: ['plan'],
    geometry: 'point',
    namedBy: 'symbolCode',
    inStand: null,
  },
  planLine: {
    fields: planLineFieldsSchema,
    bundleKey: 'lines',
    parents: ['plan'],
    geometry: 'line',
    namedBy: 'kind',
    inStand: null,
  },
  note: {
    fields: noteFieldsSchema,
    bundleKey: 'notes',
    parents: ['marker', 'stand', 'plan'],
    geometry: null,
    namedBy: 'text',
    inStand: { onSplit: 'stay', onMerge: 'move', onDelete: 'delete', reopens: true },
  },
} as const satisfies { [E in Entity]: EntitySpec<E> };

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

const hasField = (entity: Entity, field: string): boolean => field in ENTITIES[entity].fields.shape;

/** The parent that a record, or the part of it in a payload, names. */
export function parentOf(entity: Entity, fields: object): ParentRef | undefined {
  const { planId, standId, targetType, targetId } = fields as Partial<Marker & Note>;
  if (standId && hasField(entity, 'standId')) return { entity: 'stand', id: standId };
  if (hasField(entity, 'targetId'))
    return targetId ? { entity: targetType ?? 'stand', id: targetId } : undefined;
  return planId ? { entity: 'plan', id: planId } : undefined;
}

/** The fields that make a record belong to this parent. */
export function linkTo(entity: Entity, parent: ParentRef): Payload {
  if (hasField(entity, 'targetId')) return { targetType: parent.entity, targetId: parent.id };
  return parent.entity === 'plan' ? { planId: parent.id } : { standId: parent.id };
}

export function canBelongTo(entity: Entity, parent: string): boolean {
  return ENTITIES[entity].parents.some((each) => each === parent);
}

export function canHoldRecords(entity: Entity): boolean {
  return ENTITY_NAMES.some((child) => canBelongTo(child, entity));
}
