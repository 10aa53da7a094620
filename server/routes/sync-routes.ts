import { z } from 'zod';

import { LIMITS } from '@/domain/schema/limits';
import { minimalResults } from '@/domain/sync/server/minimal-results';
import { applySync } from '@/server/plans/apply-sync';

import type { Routes } from './context';
import { reachedIn } from './reached-header';

// Items are checked one by one later, so that one bad change does not fail the others.
const body = z
  .array(z.unknown(), 'must be an array of changes')
  .max(LIMITS.changesPerRequest, `may hold at most ${LIMITS.changesPerRequest} changes`);

export const syncRoutes: Routes = async (app, { db, clock }) => {
  app.post('/sync', { bodyLimit: LIMITS.requestBytes, schema: { body } }, (request) =>
    db.transaction().execute(async (trx) => {
      const { accountId, body: changes } = request;
      const results = await applySync(trx, {
        accountId,
        changes,
        clock,
        reached: reachedIn(request),
      });
      return request.headers.prefer === 'return=minimal' ? minimalResults(results) : results;
    }),
  );
};
