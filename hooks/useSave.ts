import { useCallback } from 'react';

import type { Texts } from '@/constants/translations/catalogue';
import type { Command } from '@/domain/commands/command';
import {
  keepCutsOutOfNo,
  type SetAsideAnswers,
  type SetAsideQuestion,
} from '@/domain/commands/set-aside';
import { undo } from '@/domain/commands/undo';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { commit, type CommitOptions, type CommitOutcome } from '@/store/commit';
import { usePlanStore } from '@/store/PlanStore';
import { showToast } from '@/store/ToastStore';
import { describeRefusal } from '@/utils/describe-refusal';

import { askSetAside } from './ask-set-aside';
import { useFormat, useTexts } from './useTexts';

export interface SaveOptions extends CommitOptions {
  /** The toast's text; "Saved" by default. */
  readonly message?: string;
  /** Where a refusal is told; in a toast by default. */
  readonly onRefused?: (reason: string) => void;
}

/** The planner may turn down a question on the way. */
export type SaveOutcome = CommitOutcome | { readonly type: 'cancelled' };

export type Save = <Stop extends { type: string } = never>(
  command: Command<Stop>,
  options?: SaveOptions,
) => Promise<SaveOutcome | Stop>;

const isSetAsideQuestion = (outcome: { type: string }): outcome is SetAsideQuestion =>
  outcome.type === 'cutInNo';

async function commitOrAsk<Stop extends { type: string }>(
  command: Command<Stop>,
  options: CommitOptions,
  texts: Texts,
  answers: SetAsideAnswers = {},
): Promise<SaveOutcome | Stop> {
  const outcome = await commit(keepCutsOutOfNo(command, answers), options);
  if (!isSetAsideQuestion(outcome)) return outcome;
  const answer = await askSetAside(outcome, texts);
  if (!answer) return { type: 'cancelled' };
  return commitOrAsk(command, options, texts, { ...answers, [outcome.stand.id]: answer });
}

/** Commits a command, and tells the user that it was saved (with undo) or why it was not. */
export function useSave(): Save {
  const texts = useTexts();
  const format = useFormat();

  return useCallback<Save>(
    async function save(command, { message = texts.common.saved, onRefused, ...options } = {}) {
      const outcome = await commitOrAsk(command, options, texts);
      const reason = describeRefusal(outcome, texts, format);
      if (reason) (onRefused ?? ((text) => showToast({ text })))(reason);
      if (outcome.type === 'saved') {
        const { action } = outcome as { action: QueuedAction };
        const seen = usePlanStore
          .getState()
          .view.seen(action.changes.map((change) => change.entityId));
        const run = (): void =>
          void save(undo(action), { message: texts.common.undone, planId: action.planId, seen });
        showToast({
          text: message,
          action: action.kind === 'undo' ? undefined : { label: texts.common.undo, run },
        });
      }
      return outcome;
    },
    [texts, format],
  );
}
