import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { loadImage } from '@napi-rs/canvas';
import range from 'lodash/range';
import { extract } from 'tar-stream';

import { propose, upsert } from '@/domain/commands/command';
import { lineThrough } from '@/domain/geometry/line';
import { at, rowOfStands, square } from '@/domain/testing/fixtures';
import { countyAt, covers } from '@/domain/tiles/package-coverage';
import { ancestorOf, tilesIn } from '@/domain/tiles/tile-grid';
import { unpackEntries } from '@/domain/tiles/tile-tar';
import { DEMO_ESTATES, inventPlan } from '@/server/demo/invent-plan';
import { boundaryEntries } from '@/server/import/read-boundary';
import { startTestServer } from '@/server/testing/test-server';
import { listPackages } from '@/services/tiles/map-api';
import { testDevice } from '@/services/testing/test-device';

import { layerPath } from './layer-files';
import { fakePng, importTiles, tilesAround } from './testing/mbtiles-file';

let server, plan, planner;
beforeEach(async () => {
  server = await startTestServer();
  plan = rowOfStands();
  await server.addPlan(plan);
  planner = await server.addPlanner('planner@example.com', [plan.id]);
});
afterEach(() => server.stop());

const list = () => listPackages(planner.api);
const planPackage = async () => (await list()).find(({ planId }) => planId === plan.id);
const get = (id, headers = {}, { holder } = planner) =>
  fetch(`${server.url}/maps/${id}/tiles`, {
    headers: { authorization: `Bearer ${holder.tokens.accessToken}`, ...headers },
  });
const bodyOf = async (response) => Buffer.from(await (await response).arrayBuffer());

async function filesOf({ id }) {
  const entries = extract();
  entries.end(await bodyOf(get(id)));
  const files = new Map();
  for await (const entry of entries) files.set(entry.header.name, await buffer(entry));
  return files;
}

it('offers all of Sweden from the first start, at the sizes that it states', async () => {
  const counties = (await list()).filter(({ planId }) => !planId);
  expect(counties).toHaveLength(21);
  for (const county of counties) {
    expect((await bodyOf(get(county.id))).length).toBe(county.sizeBytes);
    expect(county.sizeMb).toBe(Math.ceil(county.sizeBytes / 1e6));
  }

  const places = { Norrbottens: [20.55, 69.05], Gotlands: [19.17, 57.95], Skåne: [13.36, 55.34] };
  for (const [name, place] of Object.entries(places))
    expect(countyAt(counties, place).name).toBe(`${name} län`);
  // Each of these towns lies within a neighbour's package too.
  const nearBorders = {
    Jämtlands: [15.42, 62.75],
    Dalarnas: [15.19, 60.15],
    Stockholms: [17.95, 58.9],
  };
  for (const [name, place] of Object.entries(nearBorders))
    expect(countyAt(counties, place).name).toBe(`${name} län`);
  expect(countyAt(counties, [10.75, 59.91])).toBeUndefined();

  const [tile] = (await filesOf(counties[0])).values();
  expect((await loadImage(tile)).width).toBe(256);
});

