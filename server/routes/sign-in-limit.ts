import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import once from 'lodash/once';

import type { Credentials } from '@/domain/schema/auth';

import { HttpError } from './errors';

const WINDOW_MS = 15 * 60 * 1000;
const emailOf = (request: FastifyRequest): string => (request.body as Credentials).email;
/** An IPv6 client has a whole network of addresses, which counts as one. */
const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** The tight limit is per client, so that a stranger cannot lock a planner out with ten guesses. */
const FAILURE_LIMITS = [
  {
    max: 10,
    keyGenerator: (request: FastifyRequest) => `${clientOf(request)} ${emailOf(request)}`,
  },
  { max: 100, keyGenerator: emailOf },
  { max: 100, keyGenerator: clientOf },
];

type LimitedAttempt = (
  request: FastifyRequest,
  reply: FastifyReply,
  attempt: () => Promise<string | undefined>,
) => Promise<string | undefined>;

/** Counts failed sign-ins, the same way whether or not the address has an account. */
export async function signInLimit(app: FastifyInstance): Promise<LimitedAttempt> {
  await app.register(rateLimit, { global: false });
  const counters = FAILURE_LIMITS.map((limit) =>
    app.createRateLimit({ ...limit, timeWindow: WINDOW_MS }),
  );

  const warnOfProxy = once(() =>
    app.log.warn(
      'A sign-in came through a proxy that TRUST_PROXY does not name. Until it does, all planners share one limit on failed sign-ins',
    ),
  );

  async function refuseIfSpent(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    for (const counter of counters) {
      const state = await counter(request, { increment: false });
      if (state.isAllowed || state.remaining > 0) continue;
      reply.header('retry-after', state.ttlInSeconds);
      throw new HttpError(429, 'rateLimited', 'Too many failed sign-ins. Try again later');
    }
  }

  return async (request, reply, attempt) => {
    if (request.headers['x-forwarded-for'] && request.ips?.length === 1) warnOfProxy();
    await refuseIfSpent(request, reply);
    const accountId = await attempt();
    // Again, since guesses sent at once all pass the first check.
    await refuseIfSpent(request, reply);
    if (!accountId) await Promise.all(counters.map((counter) => counter(request)));
    return accountId;
  };
}
