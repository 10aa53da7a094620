import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Tokens } from '@/domain/schema/auth';
import type { Database, Tables } from '@/server/storage/tables';

import { holdAccount } from './accounts';

export const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

// Tokens are random and stored hashed, so there is no signing secret to guard or to leak.
const newToken = (): string => randomBytes(32).toString('base64url');
const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

type Origin = Pick<Tables['token'], 'account_id' | 'sign_in_id' | 'parent_hash'>;

async function issue(db: Database, origin: Origin, now: number): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  await db
    .insertInto('token')
    .values([
      { ...origin, issued_at: now, kind: 'access', hash: hashOf(accessToken) },
      { ...origin, issued_at: now, kind: 'refresh', hash: hashOf(refreshToken) },
    ])
    .execute();
  return { accessToken, refreshToken, userId: origin.account_id };
}

function findToken(db: Database, kind: Tables['token']['kind'], token: string) {
  return db
    .selectFrom('token')
    .innerJoin('account', 'account.id', 'token.account_id')
    .where((eb) => eb.and({ hash: hashOf(token), kind, disabled: 0 }))
    .select(['hash', 'account_id', 'sign_in_id', 'issued_at'])
    .executeTakeFirst();
}

/** Looks again once the account is held, since whoever held it before may have ended the token. */
async function holdRefreshToken(trx: Database, refreshToken: string) {
  const seen = await findToken(trx, 'refresh', refreshToken);
  if (!seen) return undefined;
  await holdAccount(trx, seen.account_id);
  return findToken(trx, 'refresh', refreshToken);
}

export function startSignIn(db: Database, accountId: string, now: number): Promise<Tokens> {
  return issue(db, { account_id: accountId, sign_in_id: randomUUID(), parent_hash: null }, now);
}

/** A refresh token works until its successor is first used, since the reply may be lost. */
export function refreshSignIn(
  db: Database,
  refreshToken: string,
  now: number,
): Promise<Tokens | undefined> {
  return db.transaction().execute(async (trx) => {
    const used = await holdRefreshToken(trx, refreshToken);
    if (!used) return undefined;
    const { hash, account_id, sign_in_id } = used;
    await trx
      .deleteFrom('token')
      .where('sign_in_id', '=', sign_in_id)
      .where('hash', '!=', hash)
      .where((eb) => eb('parent_hash', 'is', null).or('parent_hash', '!=', hash))
      .execute();
    return issue(trx, { account_id, sign_in_id, parent_hash: hash }, now);
  });
}

export async function endSignIn(db: Database, refreshToken: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const token = await holdRefreshToken(trx, refreshToken);
    if (token) await trx.deleteFrom('token').where('sign_in_id', '=', token.sign_in_id).execute();
  });
}

export async function accountOfAccessToken(
  db: Database,
  accessToken: string,
  now: number,
): Promise<string | undefined> {
  const token = await findToken(db, 'access', accessToken);
  return token && now - token.issued_at < ACCESS_TOKEN_LIFETIME_MS ? token.account_id : undefined;
}
