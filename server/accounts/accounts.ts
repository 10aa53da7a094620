import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { emailSchema, type Credentials } from '@/domain/schema/auth';
import type { Database } from '@/server/storage/tables';
import { UserError } from '@/server/user-error';

import { hashPassword, verifyPassword } from './passwords';

const MIN_PASSWORD_LENGTH = 8;

function findAccount(db: Database, email: string) {
  return db
    .selectFrom('account')
    .selectAll()
    .where('email', '=', emailSchema.parse(email))
    .executeTakeFirst();
}

export async function accountIdOf(db: Database, email: string): Promise<string> {
  const account = await findAccount(db, email);
  if (!account) throw new UserError(`There is no user ${email}`);
  return account.id;
}

export async function addAccount(db: Database, { email, password }: Credentials): Promise<string> {
  const address = emailSchema.pipe(z.email({ pattern: z.regexes.unicodeEmail })).safeParse(email);
  if (!address.success) throw new UserError(`"${email}" is not an e-mail address`);
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new UserError(`The password needs at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  if (await findAccount(db, email)) throw new UserError(`The user ${address.data} exists already`);
  const account = {
    id: randomUUID(),
    email: address.data,
    password_hash: await hashPassword(password),
  };
  await db.insertInto('account').values(account).execute();
  return account.id;
}

/** The id of the account that these credentials open, if any. */
export async function authenticate(
  db: Database,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const account = await findAccount(db, email);
  const matches = await verifyPassword(password, account?.password_hash);
  return matches && !account?.disabled ? account?.id : undefined;
}
