import isEqual from 'lodash/isEqual';

import { propose, type Environment, type RuleRefusal } from '@/domain/commands/command';
import type { LocalPlan } from '@/domain/schema/plan';
import { buildAction, isSaved } from '@/domain/sync/build-action';
import type { Consequence } from '@/domain/sync/consequence';
import type { LocalView } from '@/domain/sync/local-view';
import { changesOf, withChangeIds, type QueuedAction } from '@/domain/sync/queued-action';
import { cardsOf, type ConflictCard } from './cards';
import { planKeepMine } from './keep-mine';
import { compareVolumes, withPendingOnly, type Volumes } from './preview';

/** `fitMine` is "Keep mine" in which my outline or share gives way. `drop` is "Use server" and discard. */
export type CardChoice = 'keepMine' | 'fitMine' | 'retry' | 'drop';

/** What a choice does beyond what its card shows. */
export interface Question {
  readonly consequences: readonly Consequence[];
  readonly volumes?: Volumes;
}

export interface Decision {
  /** The card as it was shown. */
  readonly card: Pick<ConflictCard, 'id' | 'planId' | 'revision'>;
  readonly choice: CardChoice;
  /** What the user was asked about, and said yes to. */
  readonly agreed?: Question;
}

export interface Resolved {
  readonly type: 'resolved';
  readonly removed: readonly QueuedAction[];
  readonly added: readonly QueuedAction[];
}

export type Resolution =
  | Resolved
  | { readonly type: 'confirm'; readonly question: Question }
  /** The card is no longer what was shown. */
  | { readonly type: 'changed' }
  /** A sync must finish first. */
  | { readonly type: 'waiting' }
  | RuleRefusal;

export interface Situation {
  readonly local: LocalPlan;
  readonly view: LocalView;
  /** The plan's queue. */
  readonly queue: readonly QueuedAction[];
  readonly nextSeq: number;
  readonly environment: Environment;
}

/** The same actions against the same versions, under new ids, since a refusal's receipt is for good. */
export function reissued(
  actions: readonly QueuedAction[],
  { nextSeq, environment }: Pick<Situation, 'nextSeq' | 'environment'>,
): QueuedAction[] {
  const newIds = new Map(changesOf(actions).map((change) => [change.id, environment.newId()]));
  return actions.map((action, index) => ({
    ...withChangeIds(action, (id) => newIds.get(id) ?? id),
    id: environment.newId(),
    seq: nextSeq + index,
  }));
}

export function asPending(action: QueuedAction): QueuedAction {
  const changes = action.changes.map((change) => ({ ...change, refusal: undefined }));
  return { ...action, state: 'pending', changes };
}

export function resolve(
  { card: shown, choice, agreed }: Decision,
  situation: Situation,
): Resolution {
  const { local, view, queue, nextSeq, environment } = situation;
  const cards = cardsOf(view, queue);
  const card = cards.find(({ id }) => id === shown.id);
  if (card?.revision !== shown.revision) return { type: 'changed' };
  if (card.waiting) return { type: 'waiting' };
  if (choice === 'drop') return { type: 'resolved', removed: card.actions, added: [] };
  if (!local.assigned) return { type: 'readOnly' };
  if (choice === 'retry') {
    const added = reissued(card.actions, situation).map(asPending);
    return { type: 'resolved', removed: card.actions, added };
  }
  if (local.awaitsPull) return { type: 'waiting' };

  const base = withPendingOnly(view, queue);
  const { replaced, kept, yielding, changes, consequences, result } = planKeepMine(card, {
    view,
    base,
    cards,
    isFitting: choice === 'fitMine',
    environment,
  });
  const built = buildAction(base, propose('keepMine', changes), { seq: nextSeq, environment });
  if (!isSaved(built)) return built;
  if (consequences.length > 0) {
    const question = { consequences, volumes: compareVolumes(base.records, result) };
    if (!isEqual(question, agreed)) return { type: 'confirm', question };
  }
  return {
    type: 'resolved',
    removed: replaced,
    added: built.type === 'saved' ? [{ ...built.action, kept, answer: yielding }] : [],
  };
}
