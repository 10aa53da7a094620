import type { MapPackage } from '@/domain/schema/map-package';
import type { StoredMap } from '@/domain/tiles/stored-map';
import { ApiError, isUnreachable } from '@/services/api/api-error';

export interface MapStatus {
  /** False until the device's own records have been read. */
  readonly loaded: boolean;
  readonly listed: readonly MapPackage[];
  readonly stored: Readonly<Record<string, StoredMap>>;
  /** The range that is on its way, counted from the package's first byte. */
  readonly arriving: { readonly id: string; readonly bytes: number } | null;
  /** Why the last round stopped. It is tried again by itself. */
  readonly problem: 'connection' | 'server' | 'storage' | null;
}

export const NO_MAPS: MapStatus = {
  loaded: false,
  listed: [],
  stored: {},
  arriving: null,
  problem: null,
};

export function problemOf(error: unknown): MapStatus['problem'] {
  if (!(error instanceof ApiError)) return 'storage';
  return isUnreachable(error.failure) || error.failure === 'badAnswer' ? 'connection' : 'server';
}
