import { z } from 'zod';

import { idSchema } from './common';

export const planSchema = z.looseObject({
  id: idSchema,
  name: z.string(),
  propertyDesignation: z.string(),
  ownerRef: z.string(),
  /** Rises with every change in the plan. */
  version: z.number().int(),
  standCount: z.number().int(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
});
export type Plan = z.infer<typeof planSchema>;

/** A plan as one user's device knows it. */
export interface LocalPlan {
  readonly plan: Plan;
  readonly assigned: boolean;
  /** The "Download for offline" switch. */
  readonly wanted: boolean;
  /** The plan version of the last stored bundle; null until one is stored. */
  readonly cursor: { readonly epoch: string; readonly version: number } | null;
  /** True from a refusal until the next pull, which brings what the refusal was about. */
  readonly awaitsPull?: boolean;
  readonly downloadedAt: string | null;
  readonly lastSyncedAt: string | null;
}
