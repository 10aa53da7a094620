import type { Environment } from '@/domain/commands/command';
import type { LocalPlan } from '@/domain/schema/plan';
import { cardsOf } from '@/domain/sync/conflicts/cards';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';
import { queueDecision } from '@/services/replica/queue-decision';
import type { Replica } from '@/services/replica/replica';

const isHeld = (actions: readonly QueuedAction[]): boolean =>
  changesOf(actions).some(({ refusal }) => refusal?.reason === 'forbidden');

/** Work that the server refused because its plan was not assigned. */
export class HeldWork {
  /** A server that lists a plan and still forbids it must not be asked for ever. */
  private readonly releasedPlanIds = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly environment: Environment,
    private readonly isStopped: () => boolean,
  ) {}

  /** Does what "Try again" does, once the plan is back. Answers whether there is more to send. */
  async release({ plan, assigned }: LocalPlan): Promise<boolean> {
    const { replica, environment, releasedPlanIds } = this;
    if (!assigned || !isHeld(replica.queueOf(plan.id))) {
      releasedPlanIds.delete(plan.id);
      return false;
    }
    if (releasedPlanIds.has(plan.id)) return false;
    const cards = cardsOf(await replica.view(plan.id), replica.queueOf(plan.id));
    const card = cards.find(({ actions }) => isHeld(actions));
    if (!card || this.isStopped()) return false;
    const outcome = await queueDecision(replica, { card, choice: 'retry' }, environment);
    if (outcome.type === 'resolved') releasedPlanIds.add(plan.id);
    return outcome.type === 'resolved';
  }
}
