import { useState } from 'react';

import { dependentActions, type ConflictCard } from '@/domain/sync/conflicts/cards';
import type { CardChoice, Decision } from '@/domain/sync/conflicts/resolve';
import { commitDecision } from '@/store/commit';
import { ask } from '@/store/QuestionStore';
import { showToast } from '@/store/ToastStore';
import { describeRefusal } from '@/utils/describe-refusal';
import { firstLines, wordAction, type Wording } from '@/utils/word-changes';
import { wordConsequence } from '@/utils/word-conflicts';

const MOST_LISTED = 50;

function mayDrop(card: ConflictCard, wording: Wording): Promise<boolean> | true {
  const { texts } = wording;
  const failed = card.kind === 'failed';
  const lost = failed ? card.actions : dependentActions(card);
  if (lost.length === 0) return true;
  return ask({
    title: failed ? texts.sync.discardTitle : texts.sync.dependentsTitle,
    items: firstLines(
      lost.flatMap((action) => wordAction(action, wording)),
      MOST_LISTED,
      texts,
    ),
    confirmLabel: failed ? texts.common.discard : texts.sync.useServer,
    destructive: true,
  });
}

/** Carries a decision out, asking first about what else it would change. Answers why it could not. */
async function carryOut(decision: Decision, wording: Wording): Promise<string | undefined> {
  const { texts, format } = wording;
  const outcome = await commitDecision(decision);
  if (outcome.type === 'changed') return texts.sync.cardChanged;
  if (outcome.type === 'waiting') return texts.sync.waiting;
  // The last save's Undo may be about work that has just been replaced.
  if (outcome.type === 'resolved') showToast(null);
  if (outcome.type !== 'confirm') return describeRefusal(outcome, texts, format);
  const agreed = outcome.consequences;
  const confirmed = await ask({
    title: texts.sync.confirmTitle,
    items: agreed.map((consequence) => wordConsequence(consequence, wording)),
    confirmLabel: decision.choice === 'fitMine' ? texts.sync.fitMine : texts.sync.keepMine,
  });
  return confirmed ? carryOut({ ...decision, agreed }, wording) : undefined;
}

export interface Decider {
  readonly decide: (choice: CardChoice) => Promise<void>;
  readonly problem: string | undefined;
}

export function useDecide(card: ConflictCard, wording: Wording): Decider {
  const [problem, setProblem] = useState<string>();
  async function decide(choice: CardChoice): Promise<void> {
    setProblem(undefined);
    if (choice !== 'drop' || (await mayDrop(card, wording)))
      setProblem(await carryOut({ card, choice }, wording));
  }
  return { decide, problem };
}
