import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { square } from '@/domain/testing/fixtures';
import { ogr2ogr } from '@/server/gdal/programs';
import { startGdal } from '@/server/gdal/start-gdal';
import { importPlan, standsAmong } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';

const root = mkdtempSync(join(tmpdir(), 'stand-files-'));
afterAll(() => rmSync(root, { recursive: true }));

/** A path in a folder of its own. */
export function newPath(name) {
  const folder = join(root, randomUUID());
  mkdirSync(folder);
  return join(folder, name);
}

export function written(name, content) {
  const path = newPath(name);
  writeFileSync(path, content);
  return path;
}

export const feature = (properties, geometry = square(0, 0)) => ({
  type: 'Feature',
  properties,
  geometry,
});

export const geoJsonFile = (features, extra) =>
  written('stands.geojson', JSON.stringify({ type: 'FeatureCollection', features, ...extra }));

/** Saves a GeoJSON file anew, as a GIS would. The options are those of ogr2ogr. */
export async function savedAs(source, target, ...options) {
  const gdal = await startGdal();
  // The program sets this open option by itself.
  const input = {
    path: gdal.pathOf(source),
    drivers: ['GeoJSON', 'GPKG'],
    openOptions: ['NATIVE_DATA=YES'],
  };
  ogr2ogr(gdal, input, gdal.pathOf(target), options);
  return target;
}

/** The files beside this one, by name. */
export const filesBeside = (path) =>
  Object.fromEntries(
    readdirSync(join(path, '..')).map((name) => [name, readFileSync(join(path, '..', name))]),
  );

export const zipped = (files) => written('delivery.zip', zipSync(files));

/** The imported plan, with its records by kind. */
export async function imported(path, options = {}) {
  const source = await readSource(path, options);
  const plan = await importPlan(source, options);
  const all = (kind) =>
    plan.entries.flatMap(({ entity, record }) => (entity === kind ? record : []));
  return {
    ...plan,
    source,
    stands: standsAmong(plan.entries),
    landUse: all('landUseArea'),
    treatments: all('treatment'),
    notes: all('note'),
  };
}

export const mixOf = ({ speciesMix }) =>
  Object.fromEntries(speciesMix.map(({ species, percent }) => [species, percent]));
