import type { Fix } from '@/domain/rules/gps-fix';

export interface LocationState {
  /** `denied` also when location is switched off on the device, or only approximate. */
  readonly permission: 'asking' | 'granted' | 'denied';
  /** The user allows only a position within kilometres, which comes a few times an hour. */
  readonly isApproximate: boolean;
  /** The latest fix, of any age: check it with `isFresh` before recording it. */
  readonly fix: Fix | null;
}

/** One platform's way to the device's position. */
export interface LocationSensor {
  /** Brings permission and fixes up to date. Called again and again, one call at a time. */
  refresh(): Promise<void>;
  stop(): void;
}

export type ReportLocation = (news: Partial<LocationState>) => void;
