import type { HistoryEntry, HistoryQuery } from '@/domain/schema/history';
import type { Plan } from '@/domain/schema/plan';
import type { Reached, Standing } from '@/domain/schema/standing';
import type { Bundle, WireChange, ChangeResult } from '@/domain/schema/wire';

export interface BundleOptions {
  readonly since?: number;
  /** Makes the call fail as `restored` if the server lacks this point. */
  readonly reached?: Reached;
  readonly onProgress?: (receivedBytes: number) => void;
}

export interface PostOptions {
  readonly timeoutMs?: number;
  /** As for a bundle. The first result then tells the point after the request. */
  readonly reached?: Reached;
  /** Asks for `ok` results without their records. */
  readonly minimal?: boolean;
}

/** The calls of sync. The real client and the in-memory stand-in both provide them. */
export interface PlanApi {
  listPlans(): Promise<Plan[]>;
  fetchBundle(planId: string, options?: BundleOptions): Promise<Bundle>;
  postChanges(changes: readonly WireChange[], options?: PostOptions): Promise<ChangeResult[]>;
  /** One page, newest first. */
  fetchHistory(planId: string, query?: HistoryQuery): Promise<HistoryEntry[]>;
  fetchStanding(reached: Reached): Promise<Standing>;
}
