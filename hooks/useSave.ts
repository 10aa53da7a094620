import { useCallback } from 'react';

import type { Command } from '@/domain/commands/command';
import { undo } from '@/domain/commands/undo';
import type { QueuedAction } from '@/domain/sync/queued-action';
import { commit, type CommitOptions, type CommitOutcome } from '@/store/commit';
import { usePlanStore } from '@/store/PlanStore';
import { showToast } from '@/store/ToastStore';
import { describeRefusal } from '@/utils/describe-refusal';

import { useFormat, useTexts } from './useTexts';

export interface SaveOptions extends CommitOptions {
  /** The toast's text; "Saved" by default. */
  readonly message?: string;
  /** Where a refusal is told; in a toast by default. */
  readonly onRefused?: (reason: string) => void;
}

export type Save = <Stop extends { type: string } = never>(
  command: Command<Stop>,
  options?: SaveOptions,
) => Promise<CommitOutcome | Stop>;

/** Commits a command, and tells the user that it was saved (with undo) or why it was not. */
export function useSave(): Save {
  const texts = useTexts();
  const format = useFormat();

  return useCallback<Save>(
    async function save(command, { message = texts.common.saved, onRefused, ...options } = {}) {
      const outcome = await commit(command, options);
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
