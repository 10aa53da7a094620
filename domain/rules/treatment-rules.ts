import sumBy from 'lodash/sumBy';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { Treatment } from '@/domain/schema/treatment';
import type { Violation } from './violation';

export function shareTotal(treatments: readonly Treatment[]): number {
  return sumBy(treatments, 'areaSharePct');
}

/** "No action" is always for the whole stand. */
export function withSettledShare<T extends { category?: unknown }>(treatment: T): T {
  return treatment.category === 'noAction' ? { ...treatment, areaSharePct: 100 } : treatment;
}

/** The treatments among `others` that cannot stand beside one of this category. */
export function excludedBy(
  category: Treatment['category'],
  others: readonly Treatment[],
): Treatment[] {
  return others.filter((other) => category === 'noAction' || other.category === 'noAction');
}

export function findTreatmentViolation(
  before: PlanRecords,
  after: PlanRecords,
): Violation | undefined {
  for (const treatment of after.own('treatment')) {
    const { id: entityId, standId, category } = treatment;
    if (category === 'noAction' && treatment.followUps?.length)
      return { rule: 'noActionFollowed', entityId };
    const onStand = after.children('treatment', standId);

    const previous = before.get('treatment', entityId);
    if (previous?.category !== category || previous.standId !== standId) {
      const others = onStand.filter((other) => other.id !== entityId);
      const otherIds = excludedBy(category, others).map((other) => other.id);
      if (otherIds.length > 0) return { rule: 'noAction', entityId, standId, otherIds };
    }

    const totalPct = shareTotal(onStand);
    if (totalPct > 100 && totalPct > shareTotal(before.children('treatment', standId))) {
      return { rule: 'shareTotal', entityId, standId, totalPct };
    }
  }
  return undefined;
}
