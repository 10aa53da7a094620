import { useState } from 'react';

import { holdsOtherWork, type ConflictCard } from '@/domain/sync/conflicts/cards';
import type { CardChoice, Decision } from '@/domain/sync/conflicts/resolve';
import type { MadeChoice } from '@/domain/sync/conflicts/undo-choice';
import { commitDecision, commitUndoChoice } from '@/store/commit';
import { ask } from '@/store/QuestionStore';
import { showToast } from '@/store/ToastStore';
import { describeRefusal } from '@/utils/describe-refusal';
import { wordAction, type Wording } from '@/utils/word-changes';
import { wordQuestion } from '@/utils/word-conflicts';

function mayDrop(card: ConflictCard, wording: Wording): Promise<boolean> | true {
  const { texts } = wording;
  const failed = card.kind === 'failed';
  if (!failed && !holdsOtherWork(card)) return true;
  return ask({
    title: failed ? texts.conflicts.discardTitle : texts.conflicts.droppedTitle,
    items: card.actions.flatMap((action) => wordAction(action, wording)),
    confirmLabel: failed ? texts.common.discard : texts.sync.useServer,
    destructive: true,
  });
}

function offerUndo(choice: CardChoice, made: MadeChoice, { texts, format }: Wording): void {
  async function takeBack(): Promise<void> {
    const outcome = await commitUndoChoice(made);
    const problem = describeRefusal(outcome, texts, format) ?? texts.conflicts.cannotUndo;
    showToast({ text: outcome.type === 'resolved' ? texts.common.undone : problem });
  }
  const action = { label: texts.common.undo, run: () => void takeBack() };
  // The last save's Undo must go even so: it may be about work that has just been replaced.
  showToast(choice === 'retry' ? null : { text: texts.conflicts.chosen[choice], action });
}

/** Carries a decision out, asking first about what else it would change. Answers why it could not. */
async function commitOrAsk(decision: Decision, wording: Wording): Promise<string | undefined> {
  const { texts, format } = wording;
  const outcome = await commitDecision(decision);
  if (outcome.type === 'changed') return texts.sync.cardChanged;
  if (outcome.type === 'waiting') return texts.sync.waiting;
  if (outcome.type === 'resolved') offerUndo(decision.choice, outcome, wording);
  if (outcome.type !== 'confirm') return describeRefusal(outcome, texts, format);
  const confirmed = await ask({
    title: texts.conflicts.confirmTitle,
    items: wordQuestion(outcome.question, wording),
    confirmLabel: decision.choice === 'fitMine' ? texts.sync.fitMine : texts.sync.keepMine,
  });
  return confirmed ? commitOrAsk({ ...decision, agreed: outcome.question }, wording) : undefined;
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
      setProblem(await commitOrAsk({ card, choice }, wording));
  }
  return { decide, problem };
}
