import { newEditor, type Editor } from '@/domain/editor/editor';
import { polygonThrough } from '@/domain/editor/paths';
import { newTool, pathsOf } from '@/domain/editor/tool';
import { reduceWalk } from '@/domain/editor/walk';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { pointBetween } from '@/domain/geometry/segment';
import { PlanRecords } from '@/domain/records/plan-records';
import type { Fix } from '@/domain/rules/gps-fix';
import type { Polygon, Position } from '@/domain/schema/polygon';
import { StepDetector } from '@/domain/walk/step-detector';

type Between = (min: number, max: number) => number;

const DRIFT_M = 4;
const DRIFT_SECONDS = 30;

function normal(between: Between): number {
  return Math.sqrt(-2 * Math.log(1 - between(0, 1))) * Math.cos(between(0, 2 * Math.PI));
}

/** Where a planner is each second: once round the ring from any corner, and 5–40 m more. */
function* stroll(ring: readonly Position[], between: Between): Generator<Position> {
  const corners = ring.slice(0, -1);
  const start = Math.floor(between(0, corners.length));
  const speed = between(0.7, 1.4);
  let [alongM, overshootM] = [0, between(5, 40)];
  for (let edge = 0; overshootM > 0; edge++) {
    const [from, to] = [edge, edge + 1].map((each) => corners[(start + each) % corners.length]);
    const lengthM = Math.hypot(to[0] - from[0], to[1] - from[1]);
    for (; alongM < lengthM && overshootM > 0; alongM += speed) {
      const seconds = between(0, 1) < 1 / 200 ? between(10, 120) : 1;
      for (let second = 0; second < seconds; second++)
        yield pointBetween(from, to, alongM / lengthM);
      if (edge >= corners.length) overshootM -= speed;
    }
    alongM -= lengthM;
  }
}

/**
 * A fix a second, whose error drifts with a deviation of 4 m each way. One in a hundred is 20–80 m
 * off, half of those claiming to be good, and every ten minutes or so they cease for 10–40 s.
 */
export function simulateFixes({ coordinates: [shell] }: Polygon, between: Between): Fix[] {
  const plane = localPlaneAt(shell[0]);
  const keep = Math.exp(-1 / DRIFT_SECONDS);
  const fixes: Fix[] = [];
  let drift = [normal(between), normal(between)].map((each) => each * DRIFT_M);
  let [second, silentUntil] = [0, 0];
  for (const [x, y] of stroll(shell.map(plane.toMetres), between)) {
    second++;
    drift = drift.map((each) => each * keep + normal(between) * DRIFT_M * Math.sqrt(1 - keep ** 2));
    if (between(0, 1) < 1 / 600) silentUntil = second + between(10, 40);
    if (second < silentUntil) continue;
    const offM = between(0, 1) < 0.01 ? between(20, 80) : 0;
    const angle = between(0, 2 * Math.PI);
    fixes.push({
      position: plane.toDegrees([
        x + drift[0] + offM * Math.cos(angle),
        y + drift[1] + offM * Math.sin(angle),
      ]),
      accuracyM: offM > 0 && between(0, 1) < 0.5 ? offM : between(4, 10),
      takenAtMs: second * 1000,
    });
  }
  return fixes;
}

/** The tool after recording these fixes, still recording. */
export function recordFixes(
  fixes: readonly Fix[],
  tool = newTool({ kind: 'draw' }, new PlanRecords('')),
): Editor {
  const detector = new StepDetector();
  let editor = reduceWalk(newEditor(tool), { type: 'walk', status: 'recording' });
  for (const fix of fixes) {
    const step = detector.read(fix);
    if (step) editor = reduceWalk(editor, { type: 'walkStep', step });
  }
  return editor;
}

export function walkRound(outline: Polygon, between: Between): Polygon {
  const recorded = recordFixes(simulateFixes(outline, between));
  return polygonThrough(pathsOf(reduceWalk(recorded, { type: 'walk', status: 'finished' }).tool));
}
