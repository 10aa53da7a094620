import type { MapPackage, MapPackageState } from '@/domain/schema/map-package';

export type DownloadProblem = 'lowStorage' | 'storage' | 'damaged';

export interface Download {
  readonly of: MapPackage;
  /** Every tile before this offset is on the device. */
  readonly storedBytes: number;
  /** Why it waits for the user. Null while it runs, or waits only for a connection. */
  readonly halt: 'paused' | DownloadProblem | null;
}

/**
 * What a device holds of one package. The complete revision stays on the map until the next one
 * is whole. With neither, the user has deleted it.
 */
export interface StoredMap {
  readonly planId?: string;
  readonly complete: MapPackage | null;
  readonly download: Download | null;
}

/** Starts a download, or goes on with one of the same revision. */
export function started(stored: StoredMap | undefined, listed: MapPackage): StoredMap {
  const { complete = null, download = null } = stored ?? {};
  const storedBytes = download?.of.revision === listed.revision ? download.storedBytes : 0;
  return { planId: listed.planId, complete, download: { of: listed, storedBytes, halt: null } };
}

export function halted(stored: StoredMap, halt: Download['halt']): StoredMap {
  return { ...stored, download: stored.download && { ...stored.download, halt } };
}

export function deleted(stored: StoredMap): StoredMap {
  return { ...stored, complete: null, download: null };
}

export function advanced(stored: StoredMap, download: Download, length: number): StoredMap {
  const storedBytes = download.storedBytes + length;
  return storedBytes < download.of.sizeBytes
    ? { ...stored, download: { ...download, storedBytes } }
    : { ...stored, complete: download.of, download: null };
}

/**
 * Brings a package in line with the server's list and the plans on the device. A plan's package
 * comes, updates and goes by itself; a county is large, so it waits to be asked.
 */
export function reconciled(
  stored: StoredMap | undefined,
  listed: MapPackage | undefined,
  planIds: readonly string[],
): StoredMap | undefined {
  const planId = listed?.planId ?? stored?.planId;
  if (planId && !planIds.includes(planId)) return undefined;
  if (!stored) return listed && planId ? started(stored, listed) : undefined;

  const { complete, download } = stored;
  if (!listed || complete?.revision === listed.revision)
    return download ? { ...stored, download: null } : stored;
  if (!download) return complete && planId ? started(stored, listed) : stored;
  if (download.of.revision === listed.revision) return stored;
  return halted(started(stored, listed), download.halt);
}

export function stateOf(stored: StoredMap | undefined): MapPackageState {
  if (!stored?.download) return stored?.complete ? 'ready' : 'notDownloaded';
  if (stored.download.halt === null) return 'downloading';
  return stored.download.halt === 'paused' ? 'paused' : 'failed';
}
