import type { Tokens } from '@/domain/schema/auth';
import { readFlag, writeFlag } from '@/services/flags';

import { readSecret, removeSecret, writeSecret } from './secret-storage';

const KEY = 'session';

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
}

export function clearSession(): Promise<void> {
  return removeSecret(KEY);
}
