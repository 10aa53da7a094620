import { areaHa } from '@/domain/geometry/area';
import type { PiecesById } from '@/domain/geometry/give-way';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { resizedHa, totalHa } from '@/domain/rules/land-use';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { upsert, type Environment } from './command';
import { followGround } from './follow-ground';
import { resizeRows } from './land-use-changes';
import { divideStand } from './split-stand';
import { moveWorkWithGround } from './work-on-moved-ground';

export function outlinesById(stands: readonly Stand[]): OutlinesById {
  return Object.fromEntries(stands.map(({ id, geometry }) => [id, geometry]));
}

/** The hectares of the stand's land-use rows once it consists of these pieces. */
export function rowsHaFor(
  records: PlanRecords,
  stand: Stand,
  pieces: readonly Polygon[],
): number[] {
  const rows = records.children('landUseArea', stand.id);
  return resizedHa(rows, piecesHa(pieces) - stand.areaHa);
}

function piecesHa(pieces: readonly Polygon[]): number {
  return totalHa(pieces.map((piece) => ({ areaHa: areaHa(piece) })));
}

/** Gives each stand its new ground. One that is left in several pieces is split. */
export function resizeStands(
  records: PlanRecords,
  pieces: PiecesById,
  environment: Environment,
  patch?: Stand,
): Change[] {
  const { newId, now } = environment;
  const changes = moveWorkWithGround(records, pieces, environment, patch);
  for (const stand of Object.keys(pieces).flatMap((id) => records.get('stand', id) ?? [])) {
    const outlines = pieces[stand.id];
    const rows = records.children('landUseArea', stand.id);
    const resized = resizeRows(rows, rowsHaFor(records, stand, outlines));
    if (outlines.length === 1) {
      changes.push(upsert('stand', stand.id, { geometry: outlines[0] }), ...resized);
      continue;
    }
    changes.push(...resized);
    const soFar = applyChanges(records, changes, now());
    changes.push(...divideStand(soFar, { ...stand, areaHa: piecesHa(outlines) }, outlines, newId));
  }
  return changes;
}

/** The changes, and then plots and markers handed to the stands that these leave them in. */
export function withGroundFollowed(records: PlanRecords, changes: readonly Change[]): Change[] {
  const outlines = changes.flatMap(({ entity, entityId, payload }) =>
    entity === 'stand' && payload?.geometry ? [[entityId, payload.geometry]] : [],
  );
  return [...changes, ...followGround(records, Object.fromEntries(outlines))];
}

/** Only ground changes hands: every stand keeps its figures per hectare and its treatments. */
export function moveGround(
  records: PlanRecords,
  pieces: PiecesById,
  environment: Environment,
): Change[] {
  return withGroundFollowed(records, resizeStands(records, pieces, environment));
}
