import assert from 'node:assert/strict';

import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { propose } from '@/domain/commands/command';
import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { moveGround, outlinesById } from '@/domain/commands/move-ground';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { boxAround } from '@/domain/geometry/box';
import { contains } from '@/domain/geometry/contains';
import { edgesOf } from '@/domain/geometry/edges';
import { innerPoint } from '@/domain/geometry/inner-point';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { moveAgain } from '@/domain/geometry/move-again';
import { redrawStretch } from '@/domain/geometry/redraw';
import { polygonOf, ringThrough } from '@/domain/geometry/ring';
import { rulerAt } from '@/domain/geometry/ruler';
import { applyChanges } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { environment, judgeEdit } from '@/domain/testing/judge-edit';
import { turfCrossesItself, turfUncoveredM2 } from '@/domain/testing/turf-oracle';

import { neighboursAlong, pick, runTrials, stepFrom, type Trial } from './estate-trials';

const MIN_SUCCESS_SHARE = 0.97;
/** Many stands have no neighbour to spare for the merge. */
const MIN_MERGED_SHARE = 0.7;
const STRETCH_M = 200;
const TAP_EVERY_M = 30;
const SHIFT_M = 15;
const PATCH_RADIUS_M = 25;
const PATCH_CORNERS = 7;
/** Free ground that an edit takes in is meant to change the area, so it is drawn smaller instead. */
const SCALES = [1, 0.6, 0.3, 0.1];

function liesOnStands(records: PlanRecords, corners: readonly Position[]): boolean {
  const stands = records.standsIn(boxAround(corners)).map(({ geometry }) => geometry);
  return turfUncoveredM2([polygonOf([ringThrough(corners)])], stands) < 0.1;
}

/** The corners of a stretch of up to 200 m that has neighbours all along. */
function sharedStretch(records: PlanRecords, stand: Stand, spin: number): Position[] {
  const edges = edgesOf(stand.geometry.coordinates[0]);
  const across = neighboursAlong(records, stand);
  const { distanceM } = rulerAt(edges[0].from);
  const perimeterM = edges.reduce((sum, { from, to }) => sum + distanceM(from, to), 0);
  const stretches = edges.map((_, offset) => {
    const first = (offset + Math.floor(spin * edges.length)) % edges.length;
    const corners = [edges[first].from];
    let lengthM = 0;
    const wantedM = Math.min(STRETCH_M, perimeterM / 3);
    for (
      let index = first;
      across[index] && lengthM < wantedM;
      index = (index + 1) % edges.length
    ) {
      corners.push(edges[index].to);
      lengthM += distanceM(edges[index].from, edges[index].to);
    }
    return { corners, lengthM: Math.min(lengthM, wantedM) };
  });
  return maxBy(stretches, 'lengthM')?.corners ?? [];
}

/** Taps along the stretch, shifted in, out, or first one way and then the other. */
function lineBeside(stretch: readonly Position[], spin: number, scale: number): Position[] {
  const [start, end] = [stretch[0], stretch[stretch.length - 1]];
  const { toMetres } = localPlaneAt(start);
  const [east, north] = toMetres(end);
  const sideways = Math.atan2(north, east) / (2 * Math.PI) + 0.25;
  const waves = pick([1, -1, 2], (spin * 7) % 1) ?? 1;
  const { distanceM } = rulerAt(start);
  const taps = [start];
  for (const corner of stretch)
    if (
      Math.min(distanceM(corner, taps[taps.length - 1]), 2 * distanceM(corner, end)) >=
      TAP_EVERY_M * scale
    )
      taps.push(corner);
  if (taps.length === 1) taps.push([(start[0] + end[0]) / 2, (start[1] + end[1]) / 2]);
  const shifted = taps
    .slice(1)
    .map((tap, index) =>
      stepFrom(
        tap,
        sideways,
        SHIFT_M * scale * Math.sin((waves * Math.PI * (index + 0.7)) / taps.length),
      ),
    );
  return [start, ...shifted, end];
}

