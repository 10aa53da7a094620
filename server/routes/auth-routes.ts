import type { FastifyRequest } from 'fastify';

import { credentialsSchema, refreshRequestSchema } from '@/domain/schema/auth';
import { authenticate } from '@/server/accounts/accounts';
import {
  accountOfAccessToken,
  endSignIn,
  refreshSignIn,
  startSignIn,
} from '@/server/accounts/tokens';

import type { Routes, ServerContext } from './context';
import { HttpError } from './errors';
import { signInLimit } from './sign-in-limit';

const BODY_LIMIT = 8 * 1024;

export function requireSignIn({
  db,
  clock,
}: ServerContext): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const accountId = token && (await accountOfAccessToken(db, token, clock()));
    if (!accountId)
      throw new HttpError(401, 'unauthorized', 'The access token is missing or has expired');
    request.accountId = accountId;
  };
}

export const authRoutes: Routes = async (app, { db, clock }) => {
  const limited = await signInLimit(app);

  app.post(
    '/auth/login',
    { bodyLimit: BODY_LIMIT, schema: { body: credentialsSchema } },
    async (request, reply) => {
      const accountId = await limited(request, reply, () => authenticate(db, request.body));
      if (!accountId) throw new HttpError(401, 'unauthorized', 'Wrong e-mail or password');
      return startSignIn(db, accountId, clock());
    },
  );

  const withRefreshToken = { bodyLimit: BODY_LIMIT, schema: { body: refreshRequestSchema } };

  app.post('/auth/refresh', withRefreshToken, async ({ body }) => {
    const tokens = await refreshSignIn(db, body.refreshToken, clock());
    if (!tokens) throw new HttpError(401, 'unauthorized', 'This sign-in has ended');
    return tokens;
  });

  app.post('/auth/logout', withRefreshToken, async ({ body }, reply) => {
    await endSignIn(db, body.refreshToken);
    return reply.code(204).send();
  });
};
