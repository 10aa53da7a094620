import { copyFile, mkdtemp, readdir, readFile, stat } from 'node:fs/promises';
import { dirname, extname, join, parse } from 'node:path';

import type { Input } from '@/server/gdal/programs';
import { startGdal } from '@/server/gdal/start-gdal';
import { UserError } from '@/server/user-error';

import { describeLayers, gdalLayer } from './read-with-gdal';
import type { Layer } from './source';

export const SHAPEFILE_PARTS = ['.shp', '.shx', '.dbf', '.prj', '.cpg'];
/** What GIS tools in Sweden write when they name no encoding, or name Latin-1. */
const WINDOWS_ENCODING = 'windows-1252';

/** GDAL wants the parts' names in one case, and writes a missing .shx beside them. */
async function copyParts(path: string, to: string): Promise<string[]> {
  const stemOf = (file: string): string => parse(file).name.toLowerCase();
  const endings: string[] = [];
  for (const file of await readdir(dirname(path))) {
    const ending = extname(file).toLowerCase();
    if (stemOf(file) !== stemOf(path) || !SHAPEFILE_PARTS.includes(ending)) continue;
    await copyFile(join(dirname(path), file), to + ending);
    endings.push(ending);
  }
  return endings;
}

/** GDAL reads as far as the shorter part goes, and says nothing. */
async function refuseUnevenParts(stem: string, name: string): Promise<void> {
  const [index, table] = await Promise.all([stat(`${stem}.shx`), readFile(`${stem}.dbf`)]);
  const shapes = (index.size - 100) / 8;
  const rows = table.length < 8 ? 0 : table.readUInt32LE(4);
  if (shapes !== rows) throw new UserError(`${name} is damaged: ${shapes} shapes, ${rows} rows`);
}

export async function shapefileLayer(
  path: string,
  scratch: string,
  encoding?: string,
): Promise<Layer> {
  const { name, base } = parse(path);
  const copy = join(await mkdtemp(join(scratch, 'shapefile-')), name);
  const endings = await copyParts(path, copy);
  if (!endings.includes('.dbf')) throw new UserError(`There is no .dbf file beside ${base}`);

  const gdal = await startGdal();
  const input: Input = { path: gdal.pathOf(`${copy}.shp`), drivers: ['ESRI Shapefile'] };
  gdal.call('CPLSetConfigOption', 'SHAPE_RESTORE_SHX', endings.includes('.shx') ? 'NO' : 'YES');
  const declared = describeLayers(gdal, input)[0].metadata.SHAPEFILE?.SOURCE_ENCODING;
  await refuseUnevenParts(copy, base);
  const chosen = encoding ?? (declared && declared !== 'ISO-8859-1' ? declared : WINDOWS_ENCODING);
  const decoded = { ...input, openOptions: [`ENCODING=${chosen}`] };
  return gdalLayer(gdal, decoded, describeLayers(gdal, decoded)[0], scratch);
}