it('serves ranges of one revision, uncompressed', async () => {
  const { id, revision, sizeBytes } = await planPackage();
  const whole = await bodyOf(get(id));
  const etag = `"${revision}"`;

  for (const [range, start, end] of [
    ['0-0', 0, 0],
    ['700-30000', 700, 30_000],
    ['511-', 511, sizeBytes - 1],
    ['-100', sizeBytes - 100, sizeBytes - 1],
  ]) {
    const response = await get(id, { range: `bytes=${range}`, 'if-range': etag });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${sizeBytes}`);
    expect(response.headers.get('etag')).toBe(etag);
    expect(response.headers.get('content-encoding')).toBeNull();
    expect((await bodyOf(response)).equals(whole.subarray(start, end + 1))).toBe(true);
  }

  const stale = await get(id, { range: 'bytes=0-9', 'if-range': '"old"' });
  expect([stale.status, (await bodyOf(stale)).length]).toEqual([200, sizeBytes]);
  expect((await get(id, { 'if-match': '"old"' })).status).toBe(412);
  expect((await get(id, { 'if-none-match': etag })).status).toBe(304);
  expect((await get(id, { range: `bytes=${sizeBytes}-` })).status).toBe(416);
});

it("serves a plan's package only to its planners", async () => {
  const { id } = await planPackage();
  const other = await server.addPlanner('other@example.com');

  expect(await listPackages(other.api)).toHaveLength(21);
  expect((await get(id, {}, other)).status).toBe(404);
  expect((await get(id, { authorization: '' })).status).toBe(401);
});

it('takes up an import while it runs: counties to zoom 13, plans to the deepest', async () => {
  const before = await list();
  const imported = importTiles(server, tilesAround({ zooms: [11, 12, 13, 14, 15, 16] }));
  const after = await list();

  const county = after.find(({ name }) => name === 'Örebro län');
  expect(county.layers).toMatchObject([
    { minZoom: 5, maxZoom: 8, attribution: 'Natural Earth' },
    { minZoom: 11, maxZoom: 13, attribution: '© Test survey' },
  ]);
  expect(after.at(-1)).toEqual(before.at(-1));

  const own = await planPackage();
  expect(own.layers).toMatchObject([{ minZoom: 11, maxZoom: 16 }]);
  const files = await filesOf(own);
  expect(files.size).toBeLessThan(imported.size / 5);
  for (const [path, bytes] of files) expect(bytes.equals(imported.get(path))).toBe(true);
});

it('carries every layer that covers the plan, each in its own folder', async () => {
  const standard = importTiles(server, tilesAround());
  const photo = importTiles(server, tilesAround({ edition: 'photo' }), {
    layer: 'Foto',
    isDark: true,
  });
  // Its shallow tiles reach the plan, but its ground lies 4 km away.
  const away = [12, 13, 14, 15].flatMap((z) => tilesIn([...at(-4_000, 0), ...at(-3_900, 0)], z));
  const summaries = [9, 10, 11].map((z) => ancestorOf(away[0], z));
  const elsewhere = [...summaries, ...away].map((tile) => ({ ...tile, bytes: fakePng('away') }));
  importTiles(server, elsewhere, { layer: 'Elsewhere' });

  const own = await planPackage();
  expect(own.layers).toMatchObject([{ maxZoom: 15 }, { name: 'Foto', isDark: true, maxZoom: 15 }]);
  const files = await filesOf(own);
  const paths = [...files.keys()].filter((path) => standard.has(path));
  expect(files.size).toBe(2 * paths.length);
  for (const path of paths) {
    expect(files.get(path)).toEqual(standard.get(path));
    expect(files.get(`${own.layers[1].folder}/${path}`)).toEqual(photo.get(path));
  }
  const unpacked = unpackEntries(await bodyOf(get(own.id)));
  expect(unpacked.files.map(({ path }) => path)).toEqual([...files.keys()]);

  rmSync(layerPath(server.dataDir, 'Foto'));
  expect((await planPackage()).layers).toHaveLength(1);
});

it('keeps a shallower layer where the deepest tiles cover only part', async () => {
  importTiles(server, [...tilesAround(), ...tilesAround({ reachM: 100, zooms: [16] })]);
  expect((await planPackage()).layers).toMatchObject([
    { minZoom: 12, maxZoom: 15 },
    { minZoom: 16, maxZoom: 16 },
  ]);
});

it("follows the plan's stands, and changes only when its tiles do", async () => {
  importTiles(server, tilesAround({ reachM: 9_000 }));
  const first = await planPackage();
  const device = await testDevice({ ...planner, planId: plan.id });
  async function edit(standId, fields) {
    await device.run(() => propose('edit', [upsert('stand', standId, fields)]));
    await device.sync();
    return planPackage();
  }

  importTiles(server, tilesAround({ reachM: 9_000 }));
  expect(await edit(plan.standIds[0], { ageYears: 50 })).toEqual(first);

  const parcel = { planId: plan.id, number: '9', geometry: square(7_000, 0), status: 'unvisited' };
  const grown = await edit(randomUUID(), parcel);
  expect([first, grown].map((each) => covers(each, at(7_000, 0)))).toEqual([false, true]);
  expect(covers(grown, at(3_500, 0))).toBe(false);
  expect(grown.sizeBytes).toBeGreaterThan(first.sizeBytes);
});

it('covers the ground inside a boundary and along a road, in a plan without stands', async () => {
  importTiles(server, tilesAround({ reachM: 9_000 }));
  const id = randomUUID();
  const road = range(0, 7_001, 50).map((step) => at(-step, -step));
  const entries = boundaryEntries(id, [square(0, 0, 7_000).coordinates[0], road].map(lineThrough));
  await server.addPlan({ id, name: 'Only lines', entries });
  const { api } = await server.addPlanner('lines@example.com', [id]);
  const found = (await listPackages(api)).find(({ planId }) => planId === id);
  const places = [at(3_500, 3_500), at(-7_000, -7_000), at(-7_000, 0)];
  expect(places.map((place) => covers(found, place))).toEqual([true, true, false]);
});

it("draws an invented map for the demo's plans and no others", async () => {
  const demo = inventPlan(DEMO_ESTATES[1], new Date());
  const neighbour = inventPlan({ ...DEMO_ESTATES[1], seed: 1, name: 'Neighbour' }, new Date());
  const empty = { name: 'No stands yet' };
  const planIds = [];
  for (const each of [demo, neighbour, empty]) planIds.push(await server.addPlan(each));
  const { api } = await server.addPlanner('demo@example.com', planIds);

  expect((await listPackages(api)).filter(({ planId }) => planId)).toMatchObject([
    {
      planId: demo.id,
      layers: [
        { maxZoom: 16, attribution: expect.stringMatching(/Invented map/) },
        { maxZoom: 16, attribution: expect.stringMatching(/Invented photo/), isDark: true },
      ],
    },
    { planId: neighbour.id, layers: [{ attribution: 'Natural Earth' }] },
  ]);
});
