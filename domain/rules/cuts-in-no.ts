import uniq from 'lodash/uniq';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { Entity } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';

import { hasCut } from './treatment-steps';

export function hasCutInNo(records: PlanRecords, standId: string): boolean {
  const isSetAside = records.get('stand', standId)?.goalClass === 'NO';
  return isSetAside && records.children('treatment', standId).some(hasCut);
}

/**
 * The stands where changes to these records have brought NO and a felling or thinning together.
 * A clash that came with an import, and its copies in a split, are not new.
 */
export function listNewCutsInNo(
  before: PlanRecords,
  after: PlanRecords,
  changed: readonly { readonly entity: Entity; readonly entityId: string }[],
): Stand[] {
  const standIds = changed.flatMap(({ entity, entityId }) => {
    if (entity === 'treatment') return after.get(entity, entityId)?.standId ?? [];
    return entity === 'stand' ? entityId : [];
  });
  return uniq(standIds)
    .filter((id) => hasCutInNo(after, id) && before.get('stand', id) && !hasCutInNo(before, id))
    .flatMap((id) => after.get('stand', id) ?? []);
}
