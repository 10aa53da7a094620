import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import once from 'lodash/once';

import { buildApp } from './app';
import type { Config } from './config';
import { drawMapsAhead } from './maps/map-catalogue';
import type { Database } from './storage/tables';

const WEB_ROOT = join(__dirname, '..', 'dist', 'web');
/** How long a stop waits for requests under way. A slow download is cut, and its device resumes. */
const GRACE_MS = 5_000;

/** Listens until it is told to stop, and answers with its address. */
export async function runServer(
  db: Database,
  { host, port, dataDir, trustProxy }: Config,
): Promise<string> {
  const app = await buildApp({ db, dataDir, clock: Date.now }, { webRoot: WEB_ROOT, trustProxy });
  app.addHook('onClose', () => db.destroy());
  // Both npm and the terminal may pass a signal on, so a repeat must not end the process.
  const stop = once(() => {
    void setTimeout(GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
    void app.close();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  const address = await app.listen({ host, port });
  drawMapsAhead({ db, dataDir });
  return address;
}
