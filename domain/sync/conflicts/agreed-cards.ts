import { propose } from '@/domain/commands/command';
import { buildAction } from '@/domain/sync/build-action';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf } from '@/domain/sync/queued-action';
import type { ConflictCard } from './cards';
import { compare } from './compare';
import { planKeepMine } from './keep-mine';
import { sumActions } from './my-changes';
import { withPendingOnly } from './preview';
import type { Resolution, Situation } from './resolve';

/** After a restore, the two sides may agree only until a colleague's lost work is back. */
function touchesLostWork({ actions }: ConflictCard, { copy }: LocalView): boolean {
  return (
    actions.some(({ origin }) => origin) ||
    changesOf(actions).some(
      ({ entity, entityId }) => copy.getEvenIfDeleted(entity, entityId)?.version === 0,
    )
  );
}

/** Drops those of the cards on which "Keep mine" would write nothing, and say nothing. */
export function dropAgreed(cards: readonly ConflictCard[], situation: Situation): Resolution {
  const { view, queue, nextSeq: seq, environment } = situation;
  const base = withPendingOnly(view, queue);
  const removed = cards.flatMap((card) => {
    if (card.kind === 'failed' || touchesLostWork(card, view)) return [];
    // Most cards end here, before the costlier plan.
    const differs = compare(sumActions(card.actions, base.records), view).some(
      ({ mine, server, fields }) => !mine !== !server || fields.length > 0,
    );
    if (differs) return [];
    const plan = planKeepMine(card, { view, base, cards: [], environment });
    const built = buildAction(base, propose('keepMine', plan.changes), { seq, environment });
    return plan.consequences.length === 0 && built.type === 'unchanged' ? card.actions : [];
  });
  return removed.length > 0 ? { type: 'resolved', removed, added: [] } : { type: 'changed' };
}
