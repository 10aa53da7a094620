import { EXPORT_TIMEOUT_MS, EXPORT_TYPES, type ExportQuery } from '@/domain/schema/export';

import type { SignedInApi } from './api-client';
import { ApiError } from './api-error';

export async function fetchExport(
  api: SignedInApi,
  planId: string,
  query: ExportQuery,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data, headers } = await api.request({
    url: `/plans/${planId}/export`,
    params: query,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  // A network's sign-in page must not be saved as the plan.
  if (!String(headers['content-type']).startsWith(EXPORT_TYPES[query.format]))
    throw new ApiError('badAnswer');
  return new Uint8Array(data);
}
