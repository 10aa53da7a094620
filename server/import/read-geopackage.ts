import { constants, existsSync } from 'node:fs';
import { copyFile, mkdtemp } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { startGdal } from '@/server/gdal/start-gdal';

import { describeLayers, gdalLayer } from './read-with-gdal';
import type { Layer } from './source';

/**
 * Reads a copy. A GIS that has the file open keeps its last edits in a -wal file, which GDAL
 * would fold in and delete, since WebAssembly sees no file locks.
 */
export async function geoPackageLayers(path: string, scratch: string): Promise<Layer[]> {
  const copy = join(await mkdtemp(join(scratch, 'geopackage-')), basename(path));
  for (const suffix of ['', '-wal'].filter((each) => existsSync(path + each))) {
    await copyFile(path + suffix, copy + suffix, constants.COPYFILE_FICLONE);
  }
  const gdal = await startGdal();
  const input = { path: gdal.pathOf(copy), drivers: ['GPKG'] };
  return describeLayers(gdal, input).map((info) => gdalLayer(gdal, input, info, scratch));
}
