import type { Entry } from '@/domain/schema/entities';

import type { ToDegrees } from './source';

export interface ReadContext {
  readonly planId: string;
  readonly now: string;
  readonly toDegrees: ToDegrees;
}

/** What one feature gave. */
export interface Reading {
  readonly entries?: readonly Entry[];
  /** Any of these refuses the whole file. */
  readonly problems?: readonly string[];
  /** Why a planner should look at its stands. */
  readonly doubt?: string;
}
