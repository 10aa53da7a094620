import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { UserError } from '@/server/user-error';

import { readGeoJson } from './read-geojson';
import { readShapefile } from './read-shapefile';
import type { Source } from './source';

export async function readSource(path: string, encoding?: string): Promise<Source> {
  if ((await stat(path)).isDirectory()) throw new UserError(`${path} is a folder, not a file`);
  const ending = extname(path).toLowerCase();
  if (ending === '.zip') return readShapefile(await readFile(path), encoding);
  if (ending === '.geojson' || ending === '.json')
    return readGeoJson(await readFile(path), encoding);
  throw new UserError(
    'The file must be GeoJSON (.geojson or .json), or a .zip with the .shp, .dbf and .prj of a Shapefile',
  );
}
