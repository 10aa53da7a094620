import memoize from 'lodash/memoize';

import { rowOfStands } from '@/domain/testing/fixtures';
import { stateOf } from '@/domain/tiles/stored-map';
import { entryLength } from '@/domain/tiles/tile-tar';
import { importTiles, tilesAround } from '@/server/maps/testing/mbtiles-file';
import { startTestServer } from '@/server/testing/test-server';
import { ApiError } from '@/services/api/api-error';
import { connect } from '@/services/database/connect';
import { sqliteFile } from '@/services/testing/sqlite-file';

import { MapDownloader, RESERVED_BYTES } from './map-downloader';
import { folderOf } from './map-library';

const COUNTY = 'county-18';
const edition = memoize((name) => tilesAround({ edition: name, reachM: 3_000, size: 150_000 }));

let server, plan, planner, imported, disk, running;
beforeEach(async () => {
  server = await startTestServer();
  plan = rowOfStands();
  await server.addPlan(plan);
  planner = await server.addPlanner('planner@example.com', [plan.id]);
  imported = importTiles(server, edition('first'));
  disk = { db: await connect(sqliteFile()), folders: new Map(), free: 1e10, full: false };
  running = [];
});
afterEach(async () => {
  running.forEach((downloader) => downloader.stop());
  await server.stop();
});

const tiles = {
  async write(folder, files) {
    if (disk.full) throw new Error('No space left');
    const added = files.map(({ path, bytes }) => [path, bytes]);
    disk.folders.set(folder, new Map([...(disk.folders.get(folder) ?? []), ...added]));
  },
  folders: async () => [...disk.folders.keys()],
  remove: async (folder) => void disk.folders.delete(folder),
  freeBytes: async () => disk.free,
};

/** Opens the app on the test's disk. `beforeRange[n]` runs when range n is asked for. */
function launch({ user = planner, planIds = [plan.id], beforeRange = {} } = {}) {
  running.at(-1)?.stop();
  const app = { offsets: [], planIds, online: true, alter: (response) => response };
  async function request(config) {
    if (config.headers?.Range) {
      app.offsets.push(parseInt(config.headers.Range.slice('bytes='.length)));
      await beforeRange[app.offsets.length]?.(app);
    }
    if (!app.online) throw new ApiError('network');
    const response = await user.api.request(config);
    return config.headers?.Range ? app.alter(response) : response;
  }
  const downloader = new MapDownloader({
    db: disk.db,
    userId: user.userId,
    api: { request },
    tiles,
    planIds: () => app.planIds,
    onStatus: (status) => (app.status = status),
  });
  running.push(downloader);
  return Object.assign(app, {
    downloader,
    stored: (id = planMap()) => app.status.stored[id],
    async start(id = planMap()) {
      await downloader.start(app.status.listed.find((each) => each.id === id));
      await downloader.refresh();
    },
  });
}

async function opened(options) {
  const app = launch(options);
  await app.downloader.refresh();
  return app;
}

const planMap = () => `plan-${plan.id}`;
const filesOf = (mapPackage) => disk.folders.get(folderOf(planner.userId, mapPackage));

function expectWhole(app, source = imported) {
  const { complete, download } = app.stored();
  expect(download).toBeNull();
  const files = [...filesOf(complete)];
  expect(files).toHaveLength(
    Math.floor(complete.sizeBytes / entryLength(source.get(files[0][0]).length)),
  );
  expect(files.every(([path, bytes]) => source.get(path).equals(bytes))).toBe(true);
}

const pause = (app) => app.downloader.pause(planMap());
const cutOff = (app) => (app.online = false);

it("brings a plan's package along, and frees it with the plan while offline", async () => {
  const app = await opened({ planIds: [] });
  expect(app.status.stored).toEqual({});

  app.planIds = [plan.id];
  await app.downloader.refresh();
  expectWhole(app);
  expect(app.offsets.length).toBeGreaterThan(2);

  Object.assign(app, { planIds: [], online: false });
  await app.downloader.refresh();
  expect([app.status.stored, disk.folders.size]).toEqual([{}, 0]);
});

