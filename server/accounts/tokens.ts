import { createHash, randomBytes } from 'node:crypto';

import compact from 'lodash/compact';
import map from 'lodash/map';

import type { Tokens } from '@/domain/schema/auth';
import { inChunks } from '@/server/storage/in-chunks';
import type { Database, Tables } from '@/server/storage/tables';

import { holdAccount } from './accounts';

export const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

// Tokens are random and stored hashed, so there is no signing secret to guard or to leak.
const newToken = (): string => randomBytes(32).toString('base64url');
const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** Replies that were lost or are late may each hold a successor that the device ends up with. */
const SUCCESSORS_KEPT = 4;

/**
 * Every refresh token of a sign-in begins with the same secret. That tells a replaced token from a
 * guess without a row for each. A token of the first release is that secret alone.
 */
const secretOf = (refreshToken: string): string => refreshToken.split('.')[0];

type Origin = Pick<Tables['token'], 'account_id' | 'parent_hash' | 'issued_at'>;

async function issue(db: Database, secret: string, origin: Origin): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), `${secret}.${newToken()}`];
  const common = { ...origin, sign_in_id: hashOf(secret) };
  await db
    .insertInto('token')
    .values([
      { ...common, kind: 'access', hash: hashOf(accessToken) },
      { ...common, kind: 'refresh', hash: hashOf(refreshToken) },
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

/** The rows of the token's sign-in, newest first, whether or not the token is still among them. */
async function findSignIn(db: Database, refreshToken: string) {
  const ofFirstRelease = (await findToken(db, 'refresh', refreshToken))?.sign_in_id;
  return db
    .selectFrom('token')
    .selectAll()
    .where('sign_in_id', 'in', compact([hashOf(secretOf(refreshToken)), ofFirstRelease]))
    .orderBy('issued_at', 'desc')
    .execute();
}

/** Looks again once the account is held, since whoever held it before may have changed the rows. */
async function holdSignIn(trx: Database, refreshToken: string) {
  const [seen] = await findSignIn(trx, refreshToken);
  if (!seen) return [];
  await holdAccount(trx, seen.account_id);
  return findSignIn(trx, refreshToken);
}

async function deleteTokens(trx: Database, rows: readonly Tables['token'][]): Promise<void> {
  await inChunks(map(rows, 'hash'), (hashes) =>
    trx.deleteFrom('token').where('hash', 'in', hashes).execute(),
  );
}

export function startSignIn(db: Database, accountId: string, now: number): Promise<Tokens> {
  return issue(db, newToken(), { account_id: accountId, parent_hash: null, issued_at: now });
}

/**
 * A refresh token works until its successor is first used, since the reply may be lost. After
 * that, only a copy can present it. Which holder is the planner is unknown, so both are signed out.
 */
export function refreshSignIn(
  db: Database,
  refreshToken: string,
  now: number,
): Promise<Tokens | undefined> {
  return db.transaction().execute(async (trx) => {
    const rows = await holdSignIn(trx, refreshToken);
    const used = await findToken(trx, 'refresh', refreshToken);
    if (!used) return deleteTokens(trx, rows).then(() => undefined);

    const { hash, account_id } = used;
    const secret = secretOf(refreshToken);
    const kept = rows.filter((row) => row.parent_hash === hash).slice(0, 2 * (SUCCESSORS_KEPT - 1));
    await deleteTokens(
      trx,
      rows.filter((row) => row.hash !== hash && !kept.includes(row)),
    );
    await trx
      .updateTable('token')
      .set({ sign_in_id: hashOf(secret) })
      .where('hash', '=', hash)
      .execute();
    return issue(trx, secret, { account_id, parent_hash: hash, issued_at: now });
  });
}

export function endSignIn(db: Database, refreshToken: string): Promise<void> {
  return db
    .transaction()
    .execute(async (trx) => deleteTokens(trx, await holdSignIn(trx, refreshToken)));
}

export async function accountOfAccessToken(
  db: Database,
  accessToken: string,
  now: number,
): Promise<string | undefined> {
  const token = await findToken(db, 'access', accessToken);
  return token && now - token.issued_at < ACCESS_TOKEN_LIFETIME_MS ? token.account_id : undefined;
}
