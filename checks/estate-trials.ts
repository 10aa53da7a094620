import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';
import countBy from 'lodash/countBy';

import { upsert } from '@/domain/commands/command';
import { boxOf } from '@/domain/geometry/box';
import { edgesOf, nearestEdge } from '@/domain/geometry/edges';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { rulerAt } from '@/domain/geometry/ruler';
import { pointBetween } from '@/domain/geometry/segment';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { environment, SUCCEEDED } from '@/domain/testing/judge-edit';

const ON_BORDER_M = 0.05;
/** Successive multiples of this spread evenly over 0–1, the same in every run. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Tries one edit, picked by a `spin` in 0–1. Undefined when the stand has no neighbour for it. */
export type Trial = (records: PlanRecords, stand: Stand, spin: number) => string | undefined;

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

export function stepFrom(origin: Position, turns: number, metres: number): Position {
  const angle = 2 * Math.PI * turns;
  return localPlaneAt(origin).toDegrees([metres * Math.cos(angle), metres * Math.sin(angle)]);
}

export function pick<T>(items: readonly T[], spin: number): T | undefined {
  return items[Math.floor(spin * items.length)];
}

/** For each edge of the stand's shell, the neighbour on its other side. */
export function neighboursAlong(records: PlanRecords, stand: Stand): (Stand | undefined)[] {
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

export interface NamedTrial {
  readonly name: string;
  readonly trial: Trial;
  readonly minShare: number;
}

/** Runs each trial on every real stand, and throws if too few succeed. */
export function runTrials(folder: string, trials: readonly NamedTrial[]): void {
  const records = readEstate(folder);
  const stands = records.all('stand');
  for (const { name, trial, minShare } of trials) {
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
