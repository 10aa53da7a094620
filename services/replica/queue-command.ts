import type { Command, Environment, Action } from '@/domain/commands/command';
import { buildAction, isSaved, type BuiltAction } from '@/domain/sync/build-action';
import type { Seen } from '@/domain/sync/local-view';

import type { Replica } from './replica';

export interface QueueOptions {
  readonly planId: string;
  readonly environment: Environment;
  /** What the form was shown when it opened. Absent for an action on what is on screen now. */
  readonly seen?: Seen;
  /** The draft to drop in the same transaction. */
  readonly draftKey?: string;
}

/** Runs a command on the plan as it stands, and queues what it proposes. */
export function queueCommand<Stop extends { type: string } = never>(
  replica: Replica,
  command: Command<Stop>,
  { planId, environment, seen, draftKey }: QueueOptions,
): Promise<BuiltAction | Stop> {
  return replica.exclusively(async (access): Promise<BuiltAction | Stop> => {
    if (!replica.plan(planId)?.assigned) return { type: 'readOnly' };
    const view = await access.view(planId);
    const action = command(view.records, environment);
    if (action.type !== 'action') return action as Stop;

    const built = buildAction(view, action as Action, {
      seq: replica.nextSeq,
      seen,
      environment,
    });
    if (isSaved(built)) {
      await access.write({
        actions: built.type === 'saved' ? [built.action] : [],
        finishedDraftKey: draftKey,
      });
    }
    return built;
  });
}
