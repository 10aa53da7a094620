import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CATALOGUE, type Language } from '@/constants/translations/catalogue';
import type { LoadedPlan } from '@/server/export/load-plan';
import { ogr2ogr } from '@/server/gdal/programs';
import { withScratchFolder } from '@/server/gdal/scratch-folder';
import { startGdal } from '@/server/gdal/start-gdal';

import { listTables } from './tables';

/** In SWEREF 99 TM. Rows name their parents by `id`, and `language` is that of the styles. */
export async function exportGeoPackage(
  loaded: LoadedPlan,
  target: string,
  language: Language,
): Promise<void> {
  const gdal = await startGdal();
  const tables = listTables(loaded, CATALOGUE[language]);
  await withScratchFolder(async (scratch) => {
    for (const { name, shape, sample, rows } of tables) {
      const path = join(scratch, `${name}.geojson`);
      const features = [{ properties: sample }, ...rows].map((row) => ({
        type: 'Feature',
        geometry: null,
        ...row,
      }));
      await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features }));
      const input = {
        path: gdal.pathOf(path),
        drivers: ['GeoJSON'],
        openOptions: ['DATE_AS_STRING=YES'],
      };
      ogr2ogr(gdal, input, gdal.pathOf(target), [
        ...(name === tables[0].name ? ['-f', 'GPKG'] : ['-update']),
        // The first feature is only the sample.
        ...['-nln', name, '-nlt', shape ?? 'NONE', '-where', 'FID > 0', '-unsetFid'],
        ...(shape ? ['-t_srs', 'EPSG:3006'] : []),
      ]);
    }
  });
}
