import type { Environment } from '@/domain/commands/command';
import { resolve, type Decision, type Resolution } from '@/domain/sync/conflicts/resolve';

import type { Replica } from './replica';

/** Settles a conflict card. Its actions and what replaces them change places in one transaction. */
export function queueDecision(
  replica: Replica,
  decision: Decision,
  environment: Environment,
): Promise<Resolution> {
  const { planId } = decision.card;
  return replica.exclusively(async (access) => {
    const local = replica.plan(planId);
    if (!local) return { type: 'changed' };
    const resolution = resolve(decision, {
      local,
      view: await access.view(planId),
      queue: replica.queueOf(planId),
      nextSeq: replica.nextSeq,
      environment,
    });
    if (resolution.type === 'resolved')
      await access.write({ removedActions: resolution.removed, actions: resolution.added });
    return resolution;
  });
}
