import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Polygon } from '@/domain/schema/polygon';

import { ogr2ogr } from './programs';
import { withScratchFolder } from './scratch-folder';
import { startGdal } from './start-gdal';

const OPTIONS = ['-f', 'GeoJSON', '-makevalid', '-lco', 'SIGNIFICANT_FIGURES=17'];

/** Each polygon as a valid GeoJSON geometry, which may have several parts and stray lines. */
export async function makeValid(polygons: readonly Polygon[]): Promise<unknown[]> {
  if (polygons.length === 0) return [];
  const gdal = await startGdal();
  return withScratchFolder(async (folder) => {
    const [flawed, valid] = ['flawed.json', 'valid.json'].map((name) => join(folder, name));
    const features = polygons.map((geometry, index) => ({
      type: 'Feature',
      properties: { index },
      geometry,
    }));
    await writeFile(flawed, JSON.stringify({ type: 'FeatureCollection', features }));
    ogr2ogr(gdal, { path: gdal.pathOf(flawed), drivers: ['GeoJSON'] }, gdal.pathOf(valid), OPTIONS);
    const results = polygons.map((): unknown => null);
    for (const { properties, geometry } of JSON.parse(await readFile(valid, 'utf8')).features) {
      results[properties.index] = geometry;
    }
    return results;
  });
}
