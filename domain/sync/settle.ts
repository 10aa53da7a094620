import { standsReopenedBy } from '@/domain/rules/status';
import type { Entity } from '@/domain/schema/entities';
import type { ChangeResult, Refusal } from '@/domain/schema/wire';
import type { CopyEntry, LocalView } from './local-view';
import type { QueuedAction } from './queued-action';

/** What the server's answer does to one plan's copy and queue. */
export interface Settlement {
  readonly entries: CopyEntry[];
  readonly applied: QueuedAction[];
  readonly refused: QueuedAction[];
}

function refusalOf(result: ChangeResult | undefined): Refusal {
  if (result?.status !== 'conflict') return { reason: 'blocked', message: 'Its group was refused' };
  return {
    reason: result.reason ?? 'stale',
    message: result.message ?? '',
    violation: result.violation,
  };
}

function refused(action: QueuedAction, results: ReadonlyMap<string, ChangeResult>): QueuedAction {
  const changes = action.changes.map((change) => ({
    ...change,
    refusal: refusalOf(results.get(change.id)),
  }));
  const failed = changes.some(({ refusal }) => ['invalid', 'forbidden'].includes(refusal.reason));
  return { ...action, changes, state: failed ? 'failed' : 'conflict' };
}

export function settle(
  view: LocalView,
  sent: readonly QueuedAction[],
  results: ReadonlyMap<string, ChangeResult>,
): Settlement {
  const copy = view.copy.layer();
  const foreignVersions = new Map<string, number>();
  const ownVersions = new Set(
    [...results.values()].flatMap((result) =>
      result.status === 'ok' ? `${result.serverRecord?.id}@${result.serverVersion}` : [],
    ),
  );

  function takeIn(entity: Entity, id: string, result: ChangeResult): void {
    const held = copy.find(entity, id);
    const record = result.serverRecord;
    if (record) {
      const foreign =
        record.version !== held?.version && !ownVersions.has(`${id}@${record.version}`);
      if (foreign) foreignVersions.set(id, record.version);
      copy.put(entity, record);
    } else if (held && result.status === 'conflict' && result.reason === 'stale') {
      copy.put(entity, { ...held, version: 0 });
    }
  }

  const settlement: Settlement = { entries: [], applied: [], refused: [] };
  const answered = (action: QueuedAction): boolean =>
    action.changes.every((change) => results.get(change.id)?.status === 'ok');

  for (const action of sent) {
    for (const change of action.changes) {
      const result = results.get(change.id);
      if (result) takeIn(change.entity, change.entityId, result);
    }
    if (!answered(action)) {
      settlement.refused.push(refused(action, results));
      continue;
    }
    settlement.applied.push(action);
    // The answer leaves out stands whose status followed from an edit of their children.
    const ofChildren = action.changes.filter((change) => change.entity !== 'stand');
    for (const stand of standsReopenedBy(ofChildren, copy, copy)) {
      if (!action.changes.some((change) => change.entityId === stand.id)) copy.put('stand', stand);
    }
  }

  for (const entry of copy.ownEntries()) {
    const { id } = entry.record;
    settlement.entries.push({
      ...entry,
      foreignVersion: foreignVersions.get(id) ?? view.foreignVersionOf(id),
    });
  }
  return settlement;
}
