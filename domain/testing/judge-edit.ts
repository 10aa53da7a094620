import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { Action } from '@/domain/commands/command';
import { areaM2 } from '@/domain/geometry/area';
import { applyChanges } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { findViolation } from '@/domain/rules/find-violation';
import { MAX_OVERLAP_M2 } from '@/domain/rules/overlap-rule';
import type { Violation } from '@/domain/rules/violation';
import type { Polygon } from '@/domain/schema/polygon';
import { turfCrossesItself, turfOverlapM2, turfUncoveredM2 } from './turf-oracle';

export const SUCCEEDED = 'succeeded';
const TOLERANCE_M2 = 1;

export const environment = { newId: randomUUID, now: (): string => new Date().toISOString() };

function outlinesOf(records: PlanRecords, ids: readonly string[]): Polygon[] {
  return ids.flatMap((id) => records.get('stand', id)?.geometry ?? []);
}

function mutualOverlapM2(outlines: readonly Polygon[]): number {
  return sum(
    outlines.flatMap((a, index) => outlines.slice(0, index).map((b) => turfOverlapM2(a, b))),
  );
}

function confirmedReason(violation: Violation, after: PlanRecords): string {
  const [outline] = outlinesOf(after, [violation.entityId]);
  if (violation.rule === 'overlap') {
    const [other] = outlinesOf(after, [violation.otherId]);
    assert.ok(turfOverlapM2(outline, other) > MAX_OVERLAP_M2, 'No such overlap');
    return violation.rule;
  }
  assert.ok(violation.rule === 'outline' && turfCrossesItself(outline), JSON.stringify(violation));
  return violation.fault;
}

/**
 * Tries an action against the rules, and has Turf confirm the outcome: either that the reason
 * for refusing it is true, or that it kept the area and made no gap or overlap.
 */
export function judgeEdit(before: PlanRecords, { changes }: Action): string {
  const after = applyChanges(before, changes, environment.now());
  const violation = findViolation(before, after);
  if (violation) return confirmedReason(violation, after);

  const ids = changes.filter(({ entity }) => entity === 'stand').map(({ entityId }) => entityId);
  const [old, made] = [before, after].map((records) => outlinesOf(records, ids));
  const [oldOverlap, madeOverlap] = [old, made].map(mutualOverlapM2);
  assert.ok(madeOverlap <= oldOverlap + TOLERANCE_M2, `They overlap by ${madeOverlap} m²`);
  const [lost, taken] = [turfUncoveredM2(old, made), turfUncoveredM2(made, old)];
  assert.ok(lost <= TOLERANCE_M2, `A gap of ${lost} m² opened`);
  assert.ok(taken <= TOLERANCE_M2, `${taken} m² were taken from outside`);

  // Ground where the source's stands overlap counts once. The map's straight edges are not quite
  // geodesics, so a new corner on one of several hundred metres shifts the area by a few m².
  const change = sumBy(made, areaM2) - madeOverlap - (sumBy(old, areaM2) - oldOverlap);
  return Math.abs(change) <= TOLERANCE_M2 ? SUCCEEDED : 'kept the ground but not its area to 1 m²';
}
