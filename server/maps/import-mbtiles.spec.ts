import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createCanvas } from '@napi-rs/canvas';

import { importMbtiles } from './import-mbtiles';
import { importedPath, openImported } from './imported-source';
import { fakePng, tilesAround, writeMbtiles } from './testing/mbtiles-file';

let dataDir;
beforeEach(() => (dataDir = mkdtempSync(join(tmpdir(), 'forestry-maps-'))));
afterEach(() => rmSync(dataDir, { recursive: true }));

const tiles = tilesAround();
const endingWith = (change) =>
  writeMbtiles(dataDir, [...tiles.slice(1), { ...tiles[0], ...change }]);

it.each(['png', 'jpeg', 'webp'])('keeps %s tiles, and refuses one cut short', async (format) => {
  const bytes = await createCanvas(256, 256).encode(format);
  importMbtiles(endingWith({ bytes }), dataDir);
  expect(Buffer.from(await openImported(dataDir).read(tiles[0]))).toEqual(bytes);

  const cut = endingWith({ bytes: bytes.subarray(0, -20) });
  expect(() => importMbtiles(cut, dataDir)).toThrow(/tile 12\/\d+\/\d+ is cut short/);
});

it('counts rows from the south: row 717 of zoom 10 is in Västergötland', async () => {
  const tile = { z: 10, x: 552, y: 1023 - 717, bytes: fakePng('Tibro') };
  importMbtiles(writeMbtiles(dataDir, [tile]), dataDir);
  const listed = await openImported(dataDir).list({ z: 10, x: 552, top: 0, bottom: 1023 });
  expect(listed.map(({ y }) => y)).toEqual([306]);
});

it('reports progress, and leaves out what no package can hold', () => {
  const unusable = [
    { z: 3, x: 4, y: 2, bytes: fakePng('shallow') },
    { z: 12, x: 0, y: 0, bytes: fakePng('abroad') },
  ];
  const onProgress = jest.fn();
  const summary = importMbtiles(writeMbtiles(dataDir, [...tiles, ...unusable]), dataDir, {
    onProgress,
  });
  expect(summary).toEqual({ kept: tiles.length, skipped: 2 });
  expect(onProgress).toHaveBeenLastCalledWith(tiles.length + 2, tiles.length + 2);
});

it("credits the file's source as plain text, unless given other words", () => {
  const attribution = '<a href="https://example.com">&copy; Skog &amp; Mark</a>';
  const path = writeMbtiles(dataDir, tiles, { attribution });
  importMbtiles(path, dataDir);
  expect(openImported(dataDir).attribution).toBe('© Skog & Mark');
  importMbtiles(path, dataDir, { attribution: '© Lantmäteriet' });
  expect(openImported(dataDir).attribution).toBe('© Lantmäteriet');
});

function spoilt(spoil) {
  const path = writeMbtiles(dataDir, tiles);
  spoil(path);
  return path;
}

it.each([
  ['is missing', () => join(dataDir, 'none.mbtiles'), /does not exist/],
  ['is text', () => spoilt((path) => writeFileSync(path, 'a map')), /not an MBTiles file/],
  ['is cut off', () => spoilt((path) => truncateSync(path, 100_000)), /is damaged/],
  ['says it is vector', () => writeMbtiles(dataDir, tiles, { format: 'pbf' }), /vector tiles/],
  ['is vector unsaid', () => endingWith({ bytes: gzipSync('layers') }), /vector tiles/],
  ['has an empty tile', () => endingWith({ bytes: null }), /is not an image/],
  ['has a huge tile', () => endingWith({ bytes: fakePng('', 1e6) }), /larger than 1 MB/],
  ['has another grid', () => endingWith({ x: 5_000 }), /outside the Web Mercator grid/],
  ['has no tiles', () => writeMbtiles(dataDir, []), /no tiles over Sweden/],
])('refuses a file that %s, and keeps the last import', (_fault, makeFile, reason) => {
  importMbtiles(writeMbtiles(dataDir, tilesAround({ edition: 'old' })), dataDir);
  const before = readFileSync(importedPath(dataDir));

  expect(() => importMbtiles(makeFile(), dataDir)).toThrow(reason);
  expect(readFileSync(importedPath(dataDir)).equals(before)).toBe(true);
  expect(readdirSync(join(dataDir, 'maps'))).toEqual(['imported.sqlite']);
});
