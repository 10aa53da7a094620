import type { Change } from '@/domain/records/apply-changes';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { propose, remove, upsert, type Command } from './command';

/** Takes a saved action back as a new one, since the first may already be on the server. */
export function undo(action: QueuedAction): Command {
  return (records) => {
    const reversed = action.changes.map(({ entity, entityId, op, before }): Change => {
      if (!before) return remove(entity, entityId);
      return {
        entity,
        entityId,
        op: 'upsert',
        payload: op === 'delete' ? { deleted: false } : before,
      };
    });
    const statuses = Object.entries(action.statusesBefore)
      .filter(([standId]) => records.getEvenIfDeleted('stand', standId))
      .map(([standId, status]) => upsert('stand', standId, { status }));
    return propose('undo', [...reversed, ...statuses]);
  };
}
