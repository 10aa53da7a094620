import { planWorkOf, type PlanWork } from '@/domain/sync/work-file';

import type { Replica } from './replica';

/** Each plan that has unsynced actions or that the server has lost, as of one moment. */
export function readWork(replica: Replica): Promise<PlanWork[]> {
  return replica.exclusively(async (access) => {
    const work: PlanWork[] = [];
    for (const local of replica.plans) {
      const { id } = local.plan;
      const queue = replica.queueOf(id);
      if (queue.length === 0 && !local.isLost) continue;
      work.push(
        planWorkOf({ local, queue, sent: await replica.readSent(id) }, await access.view(id)),
      );
    }
    return work;
  });
}
