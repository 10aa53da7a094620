import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { EXPORT_TYPES, exportQuerySchema, nameExportFile } from '@/domain/schema/export';
import { exportApart } from '@/server/export/export-apart';
import { readBundleJson } from '@/server/plans/bundle-json';
import { findPlans } from '@/server/plans/plans';

import type { Routes } from './context';
import { HttpError, notAssigned } from './errors';

const MOST_WAITING = 8;
const params = z.object({ id: z.string().toLowerCase() });

export const exportRoutes: Routes = async (app, { db }) => {
  const oneAtATime = new Mutex();
  let waiting = 0;

  app.get(
    '/plans/:id/export',
    { schema: { params, querystring: exportQuerySchema } },
    async ({ accountId, params, query }, reply) => {
      const plan = (await findPlans(db, { accountId })).find(({ id }) => id === params.id);
      if (!plan) throw notAssigned();
      if (waiting >= MOST_WAITING)
        throw new HttpError(429, 'rateLimited', 'Other exports are under way. Try again soon');
      waiting += 1;
      const file = await oneAtATime
        .runExclusive(async () => {
          const json = await readBundleJson(db, { planId: plan.id, accountId });
          if (!json) throw notAssigned();
          return exportApart(json, query);
        })
        .finally(() => (waiting -= 1));
      const name = encodeURIComponent(nameExportFile(plan.name, query.format));
      return reply
        .type(EXPORT_TYPES[query.format])
        .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
        .send(file);
    },
  );
};
