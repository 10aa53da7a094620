import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { tilesIn } from '@/domain/tiles/tile-grid';
import { DEMO_PASSWORD } from '@/server/demo/demo-accounts';
import { seedDemo } from '@/server/demo/seed-demo';
import { SWEDEN_BOX } from '@/server/maps/overview-limits';
import { fakePng, importTiles } from '@/server/maps/testing/mbtiles-file';
import { openDatabase } from '@/server/storage/open-database';
import { cheapHashOf, startTestServer } from '@/server/testing/test-server';
import { testStorage } from '@/server/testing/test-storage';

const WEB_ROOT = join(__dirname, '../../dist/web');
/** Takes the place of the drawn maps, and shows nothing, since no browser can decode it. */
const BLANK_TILES = tilesIn(SWEDEN_BOX, 6).map((tile) => ({ ...tile, bytes: fakePng('', 1) }));

async function seededStorage() {
  const storage = await testStorage('');
  const db = await openDatabase(storage);
  await seedDemo(db);
  await db
    .updateTable('account')
    .set({ password_hash: await cheapHashOf(DEMO_PASSWORD) })
    .execute();
  await db.destroy();
  return storage;
}

/**
 * One address for a worker's tests, behind which each gets a new server with a copy of the demo.
 * At an address that it knows, the browser starts the app in under half the time.
 */
export async function openSite() {
  const seeded = await seededStorage();
  let app;
  const front = createServer((request, response) => {
    // Packing the app's 5 MB for each page would only cost time on loopback.
    delete request.headers['accept-encoding'];
    app.routing(request, response);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const { port } = front.address();
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    async serveDemo({ hasBaseMaps }) {
      const storage = await testStorage('');
      cpSync(seeded.dataDir, storage.dataDir, { recursive: true });
      if (!hasBaseMaps) importTiles(storage, BLANK_TILES);
      let running;
      async function start() {
        running = await startTestServer({ webRoot: WEB_ROOT }, { ...storage, remove() {} });
        app = running.app;
        const stop = () => running.stop().then(storage.remove);
        return Object.assign(server, running, { url, stop });
      }
      const server = {
        /** Stops the server for the operator's work, and starts it at the same address. */
        restart: (whileStopped) => running.stop().then(whileStopped).then(start),
      };
      return start();
    },
    /** Nothing answers at the address until `plugIn`, whatever the browser. */
    unplug: () => front.close().closeAllConnections(),
    plugIn: () => once(front.listen(port, '127.0.0.1'), 'listening'),
    async close() {
      front.close().closeAllConnections();
      await seeded.remove();
    },
  };
}
