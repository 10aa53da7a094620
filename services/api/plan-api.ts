import type { Plan } from '@/domain/schema/plan';
import type { Bundle, WireChange, ChangeResult } from '@/domain/schema/wire';

export interface BundleOptions {
  readonly since?: number;
  readonly onProgress?: (receivedBytes: number) => void;
}

export interface PostOptions {
  readonly timeoutMs?: number;
  /** Asks for `ok` results without their records. */
  readonly minimal?: boolean;
}

/** The three calls of sync. The real client and the in-memory stand-in both provide them. */
export interface PlanApi {
  listPlans(): Promise<Plan[]>;
  fetchBundle(planId: string, options?: BundleOptions): Promise<Bundle>;
  postChanges(changes: readonly WireChange[], options?: PostOptions): Promise<ChangeResult[]>;
}
