import type { Environment } from '@/domain/commands/command';
import { dropAgreed } from '@/domain/sync/conflicts/agreed-cards';
import { cardsOf } from '@/domain/sync/conflicts/cards';
import {
  resolve,
  type Decision,
  type Resolution,
  type Resolved,
  type Situation,
} from '@/domain/sync/conflicts/resolve';
import { isSweeping, takeApart } from '@/domain/sync/conflicts/take-apart';
import { listTouchedIds, undoChoice, type MadeChoice } from '@/domain/sync/conflicts/undo-choice';
import { isRefused } from '@/domain/sync/queued-action';

import type { Replica } from './replica';

export type DecisionOutcome = Exclude<Resolution, Resolved> | MadeChoice;

/** A card's actions and what replaces them change places in one transaction. */
function settleCard(
  replica: Replica,
  planId: string,
  environment: Environment,
  settle: (situation: Situation) => Resolution,
): Promise<DecisionOutcome> {
  return replica.exclusively(async (access) => {
    const local = replica.plan(planId);
    if (!local) return { type: 'changed' };
    const view = await access.view(planId);
    const queue = replica.queueOf(planId);
    const resolution = settle({ local, view, queue, nextSeq: replica.nextSeq, environment });
    if (resolution.type !== 'resolved') return resolution;
    await access.write({ removedActions: resolution.removed, actions: resolution.added });
    const seen = view.seen(listTouchedIds(resolution));
    return { ...resolution, planId, seen, nextSeq: replica.nextSeq };
  });
}

export function queueDecision(
  replica: Replica,
  decision: Decision,
  environment: Environment,
): Promise<DecisionOutcome> {
  return settleCard(replica, decision.card.planId, environment, (now) => resolve(decision, now));
}

/** Answers whether that has left something to send. */
export async function queueUndisputed(
  replica: Replica,
  planId: string,
  environment: Environment,
): Promise<boolean> {
  if (!replica.queueOf(planId).some(isSweeping)) return false;
  return (await settleCard(replica, planId, environment, takeApart)).type === 'resolved';
}

/** Settles the cards that leave nothing to choose. `weighed` spares those that have not changed. */
export async function dropAgreedWork(
  replica: Replica,
  planId: string,
  environment: Environment,
  weighed: Set<string>,
): Promise<void> {
  if (!replica.queueOf(planId).some(isRefused)) return;
  await settleCard(replica, planId, environment, (now) => {
    const cards = cardsOf(now.view, now.queue).filter(
      ({ waiting, revision }) => !waiting && !weighed.has(revision),
    );
    if (now.local.awaitsPull || cards.length === 0) return { type: 'changed' };
    cards.forEach(({ revision }) => weighed.add(revision));
    return dropAgreed(cards, now);
  });
}

export function queueUndoChoice(
  replica: Replica,
  choice: MadeChoice,
  environment: Environment,
): Promise<DecisionOutcome> {
  return settleCard(replica, choice.planId, environment, (now) => undoChoice(choice, now));
}
