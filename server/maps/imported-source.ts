import { DatabaseSync } from 'node:sqlite';

import sortBy from 'lodash/sortBy';

import { layerPaths } from './layer-files';
import type { LayerFacts, ListedTile, TileSource } from './tile-source';

/** The list of tiles lies apart from their images, so that listing a county reads little. */
export const LAYER_TABLES = `
  create table image (id integer primary key, bytes blob not null);
  create table tile (
    z integer, x integer, y integer, size integer not null, crc integer not null,
    image_id integer not null, primary key (z, x, y)) without rowid`;

export const READ_TILE =
  'select bytes from tile join image on id = image_id where z = ? and x = ? and y = ?';

export function writeFacts(file: DatabaseSync, { attribution, name, isDark }: LayerFacts): void {
  file.exec(`drop table if exists source;
    create table source (attribution text not null, name text, is_dark integer not null)`);
  file.prepare('insert into source values (?, ?, ?)').run(attribution, name ?? null, +!!isDark);
}

/** Only `attribution` is sure to be among the columns. */
export function readFacts(file: DatabaseSync): LayerFacts {
  const row = file.prepare('select * from source').get();
  return {
    attribution: String(row?.attribution),
    name: row?.name ? String(row.name) : undefined,
    isDark: row?.is_dark ? true : undefined,
  };
}

/**
 * The file closes when nothing refers to the source any more, so a response that began before
 * the next import ends with the tiles that it began with.
 */
function openLayer(path: string): TileSource {
  const file = new DatabaseSync(path, { readOnly: true });
  const list = file.prepare(
    'select z, x, y, size, crc from tile where z = ? and x = ? and y between ? and ? order by y',
  );
  const read = file.prepare(READ_TILE);
  const zooms = file.prepare(
    'select (select min(z) from tile) as minZoom, (select max(z) from tile) as maxZoom',
  );
  return {
    ...readFacts(file),
    ...(zooms.get() as Pick<TileSource, 'minZoom' | 'maxZoom'>),
    list: async ({ z, x, top, bottom }) => list.all(z, x, top, bottom) as unknown as ListedTile[],
    read: async ({ z, x, y }) => read.get(z, x, y)?.bytes as Uint8Array,
  };
}

/** The standard layer, then the others by name. */
export function openLayers(dataDir: string): TileSource[] {
  return sortBy(layerPaths(dataDir).map(openLayer), ({ name = '' }) => name.toLowerCase());
}
