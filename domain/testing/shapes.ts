import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { flatAreaM2 } from '@/domain/geometry/area';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';
import { at, NOW, polygon } from './fixtures';

const pairs = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

/** Rings written as "0,0 100,0 0,100", in metres. */
export const shape = (...rings) => polygon(...rings.map(pairs));
export const line = (text) => pairs(text).map(([x, y]) => at(x, y));

/** The area in whole tens of square metres, which hides the earth's curve. */
export const roughM2 = (outline) => Math.round(flatAreaM2(outline) / 10) * 10;

/** Stands whose ids and numbers are the keys of `outlines`. No rule is checked. */
export function planOf(outlines, moreEdits = []) {
  const planId = randomUUID();
  const stands = Object.entries(outlines).map(([id, geometry]) =>
    upsert('stand', id, { planId, number: id, geometry, status: 'unvisited' }),
  );
  return applyChanges(new PlanRecords(planId), [...stands, ...moreEdits], NOW);
}
