import { statSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { ListedTile, TileSource } from './tile-source';

/** The list of tiles lies apart from their images, so that listing a county reads little. */
export const IMPORTED_TABLES = `
  create table source (attribution text not null);
  create table image (id integer primary key, bytes blob not null);
  create table tile (
    z integer, x integer, y integer, size integer not null, crc integer not null,
    image_id integer not null, primary key (z, x, y)) without rowid`;

export const importedPath = (dataDir: string): string => join(dataDir, 'maps', 'imported.sqlite');

/** Changes with every import, and is empty before the first. */
export function importStamp(dataDir: string): string {
  const stats = statSync(importedPath(dataDir), { throwIfNoEntry: false });
  return stats ? `${stats.ino}-${stats.mtimeMs}` : '';
}

/**
 * The file closes when nothing refers to the source any more, so a response that began before
 * the next import ends with the tiles that it began with.
 */
export function openImported(dataDir: string): TileSource {
  const file = new DatabaseSync(importedPath(dataDir), { readOnly: true });
  const list = file.prepare(
    'select z, x, y, size, crc from tile where z = ? and x = ? and y between ? and ? order by y',
  );
  const read = file.prepare(
    'select bytes from tile join image on id = image_id where z = ? and x = ? and y = ?',
  );
  const about = file.prepare(`
    select attribution, (select min(z) from tile) as minZoom, (select max(z) from tile) as maxZoom
    from source`);
  return {
    ...(about.get() as Pick<TileSource, 'attribution' | 'minZoom' | 'maxZoom'>),
    list: async ({ z, x, top, bottom }) => list.all(z, x, top, bottom) as unknown as ListedTile[],
    read: async ({ z, x, y }) => read.get(z, x, y)?.bytes as Uint8Array,
  };
}