function confirmedRefusal(
  records: PlanRecords,
  refusal: { reason: string; at?: Position },
  taken: Polygon,
): string {
  const covered = records
    .all('stand')
    .find(({ geometry }) => refusal.at && contains(geometry, refusal.at));
  const isTrue =
    refusal.reason === 'crossesItself'
      ? turfCrossesItself(taken)
      : refusal.reason === 'coversStand' &&
        covered &&
        turfUncoveredM2([covered.geometry], [taken]) < 1;
  assert.ok(isTrue, `Refused as ${refusal.reason}, which Turf does not confirm`);
  return refusal.reason;
}

const loopOf = (line: Position[], stretch: Position[]): Position[] => [
  ...line,
  ...stretch.slice(1, -1).reverse(),
];

function findLine(records: PlanRecords, stretch: Position[], spin: number): Position[] | undefined {
  return SCALES.map((scale) => lineBeside(stretch, spin, scale)).find((each) =>
    liesOnStands(records, loopOf(each, stretch)),
  );
}

const redraw: Trial = (records, stand, spin) => {
  const stretch = sharedStretch(records, stand, spin);
  if (stretch.length < 2) return undefined;
  const line = findLine(records, stretch, spin);
  if (!line) return 'without room';
  const outcome = redrawBorder(stand.id, line)(records, environment);
  if (outcome.type === 'action') return judgeEdit(records, outcome);
  assert.ok('reason' in outcome);
  return confirmedRefusal(records, outcome, polygonOf([ringThrough(loopOf(line, stretch))]));
};

/** A colleague has merged the stand into a neighbour that my line leaves alone. */
const redrawAfterMerge: Trial = (records, stand, spin) => {
  const stretch = sharedStretch(records, stand, spin);
  const line = stretch.length > 1 && findLine(records, stretch, spin);
  const stands = outlinesById(records.all('stand'));
  const mine = line && redrawStretch(stand.id, line, stands);
  if (!mine || mine.type !== 'redrawn') return 'not redrawn';
  const other = neighboursAlong(records, stand).find((each) => each && !(each.id in mine.pieces));
  const merge = other && mergeStands(other.id, stand.id, 'spread')(records, environment);
  if (merge?.type !== 'action') return undefined;

  const merged = applyChanges(records, merge.changes, environment.now());
  const moves = Object.entries(mine.pieces).map(([id, pieces]) => ({ old: stands[id], pieces }));
  const pieces = moveAgain(moves, outlinesById(merged.all('stand')));
  if (!pieces) return 'not moved';
  return judgeEdit(merged, propose('reshape', moveGround(merged, pieces, environment)));
};

function cutOutAround(records: PlanRecords, centres: readonly Position[], spin: number): string {
  const corners = SCALES.flatMap((scale) =>
    centres.map((centre) =>
      range(PATCH_CORNERS).map((index) =>
        stepFrom(
          centre,
          spin + index / PATCH_CORNERS,
          PATCH_RADIUS_M * scale * (0.7 + 0.6 * ((spin * (index + 3) ** 2) % 1)),
        ),
      ),
    ),
  ).find((each) => liesOnStands(records, each));
  if (!corners) return 'without room';
  const patch = polygonOf([ringThrough(corners)]);
  const outcome = cutOutStand(patch)(records, environment);
  return outcome.type === 'action'
    ? judgeEdit(records, outcome)
    : confirmedRefusal(records, outcome, patch);
}

const cutOutInside: Trial = (records, stand, spin) =>
  cutOutAround(records, [innerPoint(stand.geometry)], spin);

const cutOutAcross: Trial = (records, stand, spin) => {
  const stretch = sharedStretch(records, stand, spin);
  if (stretch.length < 2) return undefined;
  const [from, to] = stretch.slice(Math.floor(stretch.length / 2) - 1);
  return cutOutAround(records, [to, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]], spin);
};

export function checkEstateBorders(folder: string): void {
  runTrials(folder, [
    { name: 'Redrawn stretch', trial: redraw, minShare: MIN_SUCCESS_SHARE },
    { name: 'Stretch redrawn across a merge', trial: redrawAfterMerge, minShare: MIN_MERGED_SHARE },
    { name: 'Patch cut out of the middle', trial: cutOutInside, minShare: MIN_SUCCESS_SHARE },
    { name: 'Patch cut out across a border', trial: cutOutAcross, minShare: MIN_SUCCESS_SHARE },
  ]);
}
