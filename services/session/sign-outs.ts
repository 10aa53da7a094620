import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/services/api/api-client';

import { readSecret, writeSecret } from './secret-storage';

const KEY = 'signOuts';
/** The secure store takes about 2 kB a value. */
const MOST_KEPT = 15;
/** Coverage can return with no word from the system. */
const RETRY_MS = 60_000;

const readTokens = async (): Promise<string[]> => JSON.parse((await readSecret(KEY)) ?? '[]');

/** Sign-outs that the server has yet to hear of. Their tokens are kept only to be ended. */
export class SignOuts {
  private readonly mutex = new Mutex();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly api: Pick<ApiClient, 'logOut'>) {}

  /** Never rejects: a device that cannot store the token must still be able to sign out. */
  async add(refreshToken: string): Promise<void> {
    await this.change((tokens) => [...tokens, refreshToken].slice(-MOST_KEPT)).catch(() => {
      this.api.logOut(refreshToken).catch(() => undefined);
    });
  }

  /** Never rejects, and tries again by itself. */
  async send(): Promise<void> {
    try {
      for (const token of await readTokens()) {
        await this.api.logOut(token);
        await this.change((tokens) => tokens.filter((each) => each !== token));
      }
    } catch {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.send(), RETRY_MS);
    }
  }

  private change(next: (tokens: string[]) => string[]): Promise<void> {
    return this.mutex.runExclusive(async () =>
      writeSecret(KEY, JSON.stringify(next(await readTokens()))),
    );
  }
}