it.each([
  ['cut off', cutOff, 'downloading'],
  ['killed', (app) => app.downloader.stop(), 'downloading'],
  ['paused', pause, 'paused'],
])('goes on from its stored bytes after being %s', async (_how, interrupt, state) => {
  const first = await opened({ beforeRange: { 2: interrupt } });
  const { storedBytes } = first.stored().download;
  expect(stateOf(first.stored())).toBe(state);
  expect(storedBytes).toBeGreaterThan(1_500_000);

  const second = await opened();
  if (state === 'paused') {
    expect(second.offsets).toEqual([]);
    await second.start();
  }
  expect(second.offsets[0]).toBe(storedBytes);
  expectWhole(second);
});

it('shows the last list when started offline', async () => {
  const { listed } = (await opened()).status;
  const offline = launch();
  cutOff(offline);
  await offline.downloader.refresh();
  expect(offline.status).toMatchObject({ listed, problem: 'connection' });
});

it('starts over when the package changes halfway', async () => {
  let next;
  const app = await opened({
    beforeRange: { 2: () => (next = importTiles(server, edition('next'))) },
  });
  expect(app.offsets[2]).toBe(0);
  expectWhole(app, next);
  expect(disk.folders.size).toBe(1);
});

it('keeps the old map until the new one is whole, and asks before updating a county', async () => {
  const before = await opened();
  await before.start(COUNTY);
  const old = before.stored().complete;
  const next = importTiles(server, edition('next'));

  const app = await opened({ beforeRange: { 2: cutOff } });
  expect(app.stored().complete).toEqual(old);
  expect(filesOf(old).size).toBeGreaterThan(0);

  app.online = true;
  await app.downloader.refresh();
  expectWhole(app, next);
  expect(filesOf(old)).toBeUndefined();
  expect(app.stored(COUNTY)).toEqual(before.stored(COUNTY));
});

it("deletes one package, spares another's tiles of the same place, and leaves it deleted", async () => {
  const app = await opened();
  await app.start(COUNTY);
  await app.downloader.remove(COUNTY);
  expectWhole(app);

  await app.downloader.remove(planMap());
  expect(stateOf((await opened()).stored())).toBe('notDownloaded');
  expect(disk.folders.size).toBe(0);
});

it.each([
  ['lowStorage', () => (disk.free = RESERVED_BYTES + 1_000)],
  ['storage', () => (disk.full = true)],
  ['damaged', (app) => (app.alter = (response) => ({ ...response, data: response.data.fill(7) }))],
])('stops with the reason %s, and can be resumed', async (halt, cause) => {
  expect((await opened({ beforeRange: { 2: cause } })).stored().download.halt).toBe(halt);

  Object.assign(disk, { free: 1e10, full: false });
  const app = await opened();
  await app.start();
  expect(app.offsets[0]).toBeGreaterThan(0);
  expectWhole(app);
});

it("stores nothing from a hotel network's sign-in page", async () => {
  const app = launch();
  app.alter = () => ({ status: 200, data: Buffer.from('<html>') });
  await app.downloader.refresh();
  expect([app.status.problem, disk.folders.size]).toEqual(['connection', 0]);
});

it("shares counties between a device's users, but not plans' packages", async () => {
  await (await opened()).start(COUNTY);
  const other = await opened({ user: await server.addPlanner('other@example.com'), planIds: [] });
  expect(Object.keys(other.status.stored)).toEqual([COUNTY]);

  const back = await opened();
  expect(back.offsets).toEqual([]);
  expectWhole(back);
});

it('frees tiles that a kill left without a record', async () => {
  await tiles.write(folderOf(planner.userId, { id: COUNTY, revision: 'lost' }), []);
  await opened({ planIds: [] });
  expect(disk.folders.size).toBe(0);
});
