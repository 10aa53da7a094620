import type { Command, WriteFailed } from '@/domain/commands/command';
import { isSaved, type BuiltAction } from '@/domain/sync/build-action';
import type { Decision } from '@/domain/sync/conflicts/resolve';
import type { MadeChoice } from '@/domain/sync/conflicts/undo-choice';
import { environment } from '@/services/environment';
import { queueCommand, type QueueOptions } from '@/services/replica/queue-command';
import {
  queueDecision,
  queueUndoChoice,
  type DecisionOutcome,
} from '@/services/replica/queue-decision';

import { forgetDraft } from './DraftStore';
import { usePlanStore } from './PlanStore';
import { workspace, type Workspace } from './workspace';

export type CommitOptions = Partial<Pick<QueueOptions, 'planId' | 'seen' | 'draftKey'>>;
export type CommitOutcome = BuiltAction | WriteFailed;

/** Runs one write to the queue, and starts a sync if it changed anything. */
async function changeQueue<Outcome extends { type: string }>(
  write: (replica: Workspace['replica']) => Promise<Outcome>,
): Promise<Outcome | WriteFailed> {
  try {
    const { replica, runner } = workspace();
    const outcome = await write(replica);
    if (outcome.type === 'saved' || outcome.type === 'resolved') void runner.syncNow();
    return outcome;
  } catch (error) {
    return { type: 'writeFailed', problem: (error as Error).message };
  }
}

/**
 * The one path of every edit, in the open plan unless another is named. When it answers
 * `saved` the action is on disk; it never waits for the network.
 */
export async function commit<Stop extends { type: string } = never>(
  command: Command<Stop>,
  { planId = usePlanStore.getState().view.planId, seen, draftKey }: CommitOptions = {},
): Promise<CommitOutcome | Stop> {
  const outcome = await changeQueue((replica) =>
    queueCommand(replica, command, { planId, seen, draftKey, environment }),
  );
  if (draftKey && isSaved(outcome)) forgetDraft(draftKey);
  return outcome;
}

/** Commits the user's choice on a conflict card. */
export function commitDecision(decision: Decision): Promise<DecisionOutcome | WriteFailed> {
  return changeQueue((replica) => queueDecision(replica, decision, environment));
}

export function commitUndoChoice(choice: MadeChoice): Promise<DecisionOutcome | WriteFailed> {
  return changeQueue((replica) => queueUndoChoice(replica, choice, environment));
}
