import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { upsert } from '@/domain/commands/command';
import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { MIN_AREA_M2 } from '@/domain/geometry/area';
import { boxOf } from '@/domain/geometry/box';
import { edgesOf, nearestEdge } from '@/domain/geometry/edges';
import { innerPoint } from '@/domain/geometry/inner-point';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { rulerAt } from '@/domain/geometry/ruler';
import { crossingOf, pointBetween } from '@/domain/geometry/segment';
import { grabCorner } from '@/domain/geometry/shared-border';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { environment, judgeEdit, SUCCEEDED } from '@/domain/testing/judge-edit';
import { turfPiecesM2 } from '@/domain/testing/turf-oracle';

const MIN_SUCCESS_SHARE = 0.95;
const MOVE_M = 0.5;
const FAR_M = 2000;
const ON_BORDER_M = 0.05;
/** Successive multiples of this spread evenly over 0–1, the same in every run. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Tries one edit, picked by a `spin` in 0–1. Undefined when the stand has no neighbour for it. */
type Trial = (records: PlanRecords, stand: Stand, spin: number) => string | undefined;

function readEstate(folder: string): PlanRecords {
  const { features }: FeatureCollection<Polygon, { number: string }> = JSON.parse(
    readFileSync(join(folder, 'estate/estate.geojson'), 'utf8'),
  );
  const planId = randomUUID();
  const edits = features.map(({ geometry, properties: { number } }) =>
    upsert('stand', randomUUID(), { planId, number, geometry }),
  );
  return applyChanges(new PlanRecords(planId), edits, environment.now());
}

function stepFrom(origin: Position, turns: number, metres: number): Position {
  const angle = 2 * Math.PI * turns;
  return localPlaneAt(origin).toDegrees([metres * Math.cos(angle), metres * Math.sin(angle)]);
}

function pick<T>(items: readonly T[], spin: number): T | undefined {
  return items[Math.floor(spin * items.length)];
}

/** For each edge of the stand's shell, the neighbour on its other side. */
function neighboursAlong(records: PlanRecords, stand: Stand): (Stand | undefined)[] {
  const [shell] = stand.geometry.coordinates;
  const ruler = rulerAt(shell[0]);
  const others = records
    .standsIn(boxOf(stand.geometry))
    .filter((other) => other !== stand)
    .map((other) => ({ other, border: other.geometry.coordinates.flatMap(edgesOf) }));
  return edgesOf(shell).map(
    ({ from, to }) =>
      others.find(({ border }) =>
        [from, pointBetween(from, to, 0.5), to].every((point) =>
          nearestEdge(border, point, ON_BORDER_M, ruler),
        ),
      )?.other,
  );
}

function trySplit(records: PlanRecords, stand: Stand, line: Position[]): string {
  const outcome = splitStand(stand.id, line)(records, environment);
  if (outcome.type === 'action') return judgeEdit(records, outcome);
  assert.ok(outcome.type === 'notSplit');
  const pieces = turfPiecesM2(stand.geometry, line);
  const truths: Record<string, boolean> = {
    notAcross: pieces.length === 1,
    tooManyParts: pieces.length > 2,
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

const TRIALS: readonly { name: string; trial: Trial; minShare: number }[] = [
  { name: 'Split across', trial: splitAcross, minShare: MIN_SUCCESS_SHARE },
  // A concave stand falls into more than two parts; only the reasons are on trial here.
  { name: 'Split along an endless line', trial: splitEndlessly, minShare: 0 },
  { name: 'Merge', trial: merge, minShare: MIN_SUCCESS_SHARE },
  { name: 'Move of a shared corner', trial: moveSharedCorner, minShare: MIN_SUCCESS_SHARE },
];

export function checkEstateEdits(folder: string): void {
  const records = readEstate(folder);
  const stands = records.all('stand');
  for (const { name, trial, minShare } of TRIALS) {
    const outcomes = stands.map((stand, index) => {
      try {
        return trial(records, stand, ((index + 1) * GOLDEN_RATIO) % 1) ?? 'without a neighbour';
      } catch (cause) {
        throw new Error(`${name}, stand ${stand.number}: ${(cause as Error).message}`, { cause });
      }
    });
    const counts = countBy(outcomes);
    const summary = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
    console.log(`${name}: of ${stands.length} stands, ${summary.join(', ')}`);
    assert.ok(counts[SUCCEEDED] >= minShare * stands.length, `${name}: too few succeeded`);
  }
}
