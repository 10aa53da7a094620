import { z } from 'zod';

import { HISTORY_PAGE } from '@/domain/schema/history';
import { readBundleJson } from '@/server/plans/bundle-json';
import { findPlans, isAssigned } from '@/server/plans/plans';
import { requireReached, standingOf } from '@/server/plans/standing';
import { readHistoryJson } from '@/server/storage/history';

import type { Routes } from './context';
import { notAssigned } from './errors';
import { reachedIn } from './reached-header';

const params = z.object({ id: z.string().toLowerCase() });
const version = z.coerce.number().int().min(0).optional();
const bundleQuery = z.object({ since: version });
const historyQuery = z.object({
  standId: z.guid().toLowerCase().optional(),
  before: version,
  limit: z.coerce.number().int().min(1).max(HISTORY_PAGE.most).optional(),
});

export const planRoutes: Routes = async (app, { db }) => {
  app.get('/plans', ({ accountId }) => findPlans(db, { accountId }));

  app.get(
    '/plans/:id/bundle',
    { schema: { params, querystring: bundleQuery } },
    async (request, reply) => {
      const { accountId, params, query } = request;
      await requireReached(db, accountId, reachedIn(request));
      const json = await readBundleJson(db, { planId: params.id, accountId, since: query.since });
      if (!json) throw notAssigned();
      return reply.type('application/json').send(json);
    },
  );

  app.get(
    '/plans/:id/history',
    { schema: { params, querystring: historyQuery } },
    async ({ accountId, params, query }, reply) => {
      if (!(await isAssigned(db, params.id, accountId))) throw notAssigned();
      return reply.type('application/json').send(await readHistoryJson(db, params.id, query));
    },
  );

  app.get('/plans/:id/standing', { schema: { params } }, async (request) => {
    const reached = { version: 0, ...reachedIn(request), planId: request.params.id };
    return { standing: await standingOf(db, request.accountId, reached) };
  });
};
