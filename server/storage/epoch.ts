import { randomUUID } from 'node:crypto';

import type { Database } from './tables';

/** Far more than a server can issue, and the floor stays a safe integer until the year 2255. */
const VERSIONS_PER_MS = 1000;

/**
 * Makes every device take whole bundles again, and moves new versions past all earlier ones.
 * A restored database cannot know what was issued after its copy, so the floor is the clock's.
 */
export async function startEpoch(db: Database): Promise<void> {
  const { highest } = await db
    .selectFrom('plan')
    .select((eb) => eb.fn.max<number | null>('version').as('highest'))
    .executeTakeFirstOrThrow();
  const floor = Math.max(Date.now() * VERSIONS_PER_MS, (highest ?? 0) + 1);
  await db
    .updateTable('server')
    .set({ epoch: randomUUID(), version_floor: floor, is_backup: 0 })
    .execute();
}

/** A copy's tokens include those that were signed out after it was made. */
export async function startOver(trx: Database): Promise<void> {
  await startEpoch(trx);
  await trx.deleteFrom('token').execute();
}

/** On opening rather than on copying, so that one backup restored twice gives two epochs. */
export function startEpochIfRestored(db: Database): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const server = await trx.selectFrom('server').select('is_backup').executeTakeFirstOrThrow();
    if (server.is_backup) await startOver(trx);
  });
}
