import type { Tokens } from '@/domain/schema/auth';
import { readFlag, writeFlag } from '@/services/flags';

import { readSecret, removeSecret, writeSecret } from './secret-storage';

const KEY = 'session';
const EXPIRED_KEY = 'expiredEmail';

export interface Session {
  readonly email: string;
  readonly tokens: Tokens;
}

export async function readSession(): Promise<Session | null> {
  // The iOS keychain outlives an uninstall and the flags do not, so no flag means a new install.
  if ((await readFlag('lastUserId')) === null) await clearSession();
  return JSON.parse((await readSecret(KEY)) ?? 'null');
}

export async function writeSession(session: Session): Promise<void> {
  await writeFlag('lastUserId', session.tokens.userId);
  await writeSecret(KEY, JSON.stringify(session));
  await removeSecret(EXPIRED_KEY);
}

export async function clearSession(): Promise<void> {
  await Promise.all([KEY, EXPIRED_KEY].map(removeSecret));
}

/** Remembers whose sign-in the server ended, so that a restart still tells them their work is kept. */
export async function expireSession(email: string): Promise<void> {
  await writeSecret(EXPIRED_KEY, email).finally(() => removeSecret(KEY));
}

export function readExpiredEmail(): Promise<string | null> {
  return readSecret(EXPIRED_KEY);
}
