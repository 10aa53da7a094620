import { globSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { crc32 } from 'node:zlib';

import inRange from 'lodash/inRange';

import { boxesMeet } from '@/domain/geometry/box';
import { boxOfTile } from '@/domain/tiles/tile-grid';
import { UserError } from '@/server/user-error';

import { IMPORTED_TABLES, importedPath } from './imported-source';
import { OVERVIEW_MAX_ZOOM, SWEDEN_BOX } from './overview-limits';
import { openMbtiles, type Mbtiles } from './read-mbtiles';

const MIN_ZOOM = OVERVIEW_MAX_ZOOM + 1;
const MAX_ZOOM = 18;

export interface ImportOptions {
  /** Shown on the map in place of the file's own. */
  readonly attribution?: string;
  readonly onProgress?: (done: number, total: number) => void;
}

export interface ImportSummary {
  readonly kept: number;
  /** Outside Sweden, or at a zoom that no package holds. */
  readonly skipped: number;
}

function copyTiles(from: Mbtiles, path: string, options: ImportOptions): number {
  const file = new DatabaseSync(path);
  try {
    // The file is thrown away if anything fails, so it needs no journal.
    file.exec(`pragma journal_mode = off; begin; ${IMPORTED_TABLES}`);
    file.prepare('insert into source values (?)').run(options.attribution ?? from.attribution);
    const addImage = file.prepare('insert into image values (?, ?)');
    const addTile = file.prepare('replace into tile values (?, ?, ?, ?, ?, ?)');
    let [done, kept] = [0, 0];
    for (const { z, x, y, bytes } of from.tiles()) {
      options.onProgress?.(++done, from.count);
      if (!inRange(z, MIN_ZOOM, MAX_ZOOM + 1) || !boxesMeet(SWEDEN_BOX, boxOfTile({ z, x, y })))
        continue;
      addImage.run(++kept, bytes);
      addTile.run(z, x, y, bytes.length, crc32(bytes), kept);
    }
    file.exec('commit');
    return kept;
  } finally {
    file.close();
  }
}

/** Replaces the last import in one step, once every tile has been checked and copied. */
export function importMbtiles(
  path: string,
  dataDir: string,
  options: ImportOptions = {},
): ImportSummary {
  const mbtiles = openMbtiles(path);
  const folder = dirname(importedPath(dataDir));
  const unfinished = join(folder, `${process.pid}.unfinished`);
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // What an interrupted import left behind.
    for (const name of globSync('*.unfinished', { cwd: folder })) rmSync(join(folder, name));
    const kept = copyTiles(mbtiles, unfinished, options);
    if (kept === 0) {
      throw new UserError(
        `${path} has no tiles over Sweden at zoom ${MIN_ZOOM} to ${MAX_ZOOM} of the Web Mercator grid (EPSG:3857)`,
      );
    }
    renameSync(unfinished, importedPath(dataDir));
    return { kept, skipped: mbtiles.count - kept };
  } finally {
    mbtiles.close();
    rmSync(unfinished, { force: true });
  }
}
