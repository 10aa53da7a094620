import { z } from 'zod';

import type { Consequence } from '@/domain/sync/consequence';

import { idSchema } from './common';
import { pointOf, type Point, type Reached } from './standing';

export const planSchema = z.looseObject({
  id: idSchema,
  name: z.string(),
  propertyDesignation: z.string(),
  ownerRef: z.string(),
  /** Rises with every change in the plan. */
  version: z.number().int(),
  /** When `version` was made. Null before the plan's first action. */
  changedAt: z.string().nullish(),
  standCount: z.number().int(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string(),
  /** The server's level; see `api-level.ts`. The first release names none. */
  apiLevel: z.number().int().optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** How far a device's copy of a plan reaches. */
export interface Cursor extends Point {
  readonly epoch: string;
  /** The entities that the app could store when it took the copy. */
  readonly entities?: readonly string[];
}

export type PlanNotice = { readonly at: string } &
  /** The server had lost so many acknowledged actions. */
  (
    | { readonly type: 'restored'; readonly lostCount: number }
    /** The planner's work crossed a colleague's. */
    | { readonly type: 'reconciled'; readonly consequences: readonly Consequence[] }
  );

/** A plan as one user's device knows it. */
export interface LocalPlan {
  readonly plan: Plan;
  readonly assigned: boolean;
  /** The "Download for offline" switch. */
  readonly wanted: boolean;
  /** The plan version of the last stored bundle; null until one is stored. */
  readonly cursor: Cursor | null;
  /** The furthest point that the server has told of, by a bundle or an answer to changes. */
  readonly reached?: Point;
  /** True from a refusal until the next pull, which brings what the refusal was about. */
  readonly awaitsPull?: boolean;
  /** The server has lost the plan, or that it was this planner's. It stays until it is removed. */
  readonly isLost?: boolean;
  /** The plan version against which lost work was last weighed. */
  readonly weighedAtVersion?: number;
  /** What sync did that the planner has not yet dismissed. */
  readonly notices?: readonly PlanNotice[];
  readonly downloadedAt: string | null;
  readonly lastSyncedAt: string | null;
}

export function reachedOf({ plan, reached, cursor }: LocalPlan): Reached {
  return { planId: plan.id, ...pointOf(reached ?? cursor ?? { version: 0 }) };
}
