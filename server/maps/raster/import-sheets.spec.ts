import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createCanvas } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';

import { at } from '@/domain/testing/fixtures';
import { tilesIn, toGrid } from '@/domain/tiles/tile-grid';
import { importMaps } from '@/server/maps/import-maps';
import { openLayers } from '@/server/maps/imported-source';
import { layerPath } from '@/server/maps/layer-files';
import { colourAt, FOREST, pixelsOfTile, writeSheet } from '@/server/maps/testing/sheet-file';

let dataDir;
beforeEach(() => (dataDir = mkdtempSync(join(tmpdir(), 'forestry-sheets-'))));
afterEach(() => rmSync(dataDir, { recursive: true }));

const BLACK = [0, 0, 0];
const PAPER = [240, 240, 225];
const CLEAR = [0, 0, 0, 0];
const opaque = (colour) => [...colour.map((value) => expect.closeTo(value, -1)), 255];
const sheet = (description) => writeSheet(dataDir, description);

async function layerOf(files, options) {
  await importMaps(await Promise.all(files), dataDir, options);
  return openLayers(dataDir)[0];
}

/** The green of every pixel that is at least so opaque. */
async function greensOf(layer, z, alpha) {
  const tiles = tilesIn([...at(-400, -400), ...at(400, 400)], z);
  const images = await Promise.all(tiles.map(layer.read));
  const pixels = await Promise.all(images.filter(Boolean).map(pixelsOfTile));
  return Buffer.concat(
    pixels.map((each) =>
      Buffer.from(each).filter((_, index) => index % 4 === 1 && each[index + 2] >= alpha),
    ),
  );
}

it('puts a mark within a quarter pixel of its place, also where the grid is turned 8°', async () => {
  const isMark = (east, north) => Math.hypot(east, north) < 3;
  const paint = (east, north) => (isMark(east, north) ? [255, 255, 255] : FOREST);
  const layer = await layerOf([sheet({ origin: [880_100, 7_339_900], paint })]);
  expect(layer).toMatchObject({ minZoom: 9, maxZoom: 17, isDark: true });

  // By PROJ.
  const [east, south] = toGrid([23.378715293, 65.951102446], 17);
  const tile = { z: 17, x: Math.floor(east), y: Math.floor(south) };
  const mark = chunk(await pixelsOfTile(await layer.read(tile)), 4).flatMap(([red], index) =>
    red > 150 ? { x: (index % 256) + 0.5, y: Math.floor(index / 256) + 0.5 } : [],
  );
  expect(Math.abs(meanBy(mark, 'x') - (east % 1) * 256)).toBeLessThan(0.25);
  expect(Math.abs(meanBy(mark, 'y') - (south % 1) * 256)).toBeLessThan(0.25);
});

const westHalf = (colour, other) => (east) => (east < 0 ? colour : other);

it.each([
  ['black that it does not declare', { paint: westHalf(FOREST, BLACK) }],
  ['declared black', { paint: westHalf(FOREST, BLACK), options: ['-a_nodata', 0] }],
  ['declared white', { paint: westHalf(FOREST, [255, 255, 255]), options: ['-a_nodata', 255] }],
  ['black in four bands', { paint: westHalf([...FOREST, 120], CLEAR) }],
  [
    'an alpha band',
    { paint: westHalf([...FOREST, 255], CLEAR), options: ['-colorinterp_4', 'alpha'] },
  ],
  [
    'a mask',
    {
      paint: westHalf([...FOREST, 255], [9, 9, 9, 0]),
      options: '-b 1 -b 2 -b 3 -mask 4'.split(' '),
    },
  ],
  [
    'a palette',
    {
      paint: westHalf([1], [0]),
      header: `classes = 2\nclass lookup = {0, 0, 0, ${FOREST}}`,
      options: ['-a_nodata', 0],
    },
  ],
  ['a GeoPackage', { paint: westHalf([...FOREST, 255], CLEAR), ending: 'gpkg' }],
])('leaves no dark edge where no data is told by %s', async (_kind, description) => {
  const layer = await layerOf([sheet(description)]);
  expect(await colourAt(layer, at(-50, 0), 17)).toEqual(opaque(FOREST));
  expect(await colourAt(layer, at(50, 0), 17)).toEqual(CLEAR);
  for (const z of [17, 14]) {
    const seen = await greensOf(layer, z, 100);
    expect(seen.find((green) => Math.abs(green - FOREST[1]) > 8)).toBeUndefined();
  }
});

it.each([
  [
    'infrared that is marked as alpha',
    { paint: () => [...FOREST, 90], options: ['-colorinterp_4', 'alpha'] },
    FOREST,
  ],
  ['grey', { paint: () => [90] }, [90, 90, 90]],
  ['a shadow without red', { paint: () => [0, 30, 20], options: ['-a_nodata', 0] }, [0, 30, 20]],
  [
    'black print',
    { paint: (east, north) => (Math.hypot(east, north) < 20 ? BLACK : PAPER) },
    BLACK,
  ],
])('keeps %s opaque', async (_kind, description, colour) => {
  expect(await colourAt(await layerOf([sheet(description)]), at(0, 0), 17)).toEqual(opaque(colour));
});

