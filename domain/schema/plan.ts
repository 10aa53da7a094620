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
  /** The server's level; see `api-level.ts`. The first release names none. */
  apiLevel: z.number().int().optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** How far a device's copy of a plan reaches. */
export interface Cursor {
  readonly epoch: string;
  readonly version: number;
  /** The entities that the app could store when it took the copy. */
  readonly entities?: readonly string[];
}

/** A plan as one user's device knows it. */
export interface LocalPlan {
  readonly plan: Plan;
  readonly assigned: boolean;
  /** The "Download for offline" switch. */
  readonly wanted: boolean;
  /** The plan version of the last stored bundle; null until one is stored. */
  readonly cursor: Cursor | null;
  /** True from a refusal until the next pull, which brings what the refusal was about. */
  readonly awaitsPull?: boolean;
  readonly downloadedAt: string | null;
  readonly lastSyncedAt: string | null;
}
