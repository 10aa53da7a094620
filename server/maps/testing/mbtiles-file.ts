import { createHash, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { at } from '@/domain/testing/fixtures';
import { pathOf, tilesIn } from '@/domain/tiles/tile-grid';
import { LayerDraft } from '@/server/maps/layer-draft';

/** Begins and ends as a PNG does, around noise that depends on `seed`. */
export const fakePng = (seed, size = 2_000) =>
  Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    createHash('shake128', { outputLength: size }).update(seed).digest(),
    Buffer.from('IEND'),
  ]);

/** Tiles within `reachM` of the fixtures' origin. */
export function tilesAround({
  edition = 'first',
  reachM = 4_000,
  zooms = [12, 13, 14, 15],
  size,
} = {}) {
  const box = [...at(-reachM, -reachM), ...at(reachM, reachM)];
  return zooms
    .flatMap((z) => tilesIn(box, z))
    .map((tile) => ({ ...tile, bytes: fakePng(edition + pathOf(tile), size) }));
}

export function writeMbtiles(folder, tiles, metadata = { attribution: '© Test survey' }) {
  const path = join(folder, `${randomUUID()}.mbtiles`);
  const file = new DatabaseSync(path);
  file.exec(`begin; create table metadata (name, value);
    create table tiles (zoom_level, tile_column, tile_row, tile_data)`);
  for (const pair of Object.entries(metadata))
    file.prepare('insert into metadata values (?, ?)').run(...pair);
  const insert = file.prepare('insert into tiles values (?, ?, ?, ?)');
  for (const { z, x, y, bytes } of tiles) insert.run(z, x, 2 ** z - 1 - y, bytes);
  file.exec('commit');
  file.close();
  return path;
}

export function importTiles({ dataDir }, tiles, { layer, isDark } = {}) {
  const draft = new LayerDraft(dataDir, layer);
  for (const tile of tiles) draft.write(tile, tile.bytes);
  draft.publish({ attribution: '© Test survey', isDark });
  return new Map(tiles.map((tile) => [pathOf(tile), tile.bytes]));
}
