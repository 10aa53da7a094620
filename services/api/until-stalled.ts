import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError } from './api-error';

export const TIMEOUT_MS = 30_000;

/** A request that times out only when no byte of its answer has come for `config.timeout`. */
export async function untilStalled(
  http: AxiosInstance,
  { timeout = TIMEOUT_MS, ...config }: AxiosRequestConfig,
): Promise<AxiosResponse> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(abort, timeout);
  if (config.signal?.aborted) abort();
  config.signal?.addEventListener?.('abort', abort);
  try {
    return await http.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress(event) {
        // axios may report progress once more after the request has ended.
        if (timer === undefined) return;
        clearTimeout(timer);
        timer = setTimeout(abort, timeout);
        config.onDownloadProgress?.(event);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !config.signal?.aborted ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(timer);
    timer = undefined;
    config.signal?.removeEventListener?.('abort', abort);
  }
}
