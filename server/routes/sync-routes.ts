import { z } from 'zod';

import { LIMITS } from '@/domain/schema/limits';
import { minimalResults } from '@/domain/sync/server/minimal-results';
import { processSync } from '@/domain/sync/server/process-sync';
import { sqlSyncStorage } from '@/server/storage/sql-sync-storage';

import type { Routes } from './context';

// Items are checked one by one later, so that one bad change does not fail the others.
const body = z
  .array(z.unknown(), 'must be an array of changes')
  .max(LIMITS.changesPerRequest, `may hold at most ${LIMITS.changesPerRequest} changes`);

export const syncRoutes: Routes = async (app, { db, clock }) => {
  app.post('/sync', { bodyLimit: LIMITS.requestBytes, schema: { body } }, (request) =>
    db.transaction().execute(async (trx) => {
      const storage = await sqlSyncStorage(trx, request.accountId);
      const results = await processSync(storage, request.body, new Date(clock()).toISOString());
      return request.headers.prefer === 'return=minimal' ? minimalResults(results) : results;
    }),
  );
};
