import { z } from 'zod';

import { readBundleJson } from '@/server/plans/bundle-json';
import { findPlans } from '@/server/plans/plans';

import type { Routes } from './context';
import { HttpError } from './errors';

export const planRoutes: Routes = async (app, { db }) => {
  app.get('/plans', ({ accountId }) => findPlans(db, { accountId }));

  const schema = {
    params: z.object({ id: z.string().toLowerCase() }),
    querystring: z.object({ since: z.coerce.number().int().min(0).optional() }),
  };
  app.get('/plans/:id/bundle', { schema }, async ({ accountId, params, query }, reply) => {
    const json = await readBundleJson(db, { planId: params.id, accountId, since: query.since });
    if (!json) throw new HttpError(404, 'notFound', 'No such plan is assigned to you');
    return reply.type('application/json').send(json);
  });
};
