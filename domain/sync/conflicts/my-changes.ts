import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';

import { remove } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import {
  firstValues,
  lastValues,
  type QueuedAction,
  type QueuedChange,
} from '@/domain/sync/queued-action';
import { redoActions, type Redone } from './redo-actions';
import { reopenChoices } from './reopen-choices';
import { dropUndone } from './undone-actions';
import { adoptSameWork } from './work-once';

/** What the planner wants, before it is made to fit the rules. */
export interface Mine extends Omit<Redone, 'changes'> {
  /** Their own actions, with no earlier choice in between. */
  readonly actions: readonly QueuedAction[];
  /** One for each record, with only the fields that they changed. */
  readonly changes: readonly Change[];
}

function sumOf(changes: readonly QueuedChange[], records: PlanRecords): Change {
  const { entity, entityId, op } = changes[changes.length - 1];
  const latest = lastValues(changes);
  // Undoing a restore writes the mark back as a field, and is a delete like any other.
  if (op === 'delete' || latest.deleted) return remove(entity, entityId);

  const created = changes.some((change) => !change.before);
  const first = firstValues(changes, 'before');
  // A value that was changed and changed back is not mine to write.
  const payload = omitBy(latest, (value, field) => !created && isEqual(value, first[field]));
  // A later edit may have moved the status on from the one that was set.
  if (latest.status)
    payload.status = records.getEvenIfDeleted('stand', entityId)?.status ?? latest.status;
  return { entity, entityId, op, payload };
}

/** What the actions add up to, on the plan as it is in `base`. */
export function sumActions(queued: readonly QueuedAction[], base: PlanRecords): Mine {
  const actions = reopenChoices(queued, base);
  const redone = redoActions(adoptSameWork(dropUndone(actions, base), base), base);
  const byRecord = Object.values(groupBy(redone.changes, 'entityId'));
  return { ...redone, actions, changes: byRecord.map((same) => sumOf(same, redone.records)) };
}
