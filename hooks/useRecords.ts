import { useShallow } from 'zustand/react/shallow';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { Entity, RecordOf } from '@/domain/schema/entities';
import type { Stand } from '@/domain/schema/stand';
import { usePlanStore } from '@/store/PlanStore';
import { useSelectionStore } from '@/store/SelectionStore';

/** Reads the open plan. Select a record or a flat list of them: results are compared one level deep. */
export function useRecords<T>(select: (records: PlanRecords) => T): T {
  return usePlanStore(useShallow((state) => select(state.view.records)));
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  return useRecords((records) => (id ? records.get(entity, id) : undefined));
}

/** For a form, which a colleague's deletion must not take away half filled. */
export function useRecordEvenIfDeleted<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordOf<E> | undefined {
  return useRecords((records) => (id ? records.getEvenIfDeleted(entity, id) : undefined));
}

export function useSelectedStand(): Stand | undefined {
  const standId = useSelectionStore((selection) => selection.standId);
  return useRecord('stand', standId);
}

export function useChildren<E extends Entity>(entity: E, parentId: string): RecordOf<E>[] {
  return useRecords((records) => records.children(entity, parentId));
}

/** The open plan as it is at this moment, for event handlers. */
export function currentRecords(): PlanRecords {
  return usePlanStore.getState().view.records;
}
