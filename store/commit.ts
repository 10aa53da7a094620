import type { Command } from '@/domain/commands/command';
import type { BuiltAction } from '@/domain/sync/build-action';
import { environment } from '@/services/environment';
import { queueCommand, type QueueOptions } from '@/services/replica/queue-command';

import { forgetDraft } from './DraftStore';
import { usePlanStore } from './PlanStore';
import { workspace } from './workspace';

export type CommitOptions = Partial<Pick<QueueOptions, 'planId' | 'seen' | 'draftKey'>>;
export type CommitOutcome =
  BuiltAction | { readonly type: 'writeFailed'; readonly problem: string };

/**
 * The one path of every edit, in the open plan unless another is named. When it answers
 * `saved` the action is on disk; it never waits for the network.
 */
export async function commit<Stop extends { type: string } = never>(
  command: Command<Stop>,
  { planId = usePlanStore.getState().view.planId, seen, draftKey }: CommitOptions = {},
): Promise<CommitOutcome | Stop> {
  try {
    const { replica, runner } = workspace();
    const outcome = await queueCommand(replica, command, { planId, seen, draftKey, environment });
    if (draftKey && (outcome.type === 'saved' || outcome.type === 'unchanged'))
      forgetDraft(draftKey);
    if (outcome.type === 'saved') void runner.syncNow();
    return outcome;
  } catch (error) {
    return { type: 'writeFailed', problem: (error as Error).message };
  }
}
