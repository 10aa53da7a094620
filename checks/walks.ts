import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';

import { reduceEditor } from '@/domain/editor/reduce';
import { commandOf, newTool } from '@/domain/editor/tool';
import { areaM2 } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { polygonOf } from '@/domain/geometry/ring';
import { applyChanges } from '@/domain/records/apply-changes';
import { findViolation } from '@/domain/rules/find-violation';
import type { Polygon } from '@/domain/schema/polygon';
import { environment, SUCCEEDED } from '@/domain/testing/judge-edit';
import { recordFixes, simulateFixes, walkRound } from '@/domain/testing/simulate-walk';
import { turfCrossesItself } from '@/domain/testing/turf-oracle';
import { seededRandom } from '@/server/demo/seeded-random';

import { runTrials, type Trial } from './estate-trials';

const WALKS = 1000;
const FILES = ['estate/estate.geojson', 'polygons/swedish-outlines.geojson'];

function readOuterBorders(path: string): Polygon[] {
  const { features }: FeatureCollection<Polygon> = JSON.parse(readFileSync(path, 'utf8'));
  return features
    .map(({ geometry }) => polygonOf([geometry.coordinates[0]]))
    .filter((outline) => !findOutlineFault(outline) && areaM2(outline) >= 10_000);
}

/** A third of the way round the stand, with the repair if it is offered. */
const walkStretch: Trial = (records, stand, spin) => {
  const fixes = simulateFixes(stand.geometry, seededRandom(Math.round(spin * 1e6)).between);
  const tool = newTool({ kind: 'redraw', standId: stand.id }, records);
  const walking = recordFixes(fixes.slice(0, Math.floor(fixes.length / 3)), tool);
  const walked = reduceEditor(walking, { type: 'walk', status: 'finished' }, records);
  const repaired = reduceEditor(walked, { type: 'remedy', remedy: 'repair' }, records);
  const action = [walked, repaired]
    .map((editor) => commandOf(editor.tool)?.(records, environment))
    .find((outcome) => outcome?.type === 'action');
  if (!action) return 'refused';
  const after = applyChanges(records, action.changes, environment.now());
  return findViolation(records, after)?.rule ?? SUCCEEDED;
};

/** Half of the walks go round the estate's stands, and half round felling outlines. */
export function checkWalks(folder: string): void {
  const sources = FILES.map((file) => readOuterBorders(join(folder, file)));
  const errors: number[] = [];
  for (let seed = 1; seed <= WALKS; seed++) {
    const { between, pick } = seededRandom(seed);
    const outline = pick(sources[seed % sources.length]);
    const walked = walkRound(outline, between);
    if (findOutlineFault(walked) || turfCrossesItself(walked)) continue;
    errors.push(Math.abs(areaM2(walked) / areaM2(outline) - 1) * 100);
  }
  errors.sort((a, b) => a - b);
  const [median, high, worst] = [0.5, 0.95, 1].map((share) =>
    errors[Math.round(share * (errors.length - 1))].toFixed(1),
  );
  console.log(
    `Walks: ${errors.length} of ${WALKS} gave a valid outline; area error ${median}% at the ` +
      `median, ${high}% at the 95th percentile and ${worst}% at worst`,
  );
  assert.ok(errors.length >= 0.99 * WALKS && Number(median) <= 4, 'Walks fall short');
  runTrials(folder, [{ name: 'Walked stretch', trial: walkStretch, minShare: 0.99 }]);
}
