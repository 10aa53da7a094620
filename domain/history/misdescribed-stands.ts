import type { PlanRecords } from '@/domain/records/plan-records';
import { GROWING_FIGURES } from '@/domain/rules/figures-this-year';
import type { Stand } from '@/domain/schema/stand';

import type { PastAction, PastChange } from './past-action';

/** The stands whose figures the action worked out from those of this one, if that still holds. */
function listDerivedIds(
  { kind, changes }: PastAction,
  { entityId, before }: PastChange,
  records: PlanRecords,
): string[] {
  const stands = changes.filter(({ entity }) => entity === 'stand');
  const own = stands.find((change) => change.entityId === entityId);
  if (!own) return [];
  const isLive = (change: PastChange): boolean => !!records.get('stand', change.entityId);
  if (kind === 'merge') return stands.every(isLive) ? [] : [entityId];
  const parts = stands.filter((change) => !change.before && isLive(change));
  if (parts.length > 0) return [entityId, ...parts.map((part) => part.entityId)];
  const year = own.payload?.inventoryYear;
  const isRedated = !!year && year === records.get('stand', entityId)?.inventoryYear;
  return isRedated && before?.inventoryYear === undefined ? [entityId] : [];
}

/**
 * Figures that are put back describe a stand as it was then. They no longer fit one that has since
 * been merged or given a later year, and they do not reach the parts that were split from it.
 */
export function listMisdescribed(
  takenBack: readonly PastChange[],
  newer: readonly PastAction[],
  records: PlanRecords,
): Stand[] {
  const ids = takenBack
    .filter(({ entity, op }) => entity === 'stand' && op === 'upsert')
    .filter(({ before }) => GROWING_FIGURES.some((name) => before?.[name] !== undefined))
    .flatMap((change) => newer.flatMap((action) => listDerivedIds(action, change, records)));
  return [...new Set(ids)].flatMap((id) => records.get('stand', id) ?? []);
}
