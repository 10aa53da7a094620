import type { Updateable } from 'kysely';
import { z } from 'zod';

import { credentialsSchema, emailSchema, type Credentials } from '@/domain/schema/auth';
import { derivedId } from '@/server/derived-id';
import type { Database, Tables } from '@/server/storage/tables';
import { UserError } from '@/server/user-error';

import { hashPassword, verifyPassword } from './passwords';

const MIN_PASSWORD_LENGTH = 8;

function findAccount(db: Database, email: string) {
  return db
    .selectFrom('account')
    .selectAll()
    .where('email', '=', emailSchema.catch('').parse(email))
    .executeTakeFirst();
}

export async function accountIdOf(db: Database, email: string): Promise<string> {
  const account = await findAccount(db, email);
  if (!account) throw new UserError(`There is no user ${email}`);
  return account.id;
}

function hashOfNewPassword(password: string): Promise<string> {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new UserError(`The password needs at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  if (!credentialsSchema.shape.password.safeParse(password).success) {
    throw new UserError('The password is too long to sign in with');
  }
  return hashPassword(password);
}

export async function addAccount(db: Database, { email, password }: Credentials): Promise<string> {
  const address = emailSchema.pipe(z.email({ pattern: z.regexes.unicodeEmail })).safeParse(email);
  if (!address.success) throw new UserError(`"${email}" is not an e-mail address`);
  const added = await db
    .insertInto('account')
    .values({
      // Devices file their work under this id, so an account that a restore lost gets it again.
      id: derivedId('account', address.data),
      email: address.data,
      password_hash: await hashOfNewPassword(password),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new UserError(`The user ${address.data} exists already`);
  return added.id;
}

async function changeAndSignOut(
  db: Database,
  accountId: string,
  change: Updateable<Tables['account']>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('account').set(change).where('id', '=', accountId).execute();
    await trx.deleteFrom('token').where('account_id', '=', accountId).execute();
  });
}

export async function setPassword(
  db: Database,
  accountId: string,
  password: string,
): Promise<void> {
  await changeAndSignOut(db, accountId, { password_hash: await hashOfNewPassword(password) });
}

export function disableAccount(db: Database, accountId: string): Promise<void> {
  return changeAndSignOut(db, accountId, { disabled: 1 });
}

export async function enableAccount(db: Database, accountId: string): Promise<void> {
  await db.updateTable('account').set({ disabled: 0 }).where('id', '=', accountId).execute();
}

export function listAccounts(db: Database): Promise<{ email: string; disabled: number }[]> {
  return db.selectFrom('account').select(['email', 'disabled']).orderBy('email').execute();
}

/** The id of the account that these credentials open, if any. */
export async function authenticate(
  db: Database,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const checkedHash = (await findAccount(db, email))?.password_hash;
  const matches = await verifyPassword(password, checkedHash);
  // Hashing is slow enough for the operator to change the account meanwhile.
  const account = await findAccount(db, email);
  const opens = matches && account?.password_hash === checkedHash && !account?.disabled;
  return opens ? account?.id : undefined;
}

/** Until the transaction ends, this user's other requests and the operator's changes wait. */
export async function holdAccount(trx: Database, accountId: string): Promise<void> {
  await trx
    .selectFrom('account')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}
