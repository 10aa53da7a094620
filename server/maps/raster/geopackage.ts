import { existsSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { pathToFileURL } from 'node:url';

import type { Box } from '@/domain/geometry/box';
import { UserError } from '@/server/user-error';

/** One zoom level of a GeoPackage's tiles. */
export interface Level {
  readonly openOptions: string[];
  /** Boxes in the file's own coordinates around the tiles that it holds. */
  readonly patches: Box[];
}

const PATCH_TILES = 8;

type Numbers = Record<string, number>;

/** From coarse to fine. A file may span all of Sweden and hold tiles of one parish. */
export function readLevels(path: string): Level[] {
  // GDAL as WebAssembly sees no file locks, and would delete the other program's -wal file.
  if (existsSync(`${path}-wal`))
    throw new UserError('has a -wal file beside it, so a program has it open. Close that first');
  const file = new DatabaseSync(`${pathToFileURL(path)}?immutable=1`, { readOnly: true });
  try {
    const tables = file
      .prepare("select table_name from gpkg_contents where data_type = 'tiles'")
      .all()
      .map((row) => String(row.table_name));
    if (tables.length === 0)
      throw new UserError('holds no map tiles. Render vector data to a GeoTIFF first');
    if (tables.length > 1)
      throw new UserError(`holds several maps (${tables.join(', ')}). Save one to its own file`);

    const [table] = tables;
    const matrices = file.prepare(`
      select zoom_level, min_x, max_y,
        tile_width * pixel_x_size as width, tile_height * pixel_y_size as height
      from gpkg_tile_matrix join gpkg_tile_matrix_set using (table_name)
      where table_name = ? order by zoom_level`);
    const patches = file.prepare(`
      select min(tile_column) as west, max(tile_row) + 1 as south,
        max(tile_column) + 1 as east, min(tile_row) as north
      from "${table.replaceAll('"', '""')}" where zoom_level = ?
      group by tile_column / ${PATCH_TILES}, tile_row / ${PATCH_TILES}`);
    const levels = (matrices.all(table) as Numbers[]).map(
      ({ zoom_level, min_x, max_y, width, height }) => ({
        openOptions: [
          `TABLE=${table}`,
          `ZOOM_LEVEL=${zoom_level}`,
          'BAND_COUNT=4',
          'IMMUTABLE=YES',
        ],
        patches: (patches.all(zoom_level) as Numbers[]).map(({ west, south, east, north }): Box => [
          min_x + west * width,
          max_y - south * height,
          min_x + east * width,
          max_y - north * height,
        ]),
      }),
    );
    return levels.filter((level) => level.patches.length > 0);
  } finally {
    file.close();
  }
}
