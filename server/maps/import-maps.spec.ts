import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { gzipSync } from 'node:zlib';

import { createCanvas } from '@napi-rs/canvas';
import { Command } from 'commander';

import { importMaps } from './import-maps';
import { openLayers } from './imported-source';
import { layerPath } from './layer-files';
import { addMapCommands } from './map-commands';
import { fakePng, tilesAround, writeMbtiles } from './testing/mbtiles-file';
import { pixelsOfTile } from './testing/sheet-file';

let dataDir;
beforeEach(() => (dataDir = mkdtempSync(join(tmpdir(), 'forestry-maps-'))));
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(dataDir, { recursive: true });
});

const importFile = (path, options) => importMaps([path], dataDir, options);
const tiles = tilesAround();
const endingWith = (change) =>
  writeMbtiles(dataDir, [...tiles.slice(1), { ...tiles[0], ...change }]);

it.each(['png', 'jpeg', 'webp'])('keeps %s tiles, and refuses one cut short', async (format) => {
  const bytes = await createCanvas(256, 256).encode(format);
  await importFile(endingWith({ bytes }));
  expect(Buffer.from(await openLayers(dataDir)[0].read(tiles[0]))).toEqual(bytes);

  const cut = endingWith({ bytes: bytes.subarray(0, -20) });
  await expect(importFile(cut)).rejects.toThrow(/tile 12\/\d+\/\d+ is cut short/);
});

it('counts rows from the south: row 717 of zoom 10 is in Västergötland', async () => {
  const tile = { z: 10, x: 552, y: 1023 - 717, bytes: fakePng('Tibro') };
  await importFile(writeMbtiles(dataDir, [tile]));
  const listed = await openLayers(dataDir)[0].list({ z: 10, x: 552, top: 0, bottom: 1023 });
  expect(listed.map(({ y }) => y)).toEqual([306]);
});

it('reports progress, and leaves out what no package can hold', async () => {
  const unusable = [
    { z: 3, x: 4, y: 2, bytes: fakePng('shallow') },
    { z: 12, x: 0, y: 0, bytes: fakePng('abroad') },
  ];
  const onProgress = jest.fn();
  const summary = await importFile(writeMbtiles(dataDir, [...tiles, ...unusable]), {
    onProgress,
  });
  expect(summary).toMatchObject({ kept: tiles.length, skipped: 2 });
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(onProgress).toHaveBeenNthCalledWith(1, 1 / (tiles.length + 2));
});

it("credits the file's source as plain text, unless given other words", async () => {
  const attribution = '<a href="https://example.com">&copy; Skog &amp; Mark</a>';
  const path = writeMbtiles(dataDir, tiles, { attribution });
  await importFile(path);
  expect(openLayers(dataDir)[0].attribution).toBe('© Skog & Mark');
  await importFile(path, { attribution: '© Lantmäteriet' });
  expect(openLayers(dataDir)[0].attribution).toBe('© Lantmäteriet');
});

function spoilt(spoil) {
  const path = writeMbtiles(dataDir, tiles);
  spoil(path);
  return path;
}

it.each([
  ['is missing', () => join(dataDir, 'none.mbtiles'), /does not exist/],
  [
    'is text',
    () => spoilt((path) => writeFileSync(path, 'a map')),
    /not a GeoTIFF, GeoPackage or MBTiles file/,
  ],
  ['is cut off', () => spoilt((path) => truncateSync(path, 100_000)), /is damaged/],
  ['says it is vector', () => writeMbtiles(dataDir, tiles, { format: 'pbf' }), /vector tiles/],
  ['is vector unsaid', () => endingWith({ bytes: gzipSync('layers') }), /vector tiles/],
  ['has an empty tile', () => endingWith({ bytes: null }), /is not an image/],
  ['has a huge tile', () => endingWith({ bytes: fakePng('', 1e6) }), /larger than 1 MB/],
  ['has another grid', () => endingWith({ x: 5_000 }), /outside the Web Mercator grid/],
  ['has no tiles', () => writeMbtiles(dataDir, []), /no tiles over Sweden/],
])('refuses a file that %s, and keeps the last import', async (_fault, makeFile, reason) => {
  await importFile(writeMbtiles(dataDir, tilesAround({ edition: 'old' })));
  const before = readFileSync(layerPath(dataDir));

  await expect(importFile(makeFile())).rejects.toThrow(reason);
  expect(readFileSync(layerPath(dataDir)).equals(before)).toBe(true);
  expect(readdirSync(join(dataDir, 'maps'))).toEqual(['imported.sqlite']);
});

it('lays added tiles over the ground that a layer has, and joins the credits', async () => {
  function half(left, attribution) {
    const canvas = createCanvas(256, 256);
    canvas.getContext('2d').fillRect(left, 0, 128, 256);
    return writeMbtiles(dataDir, [{ ...tiles[0], bytes: canvas.encodeSync('png') }], {
      attribution,
    });
  }
  await importFile(half(0, 'West'));
  await importFile(half(128, 'East'), { add: true });

  const [layer] = openLayers(dataDir);
  const pixels = await pixelsOfTile(await layer.read(tiles[0]));
  expect([pixels[3], pixels.at(-1), layer.attribution]).toEqual([255, 255, 'West · East']);
});

it('opens and extends a file whose source table has only the credit', async () => {
  mkdirSync(join(dataDir, 'maps'));
  const file = new DatabaseSync(join(dataDir, 'maps', 'imported.sqlite'));
  file.exec(`create table source (attribution text not null);
    create table image (id integer primary key, bytes blob not null);
    create table tile (z, x, y, size, crc, image_id, primary key (z, x, y)) without rowid;
    insert into source values ('Old'); insert into image values (1, x'07');
    insert into tile values (10, 552, 306, 1, 0, 1)`);
  file.close();
  expect(openLayers(dataDir)).toMatchObject([{ name: undefined, attribution: 'Old', maxZoom: 10 }]);

  await importFile(writeMbtiles(dataDir, tiles), { add: true });
  const [layer] = openLayers(dataDir);
  expect([...(await layer.read({ z: 10, x: 552, y: 306 })), layer.maxZoom]).toEqual([7, 15]);
});

it('replaces, lists and removes one layer at a time, by its name in any letter case', async () => {
  jest.replaceProperty(process, 'env', { DATA_DIR: dataDir });
  const log = jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(process.stderr, 'write').mockImplementation();
  async function maps(...args) {
    const program = new Command();
    addMapCommands(program);
    log.mockClear();
    await program.parseAsync(['maps', ...args], { from: 'user' });
    return log.mock.calls.flat();
  }
  const [deep, shallow] = [tiles, tilesAround({ zooms: [12] })].map((each) =>
    writeMbtiles(dataDir, each),
  );
  await importFile(deep);
  await importFile(deep, { layer: 'Höjd/skugga' });
  await importFile(deep, { layer: 'Topo' });
  await expect(importFile(deep, { layer: ' ' })).rejects.toThrow(/1 to 30 printable/);

  expect(await maps('import', shallow, '--layer', ' TOPO')).toEqual([
    expect.stringContaining('the layer "TOPO"'),
  ]);
  await maps('remove', 'HÖJD/SKUGGA'.normalize('NFD'));
  await expect(maps('remove', 'Foto')).rejects.toThrow(/There is no layer "Foto"/);
  expect(await maps('list')).toEqual([
    'Standard\tzoom 12-15\t1 MB\t© Test survey',
    'TOPO\tzoom 12-12\t1 MB\t© Test survey',
  ]);
});
