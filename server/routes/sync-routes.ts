import { z } from 'zod';

import { LIMITS } from '@/domain/schema/limits';
import { syncInTurns } from '@/server/plans/sync-in-turns';

import type { Routes } from './context';
import { findExcess } from './count-json';
import { HttpError } from './errors';
import { reachedIn } from './reached-header';

// Items are checked one by one later, so that one bad change does not fail the others.
const body = z
  .array(z.unknown(), 'must be an array of changes')
  .max(LIMITS.changesPerRequest, `may hold at most ${LIMITS.changesPerRequest} changes`);

export const syncRoutes: Routes = async (app, { db, clock }) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const excess = findExcess(json);
      if (excess) done(new HttpError(413, 'tooLarge', excess));
      else void parseJson(request, json, done);
    },
  );

  app.post('/sync', { bodyLimit: LIMITS.requestBytes, schema: { body } }, (request) =>
    syncInTurns(db, {
      accountId: request.accountId,
      changes: request.body,
      clock,
      reached: reachedIn(request),
      isMinimal: request.headers.prefer === 'return=minimal',
      isAbandoned: () => request.socket.destroyed,
    }),
  );
};
