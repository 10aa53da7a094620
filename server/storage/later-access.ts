import type { Selectable } from 'kysely';
import { DatabaseSync } from 'node:sqlite';

import type { Database, Tables } from './tables';

/** Who may sign in and see what, by the database that a restore replaces. */
export interface LaterAccess {
  readonly accounts: readonly Selectable<Tables['account']>[];
  readonly assignments: readonly { email: string; plan_id: string; active: 0 | 1 }[];
  readonly plans: readonly { id: string; name: string }[];
}

/** Undefined if the database is missing, or too damaged for its accounts to be read. */
export function readLaterAccess(path: string): LaterAccess | undefined {
  let database: DatabaseSync | undefined;
  const all = <Row>(query: string): Row[] => database?.prepare(query).all() as Row[];
  try {
    database = new DatabaseSync(path, { readOnly: true });
    return {
      accounts: all('select id, email, password_hash, disabled from account'),
      assignments: all(
        'select email, plan_id, active from assignment join account on id = account_id',
      ),
      plans: all('select id, name from plan where unfinished_since is null'),
    };
  } catch {
    return undefined;
  } finally {
    database?.close();
  }
}

/** Writes it over a restored backup, and answers with what the operator needs to know. */
export async function keepLaterAccess(trx: Database, later: LaterAccess): Promise<string[]> {
  const remarks: string[] = [];
  for (const account of later.accounts) {
    const { password_hash, disabled } = account;
    await trx
      .insertInto('account')
      .values({ ...account })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ password_hash, disabled }))
      .execute();
  }

  const plans = await trx.selectFrom('plan').select(['id', 'name']).execute();
  for (const { email, plan_id, active } of later.assignments) {
    const plan = plans.find(({ id }) => id === plan_id);
    if (!plan) continue;
    const { account_id, active: wasActive } = await trx
      .selectFrom('account')
      .leftJoin('assignment', (join) =>
        join.onRef('account_id', '=', 'account.id').on('plan_id', '=', plan_id),
      )
      .select(['account.id as account_id', 'active'])
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    await trx.replaceInto('assignment').values({ account_id, plan_id, active }).execute();
    if (!active && wasActive !== 0) {
      remarks.push(
        `"${plan.name}" was taken from ${email} after the backup. ` +
          'Their later work in it comes back only if it is assigned to them again',
      );
    }
  }

  for (const { id, name } of later.plans) {
    if (!plans.some((plan) => plan.id === id))
      remarks.push(`"${name}" is not in the backup. Devices keep it; see "apply-work --help"`);
  }
  return remarks;
}
