import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';

import type { Environment } from '@/domain/commands/command';
import { takePatch } from '@/domain/commands/cut-out-stand';
import { moveGround } from '@/domain/commands/move-ground';
import { divideStand } from '@/domain/commands/split-stand';
import { overlapM2 } from '@/domain/geometry/overlap';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon } from '@/domain/schema/polygon';
import type { QueuedAction, QueuedChange } from '@/domain/sync/queued-action';

// My outlines stay as I drew them. What follows from them is worked out anew.

const outlineOf = ({ payload }: Change): Polygon => payload?.geometry as Polygon;

/** A stand that was drawn starts unvisited. One that took its values from another never does. */
export function isCopiedStand({ entity, before, payload }: QueuedChange): boolean {
  return entity === 'stand' && !before && payload?.status !== 'unvisited';
}

interface Ground {
  /** The outlines of each stand that was there before: its own, then its new parts'. */
  readonly pieces: Record<string, Polygon[]>;
  readonly patch?: Polygon;
}

/** A part follows the stand that it came from, and a patch comes before them all. */
function readGround({ changes }: QueuedAction, records: PlanRecords): Ground | undefined {
  const pieces: Ground['pieces'] = {};
  const patches: Polygon[] = [];
  let outlines = patches;
  for (const change of changes.filter(({ entity }) => entity === 'stand')) {
    if (!outlineOf(change)) return undefined;
    if (change.before) {
      if (!records.get('stand', change.entityId)) return undefined;
      outlines = pieces[change.entityId] = [];
    }
    if (change.before || isCopiedStand(change)) outlines.push(outlineOf(change));
  }
  return outlines === patches ? undefined : { pieces, patch: patches[0] };
}

/** Gives the stands that were made again the ids and numbers that my later work knows them by. */
function keepIdentities(redone: readonly Change[], { changes }: QueuedAction): Change[] {
  const copied = changes.filter(isCopiedStand);
  const mineById = new Map(
    redone.flatMap((change) =>
      copied
        .filter((mine) => outlineOf(mine) === outlineOf(change))
        .map((mine) => [change.entityId, mine] as const),
    ),
  );
  const toMyId = <Value>(value: Value): Value | string =>
    mineById.get(value as string)?.entityId ?? value;
  return redone.map((change) => ({
    ...change,
    entityId: toMyId(change.entityId),
    payload: change.payload && {
      ...mapValues(change.payload, toMyId),
      // After an undone "Keep mine" the server holds them as deleted.
      ...pick(mineById.get(change.entityId)?.payload, 'number', 'status', 'deleted'),
    },
  }));
}

/** The stands that were drawn beside the rest, with what they were given. */
function listDrawn({ changes }: QueuedAction): Change[] {
  const ids: unknown[] = changes
    .filter((change) => change.entity === 'stand' && !change.before && !isCopiedStand(change))
    .map(({ entityId }) => entityId);
  return changes.filter(
    ({ entityId, payload }) => ids.includes(entityId) || ids.includes(payload?.standId),
  );
}

export function redoSplit(
  action: QueuedAction,
  records: PlanRecords,
  { newId }: Environment,
): Change[] | undefined {
  const [[standId, outlines] = []] = Object.entries(readGround(action, records)?.pieces ?? {});
  const stand = records.get('stand', standId ?? '');
  if (!stand || !outlines) return undefined;
  return keepIdentities(divideStand(records, stand, outlines, newId), action);
}

/** A moved or redrawn border, or a cut-out. */
export function redoMovedGround(
  action: QueuedAction,
  records: PlanRecords,
  environment: Environment,
): Change[] | undefined {
  const ground = readGround(action, records);
  if (!ground) return undefined;
  const { pieces, patch } = ground;
  const givers = Object.keys(pieces).flatMap((id) => records.get('stand', id) ?? []);
  const giver = patch && maxBy(givers, ({ geometry }) => overlapM2(patch, geometry));
  const redone =
    patch && giver
      ? takePatch(records, { patch, giver, pieces }, environment)
      : moveGround(records, pieces, environment);
  return [...keepIdentities(redone, action), ...listDrawn(action)];
}
