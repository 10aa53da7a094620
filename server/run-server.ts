import { join } from 'node:path';

import { buildApp } from './app';
import type { Config } from './config';
import type { Database } from './storage/tables';

const WEB_ROOT = join(__dirname, '..', 'dist', 'web');

/** Listens until it is told to stop, and answers with its address. */
export async function runServer(db: Database, { host, port, dataDir }: Config): Promise<string> {
  const app = await buildApp({ db, dataDir, clock: Date.now }, { webRoot: WEB_ROOT });
  app.addHook('onClose', () => db.destroy());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  return app.listen({ host, port });
}
