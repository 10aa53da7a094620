import { statfs } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';
import { findStorageFault } from '@/server/storage/storage-fault';

import type { ServerContext } from './context';

/** Less than this does not hold a large request. */
const LEAST_FREE_BYTES = 16 * 1024 * 1024;
/** It ends by itself, since a balancer sends no request that could prove the fault gone. */
const FAULT_LASTS_MS = 60_000;

async function isDiskFull(folder: string): Promise<boolean> {
  // With PostgreSQL and no maps, the folder need not exist.
  const disk = await statfs(folder).catch(() => undefined);
  return disk !== undefined && disk.bavail * disk.bsize < LEAST_FREE_BYTES;
}

/** `/health` never asks the database, so that it does not wait for a transaction. */
export function addHealth(app: FastifyInstance, { dataDir, clock }: ServerContext): void {
  let last: { fault: string; until: number } | undefined;
  app.addHook('onError', async (_request, _reply, error) => {
    const fault = findStorageFault(error);
    if (fault) last = { fault, until: clock() + FAULT_LASTS_MS };
  });

  app.get('/health', async (request, reply) => {
    const recent = last && clock() < last.until ? last.fault : undefined;
    const fault = recent ?? ((await isDiskFull(dataDir)) ? FIXED_MESSAGES.diskFull : undefined);
    if (!fault) return { status: 'ok' };
    request.log.error(fault);
    return reply.code(503).send({ error: 'unavailable', message: fault });
  });
}
