import omit from 'lodash/omit';
import { z } from 'zod';

import { insideOnTheLeft, polygonOf } from '@/domain/geometry/ring';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { landUseMismatch, scaledToHa } from '@/domain/rules/land-use';
import { findLineViolation } from '@/domain/rules/line-rules';
import { findTreatmentViolation } from '@/domain/rules/treatment-rules';
import { describeViolation } from '@/domain/rules/violation';
import { timestampSchema } from '@/domain/schema/common';
import {
  canBelongTo,
  ENTITIES,
  linkTo,
  type Entity,
  type ParentRef,
} from '@/domain/schema/entities';
import { parsePayload } from '@/domain/schema/payload';
import { NESTED, PLACED } from '@/server/export/layout';

import { DOUBTS } from './doubts';
import { isPosition, partsOf } from './geometry-parts';
import type { Ground } from './outlines';
import { recordsAmong, type ReadContext, type Reading } from './reading';
import type { Properties, SourceFeature } from './source';

const listSchema = z.array(z.record(z.string(), z.unknown())).nullish();
const NOT_FIELDS = ['entity', ...NESTED.map((entity) => ENTITIES[entity].bundleKey)];

interface Draft {
  readonly entity: Entity;
  readonly id: string;
  readonly fields: Properties;
}

export interface ExportContext extends ReadContext {
  /** The new id of each stand, by its id in the file. */
  readonly standIds: ReadonlyMap<unknown, string>;
}

/** The kind of record that a feature is, if `plan export` wrote it. */
export function exportedEntityOf({ properties }: SourceFeature): Entity | undefined {
  return PLACED.find((entity) => entity === (properties.entity ?? properties.ENTITY));
}

function nestedDrafts(
  properties: Properties,
  parent: ParentRef,
  { newId }: ReadContext,
): Draft[] | string {
  const drafts: Draft[] = [];
  for (const entity of NESTED) {
    const { bundleKey } = ENTITIES[entity];
    const list = listSchema.safeParse(properties[bundleKey]);
    if (!list.success) return `${bundleKey} is not a list of records`;
    if (list.data?.length && !canBelongTo(entity, parent.entity)) {
      return `A ${parent.entity} cannot have ${bundleKey}`;
    }
    const [link, { updatedAt }] = [linkTo(entity, parent), properties];
    for (const fields of list.data ?? []) {
      drafts.push({ entity, id: newId(), fields: { updatedAt, ...fields, ...link } });
    }
  }
  return drafts;
}

/** Holds the drafts to the schemas and rules that a sync would, and keeps their dates. */
function readDrafts(drafts: readonly Draft[], { planId, now }: ReadContext): Reading {
  const empty = new PlanRecords(planId);
  const records = empty.layer();
  const problems: string[] = [];
  for (const { entity, id, fields } of drafts) {
    const parsed = parsePayload(entity, omit(fields, NOT_FIELDS));
    if ('problem' in parsed) {
      problems.push(`${entity} ${parsed.problem}`);
    } else {
      const edit = { entity, entityId: id, op: 'upsert', payload: parsed.payload } as const;
      const updatedAt = timestampSchema.catch(now).parse(fields.updatedAt);
      records.putAll(applyChanges(empty, [edit], updatedAt).ownEntries());
    }
  }
  const violation = findTreatmentViolation(empty, records) ?? findLineViolation(empty, records);
  if (violation) problems.push(describeViolation(violation));
  return { entries: records.ownEntries(), problems };
}

function placeOf(entity: Entity, geometry: unknown, { outlines }: Ground): Properties | string {
  const shape: string | null = ENTITIES[entity].geometry;
  const parts =
    shape === 'polygon' ? outlines : partsOf(geometry, shape === 'line' ? 'LineString' : 'Point');
  if (parts.length !== 1) return `An exported ${entity} must be one ${shape}, not ${parts.length}`;
  if (shape === 'polygon') return { geometry: polygonOf(insideOnTheLeft(outlines[0])) };
  if (shape === 'line') return { geometry: { type: 'LineString', coordinates: parts[0] } };
  const [lon, lat] = isPosition(parts[0]) ? parts[0] : [];
  return { lon, lat };
}

/** A stand that a GIS has reshaped or split still has the land use of its old area. */
function fitLandUse(reading: Reading, exportedHa: unknown): Reading {
  const { entries = [] } = reading;
  const [stand] = recordsAmong('stand', entries);
  if (
    !stand ||
    typeof exportedHa !== 'number' ||
    !landUseMismatch(stand, [{ areaHa: exportedHa }])
  ) {
    return reading;
  }
  const rows = recordsAmong('landUseArea', entries);
  const hectares = scaledToHa(rows, stand.areaHa);
  const scaled = new Map(rows.map((row, index) => [row.id, { ...row, areaHa: hectares[index] }]));
  return {
    ...reading,
    entries: entries.map(({ entity, record }) => ({
      entity,
      record: scaled.get(record.id) ?? record,
    })),
    doubts: [DOUBTS.reshaped(exportedHa.toFixed(2), stand.areaHa.toFixed(2))],
  };
}

/** One record of an exported plan, with those listed in it. */
export function readExportedFeature(
  { properties, geometry }: SourceFeature,
  { entity, id, ground }: { entity: Entity; id: string; ground: Ground },
  context: ExportContext,
): Reading {
  const place = placeOf(entity, geometry, ground);
  if (typeof place === 'string') return { problems: [place] };
  const fields: Record<string, unknown> = { ...properties, ...place };
  if ('planId' in ENTITIES[entity].fields.shape) fields.planId = context.planId;
  if (properties.standId) {
    fields.standId = context.standIds.get(properties.standId);
    if (!fields.standId) return { problems: ['Its stand is not in the file'] };
  }
  const nested = nestedDrafts(properties, { entity, id } as ParentRef, context);
  if (typeof nested === 'string') return { problems: [nested] };
  const reading = readDrafts([{ entity, id, fields }, ...nested], context);
  return entity === 'stand' ? fitLandUse(reading, properties.areaHa) : reading;
}

export function readPlanNotes(plan: Properties, context: ReadContext): Reading {
  const notes = nestedDrafts(plan, { entity: 'plan', id: context.planId }, context);
  return typeof notes === 'string' ? { problems: [notes] } : readDrafts(notes, context);
}
