import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';

import type { Environment } from '@/domain/commands/command';
import { takePatch } from '@/domain/commands/cut-out-stand';
import { moveGround } from '@/domain/commands/move-ground';
import { divideStand } from '@/domain/commands/split-stand';
import { contains } from '@/domain/geometry/contains';
import { innerPoint } from '@/domain/geometry/inner-point';
import { overlapM2 } from '@/domain/geometry/overlap';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Stand } from '@/domain/schema/stand';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { cutAgain, isCopiedStand, outlineOf, readGround, type Ground } from './read-ground';

function remake(
  { kind }: QueuedAction,
  { pieces, patch }: Ground,
  records: PlanRecords,
  environment: Environment,
): Change[] {
  if (kind === 'reshape') return moveGround(records, pieces, environment);
  const stands = Object.keys(pieces).flatMap((id) => records.get('stand', id) ?? []);
  if (!patch) return divideStand(records, stands[0], pieces[stands[0].id], environment.newId);
  const giver = maxBy(stands, ({ geometry }) => overlapM2(patch, geometry)) as Stand;
  return takePatch(records, { patch, giver, pieces }, environment);
}

/**
 * Gives the stands that were made again the ids and numbers that my later work knows them by.
 * Undefined if one of mine is not among them.
 */
function keepIdentities(
  remade: readonly Change[],
  { changes }: QueuedAction,
  records: PlanRecords,
): Change[] | undefined {
  const made = remade.filter(
    ({ entity, entityId }) => entity === 'stand' && !records.get(entity, entityId),
  );
  const copied = changes.filter(isCopiedStand);
  const mineById = new Map(
    copied.flatMap((mine) => {
      const point = innerPoint(outlineOf(mine));
      const same = made.find((each) => contains(outlineOf(each), point));
      return same ? [[same.entityId, mine] as const] : [];
    }),
  );
  if (mineById.size < copied.length) return undefined;

  const numbered = [...records.all('stand'), ...changes.map(({ payload }) => payload as Stand)];
  let freeNumber = Number(nextStandNumber(numbered.filter((each) => each?.number)));
  const toMyId = <Value>(value: Value): Value | string =>
    mineById.get(value as string)?.entityId ?? value;
  return remade.map((change) => {
    const mine = mineById.get(change.entityId);
    // After an undone "Keep mine" the server holds mine as deleted.
    const identity = mine
      ? pick(mine.payload, 'number', 'status', 'deleted')
      : made.includes(change) && { number: String(freeNumber++) };
    const payload = change.payload && { ...mapValues(change.payload, toMyId), ...identity };
    return { ...change, entityId: toMyId(change.entityId), payload };
  });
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

/** A split, cut-out or moved border: what follows from its outlines is worked out anew. */
export function redoGround(
  action: QueuedAction,
  records: PlanRecords,
  environment: Environment,
): Change[] | undefined {
  const ground = readGround(action);
  const redo = (each: Ground | undefined): Change[] | undefined =>
    each && Object.keys(each.pieces).every((id) => records.get('stand', id))
      ? keepIdentities(remake(action, each, records, environment), action, records)
      : undefined;
  const redone = ground && (redo(cutAgain(action, ground, records)) ?? redo(ground));
  return redone && [...redone, ...listDrawn(action)];
}