it('joins sheets without a seam at any zoom, at once or by adding', async () => {
  const quarters = await Promise.all(
    [
      [-200, 200],
      [0, 200],
      [-200, 0],
      [0, 0],
    ].map(([east, north]) => sheet({ east, north })),
  );
  const whole = await layerOf([sheet({ east: -200, north: 200, sizeM: 400 })]);
  const atOnce = await layerOf(quarters);
  await layerOf(quarters.slice(0, 1));
  const added = await layerOf(quarters.slice(1), { add: true });

  for (const z of [17, 15, 12]) {
    const opaqueCount = async (layer) => (await greensOf(layer, z, 255)).length;
    const expected = await opaqueCount(whole);
    expect(expected).toBeGreaterThan(0);
    expect([await opaqueCount(atOnce), await opaqueCount(added)]).toEqual([expected, expected]);
  }
});

it("takes each zoom from a GeoPackage's own level, where it has one", async () => {
  const path = await sheet({
    ending: 'gpkg',
    east: -512,
    north: 512,
    sizeM: 1_024,
    pixelM: 2,
    paint: () => PAPER,
  });
  const canvas = createCanvas(256, 256);
  Object.assign(canvas.getContext('2d'), { fillStyle: '#C8DCFA' }).fillRect(0, 0, 256, 256);
  const file = new DatabaseSync(path);
  const { table_name: table } = file.prepare('select table_name from gpkg_contents').get();
  file.prepare(`insert into "${table}" values (null, 0, 0, 0, ?)`).run(await canvas.encode('png'));
  file.close();

  const layer = await layerOf([path]);
  expect(layer).toMatchObject({ minZoom: 9, maxZoom: 15, isDark: undefined });
  expect(await colourAt(layer, at(0, 0), 15)).toEqual(opaque(PAPER));
  for (const z of [14, 12])
    expect(await colourAt(layer, at(0, 0), z)).toEqual(opaque([200, 220, 250]));
});

it('leaves alone a GeoPackage that a GIS has open', async () => {
  const path = await sheet({ ending: 'gpkg' });
  const gis = new DatabaseSync(path);
  gis.exec('pragma journal_mode = wal; select * from gpkg_contents');
  await expect(layerOf([path])).rejects.toThrow(/a program has it open/);
  expect(statSync(`${path}-wal`).isFile()).toBe(true);
  gis.close();
  for (const add of [false, true]) expect((await layerOf([path], { add })).maxZoom).toBe(17);
});

async function cutShort() {
  const path = await sheet();
  truncateSync(path, statSync(path).size >> 1);
  return path;
}

// Native GDAL made these: forest in the north-west, paper in the north-east, no data in the south.
it.each(['jpeg', 'zstd', 'webp'])('reads a sheet that is packed as %s', async (codec) => {
  const layer = await layerOf([join(__dirname, `../testing/packed/${codec}.tif`)]);
  const places = [at(-6, 30), at(6, 30), at(-30, -6)];
  expect(await Promise.all(places.map((place) => colourAt(layer, place, 16)))).toEqual([
    opaque(FOREST),
    opaque(PAPER),
    CLEAR,
  ]);
});

/** Changes the value of the Compression tag from none to LZMA. */
async function packedAsLzma() {
  const path = await sheet();
  const bytes = readFileSync(path);
  bytes.writeUInt16LE(34_925, bytes.indexOf('03010300010000000100', 'hex') + 8);
  writeFileSync(path, bytes);
  return path;
}

it.each([
  ['is packed as LZMA', packedAsLzma, /packed with LZMA.*COMPRESS=LZW/],
  ['is cut short', cutShort, /\.tif could not be imported/],
  ['has no place', () => sheet({ isPlaced: false }), /\.tif does not say where it lies/],
  [
    'has no system',
    () => sheet({ isPlaced: false, options: ['-a_ullr', 0, 9, 9, 0] }),
    /does not name its coordinate system/,
  ],
  [
    'holds heights',
    () => sheet({ paint: () => [1], options: ['-ot', 'Float32'] }),
    /Float32 values/,
  ],
])('names the sheet that %s, and stores none of the others', async (_fault, makeFile, reason) => {
  await layerOf([sheet()]);
  const before = readFileSync(layerPath(dataDir));
  await expect(layerOf([sheet({ east: 100 }), makeFile()], { add: true })).rejects.toThrow(reason);
  expect(readFileSync(layerPath(dataDir)).equals(before)).toBe(true);
  expect(readdirSync(join(dataDir, 'maps'))).toEqual(['imported.sqlite']);
});

it('names a sheet abroad, and refuses when there is no other', async () => {
  const [home, abroad] = [await sheet(), await sheet({ origin: [500_000, 5_000_000] })];
  expect((await importMaps([home, abroad], dataDir)).unused).toEqual([abroad]);
  await expect(importMaps([abroad], dataDir)).rejects.toThrow(/has no tiles over Sweden/);
});
