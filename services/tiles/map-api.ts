import { z } from 'zod';

import { mapPackageSchema, type MapPackage } from '@/domain/schema/map-package';
import type { Download } from '@/domain/tiles/stored-map';
import { MAX_TILE_BYTES } from '@/domain/tiles/tile-image';
import type { SignedInApi } from '@/services/api/api-client';
import { ApiError } from '@/services/api/api-error';

const RANGE_BYTES = 2 * MAX_TILE_BYTES;
/** Enough for a range at 100 kbit/s. */
const RANGE_TIMEOUT_MS = 180_000;
const GONE_OR_CHANGED = [404, 412];

export type Requester = Pick<SignedInApi, 'request'>;

export async function listPackages(api: Requester): Promise<MapPackage[]> {
  const { data } = await api.request({ url: '/maps' });
  const parsed = z.array(mapPackageSchema).safeParse(data);
  if (!parsed.success) throw new ApiError('badAnswer');
  return parsed.data;
}

/** The next bytes of a download, or null if the server no longer has that revision. */
export async function fetchRange(
  api: Requester,
  { of: { id, revision, sizeBytes }, storedBytes }: Download,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (bytes: number) => void },
): Promise<Uint8Array | null> {
  const length = Math.min(RANGE_BYTES, sizeBytes - storedBytes);
  const { status, data } = await api.request({
    url: `/maps/${id}/tiles`,
    // With If-Range a changed package would come whole, and axios would hold it all in memory.
    headers: {
      Range: `bytes=${storedBytes}-${storedBytes + length - 1}`,
      'If-Match': `"${revision}"`,
    },
    responseType: 'arraybuffer',
    timeout: RANGE_TIMEOUT_MS,
    signal,
    validateStatus: (code) => code < 300 || GONE_OR_CHANGED.includes(code),
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  if (GONE_OR_CHANGED.includes(status)) return null;
  if (status !== 206 || data.byteLength !== length) throw new ApiError('badAnswer');
  return new Uint8Array(data);
}
