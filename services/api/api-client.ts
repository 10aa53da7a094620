import {
  create,
  isAxiosError,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';

import { API_LEVEL, API_LEVEL_HEADER } from '@/domain/schema/api-level';
import { apiErrorSchema, tokensSchema, type Credentials, type Tokens } from '@/domain/schema/auth';
import { historyEntrySchema, type HistoryEntry } from '@/domain/schema/history';
import { planSchema } from '@/domain/schema/plan';
import { REACHED_HEADER, standingSchema, type Reached } from '@/domain/schema/standing';
import {
  bundleSchema,
  changeResultSchema,
  type Bundle,
  type ChangeResult,
} from '@/domain/schema/wire';

import { ApiError, type ApiFailure } from './api-error';
import type { PlanApi } from './plan-api';
import { TIMEOUT_MS, untilStalled } from './until-stalled';

/** One user's tokens. A client made from it can never send as anyone else. */
export interface TokenHolder {
  readonly tokens: Tokens;
  replace(tokens: Tokens): Promise<void>;
}

export interface SignedInApi extends PlanApi {
  /** Any call with this user's Bearer token, refreshed once if it is refused. */
  request(config: AxiosRequestConfig): Promise<AxiosResponse>;
}

export interface ApiClient {
  logIn(credentials: Credentials): Promise<Tokens>;
  logOut(refreshToken: string): Promise<void>;
  signedIn(holder: TokenHolder): SignedInApi;
}

function failureOf(status: number, fromApi: boolean): ApiFailure {
  if (status === 413 || (status === 400 && fromApi)) return 'rejected';
  if (status === 404) return 'notFound';
  if (status === 409 && fromApi) return 'restored';
  if (status === 426 && fromApi) return 'appTooOld';
  if (status === 429) return 'rateLimited';
  if (status === 401 && fromApi) return 'unauthorized';
  // A hotel network's sign-in page must not end the user's session.
  return fromApi || (status >= 500 && status !== 511) ? 'server' : 'badAnswer';
}

function apiErrorOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response || error.response.status < 300) {
    const timedOut = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code ?? '');
    return new ApiError(timedOut ? 'timeout' : 'network');
  }
  const { status, data } = error.response;
  const message = apiErrorSchema.safeParse(data).data?.message;
  return new ApiError(
    failureOf(status, message !== undefined),
    message ?? `HTTP ${status}`,
    status,
  );
}

function answerOf<T>(schema: z.ZodType<T>, { data }: AxiosResponse): T {
  if (!schema.safeParse(data).success) throw new ApiError('badAnswer');
  return data;
}

const headerOf = (reached?: Reached): Record<string, string> =>
  reached ? { [REACHED_HEADER]: JSON.stringify(reached) } : {};

/** The app's one way out: a single axios instance, aimed at its own API. */
export function createApiClient(baseURL: string, adapter?: AxiosAdapter): ApiClient {
  const http = create({ baseURL, adapter, allowAbsoluteUrls: false, timeout: TIMEOUT_MS });
  http.interceptors.response.use(undefined, (error) => Promise.reject(apiErrorOf(error)));

  function signedIn(holder: TokenHolder): SignedInApi {
    let refreshing: Promise<void> | undefined;
    const refresh = async (): Promise<void> => {
      const { refreshToken } = holder.tokens;
      await holder.replace(
        answerOf(tokensSchema, await http.post('/auth/refresh', { refreshToken })),
      );
    };
    const send = (config: AxiosRequestConfig): Promise<AxiosResponse> =>
      untilStalled(http, {
        ...config,
        headers: {
          ...config.headers,
          [API_LEVEL_HEADER]: API_LEVEL,
          Authorization: `Bearer ${holder.tokens.accessToken}`,
        },
      });

    async function request(config: AxiosRequestConfig): Promise<AxiosResponse> {
      const used = holder.tokens;
      try {
        return await send(config);
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) throw error;
        if (used === holder.tokens)
          await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
        return send(config);
      }
    }

    return {
      request,
      listPlans: async () => answerOf(z.array(planSchema), await request({ url: '/plans' })),

      async fetchBundle(planId, { since, reached, onProgress } = {}) {
        const response = await request({
          url: `/plans/${planId}/bundle`,
          params: { since },
          headers: headerOf(reached),
          onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
        });
        return answerOf(bundleSchema, response) as unknown as Bundle;
      },

      async fetchHistory(planId, params = {}) {
        const response = await request({ url: `/plans/${planId}/history`, params });
        return answerOf(z.array(historyEntrySchema), response) as HistoryEntry[];
      },

      async fetchStanding(reached) {
        const url = `/plans/${reached.planId}/standing`;
        return answerOf(standingSchema, await request({ url, headers: headerOf(reached) }))
          .standing;
      },

      async postChanges(changes, { timeoutMs = TIMEOUT_MS, minimal, reached } = {}) {
        const response = await request({
          method: 'POST',
          url: '/sync',
          data: changes,
          headers: { ...headerOf(reached), ...(minimal && { Prefer: 'return=minimal' }) },
          timeout: timeoutMs,
        });
        const results = answerOf(z.array(changeResultSchema).length(changes.length), response);
        if (results.some((result, index) => result.id !== changes[index].id))
          throw new ApiError('badAnswer');
        return results as ChangeResult[];
      },
    };
  }

  return {
    signedIn,
    logIn: async (credentials) =>
      answerOf(tokensSchema, await http.post('/auth/login', credentials)),
    logOut: async (refreshToken) => void (await http.post('/auth/logout', { refreshToken })),
  };
}
