import type { Reached, Standing } from '@/domain/schema/standing';
import { HttpError } from '@/server/routes/errors';
import { holdsPoint } from '@/server/storage/history';
import type { Database } from '@/server/storage/tables';

/** A plan that was never the user's is `lost`, whether or not it exists. */
export async function standingOf(
  db: Database,
  accountId: string,
  reached: Reached,
): Promise<Standing> {
  const plan = await db
    .selectFrom('plan')
    .innerJoin('assignment', 'assignment.plan_id', 'plan.id')
    .select(['plan.id', 'plan.version', 'assignment.active'])
    .where('plan.id', '=', reached.planId)
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  if (!plan) return 'lost';
  if (await holdsPoint(db, plan, reached)) return plan.active ? 'held' : 'unassigned';
  return plan.active ? 'restored' : 'lost';
}

/** Stops a device that builds on what a restore has lost, since versions may have recurred. */
export async function requireReached(
  db: Database,
  accountId: string,
  reached: Reached | undefined,
): Promise<void> {
  const standing = reached && (await standingOf(db, accountId, reached));
  if (standing === 'restored' || standing === 'lost') {
    throw new HttpError(409, 'restored', 'The server does not have the point that you reached');
  }
}
