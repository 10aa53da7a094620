import type { PastAction } from '@/domain/history/past-action';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { propose, remove, upsert, type Command } from './command';

type Done = Pick<PastAction, 'changes' | 'statusesBefore'>;

export function reverseAction({ changes, statusesBefore }: Done, records: PlanRecords): Change[] {
  const reversed = changes.map(({ entity, entityId, op, before }): Change => {
    if (!before) return remove(entity, entityId);
    const payload = op === 'delete' ? { deleted: false } : before;
    return { entity, entityId, op: 'upsert', payload };
  });
  const statuses = Object.entries(statusesBefore)
    .filter(([standId]) => records.getEvenIfDeleted('stand', standId))
    .map(([standId, status]) => upsert('stand', standId, { status }));
  return [...reversed, ...statuses];
}

/** Takes a saved action back as a new one, since the first may already be on the server. */
export function undo(action: Done): Command {
  return (records) => propose('undo', reverseAction(action, records));
}
