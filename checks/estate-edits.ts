import assert from 'node:assert/strict';

import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { MIN_AREA_M2 } from '@/domain/geometry/area';
import { edgesOf } from '@/domain/geometry/edges';
import { innerPoint } from '@/domain/geometry/inner-point';
import { rulerAt } from '@/domain/geometry/ruler';
import { crossingOf } from '@/domain/geometry/segment';
import { grabCorner } from '@/domain/geometry/shared-border';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { environment, judgeEdit } from '@/domain/testing/judge-edit';
import { turfPiecesM2 } from '@/domain/testing/turf-oracle';

import {
  neighboursAlong,
  pick,
  runTrials,
  stepFrom,
  type NamedTrial,
  type Trial,
} from './estate-trials';

const MIN_SUCCESS_SHARE = 0.95;
const MOVE_M = 0.5;
const FAR_M = 2000;

function trySplit(records: PlanRecords, stand: Stand, line: Position[]): string {
  const outcome = splitStand(stand.id, line)(records, environment);
  if (outcome.type === 'action') return judgeEdit(records, outcome);
  assert.ok(outcome.type === 'notSplit');
  const pieces = turfPiecesM2(stand.geometry, line);
  const truths: Record<string, boolean> = {
    notAcross: pieces.length === 1,
    partTooSmall: Math.min(...pieces) < MIN_AREA_M2,
  };
  assert.ok(truths[outcome.reason], `Refused as ${outcome.reason}, but Turf finds ${pieces}`);
  return outcome.reason;
}

/** As a planner draws it: through the middle, and ending just outside on either side. */
const splitAcross: Trial = (records, stand, spin) => {
  const middle = innerPoint(stand.geometry);
  const { distanceM } = rulerAt(middle);
  const line = [spin, spin + 0.5].map((turns) => {
    const far = stepFrom(middle, turns, FAR_M);
    const exitsM = edgesOf(stand.geometry.coordinates[0])
      .map(({ from, to }) => crossingOf(middle, far, from, to))
      .map((exit) => (exit ? distanceM(middle, exit) : FAR_M));
    return stepFrom(middle, turns, Math.min(...exitsM) + 1);
  });
  return trySplit(records, stand, line);
};

const splitEndlessly: Trial = (records, stand, spin) =>
  trySplit(
    records,
    stand,
    [spin, spin + 0.5].map((turns) => stepFrom(innerPoint(stand.geometry), turns, FAR_M)),
  );

const merge: Trial = (records, stand, spin) => {
  const other = pick(uniq(compact(neighboursAlong(records, stand))), spin);
  if (!other) return undefined;
  const outcome = mergeStands(stand.id, other.id, 'spread')(records, environment);
  assert.ok(outcome.type === 'action', `Not merged with its neighbour ${other.number}`);
  return judgeEdit(records, outcome);
};

/** A corner on the estate's edge is left alone, since moving it is meant to change the area. */
const moveSharedCorner: Trial = (records, stand, spin) => {
  const across = neighboursAlong(records, stand);
  const inner = [...across.keys()].filter((index) => across[index] && across.at(index - 1));
  const index = pick(inner, spin);
  if (index === undefined) return undefined;
  const outlines = Object.fromEntries(
    records.all('stand').map(({ id, geometry }) => [id, geometry]),
  );
  const moved = grabCorner(outlines, { standId: stand.id, ring: 0, index }).moveTo(
    stepFrom(stand.geometry.coordinates[0][index], spin * 100, MOVE_M),
  );
  const outcome = reshapeStands(moved)(records, environment);
  assert.ok(outcome.type === 'action');
  return judgeEdit(records, outcome);
};

const TRIALS: readonly NamedTrial[] = [
  { name: 'Split across', trial: splitAcross, minShare: MIN_SUCCESS_SHARE },
  { name: 'Split along an endless line', trial: splitEndlessly, minShare: MIN_SUCCESS_SHARE },
  { name: 'Merge', trial: merge, minShare: MIN_SUCCESS_SHARE },
  { name: 'Move of a shared corner', trial: moveSharedCorner, minShare: MIN_SUCCESS_SHARE },
];

export function checkEstateEdits(folder: string): void {
  runTrials(folder, TRIALS);
}
