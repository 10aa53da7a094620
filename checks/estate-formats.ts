import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { PlanRecords } from '@/domain/records/plan-records';
import type { Position, Ring } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';
import { exportGeoJson } from '@/server/export/export-geojson';
import { withScratchFolder } from '@/server/gdal/scratch-folder';
import { importPlan, standsAmong, type ImportedPlan } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';

const MAX_AREA_GAP_M2 = 100;
const MAX_BORDER_GAP_M = 2;

const LONG_NAMES = `SELECT geom, AVDNR AS AVDELNINGSNUMMER, "ÅLDER" AS "MEDELÅLDER", "HÖJD" AS "MEDELHÖJD", VOLYM AS "VIRKESFÖRRÅD", GRUNDYTA, DIAMETER AS MEDELDIAMETER, STAMANTAL, TALL, GRAN, "LÖV" AS "LÖVTRÄD" FROM estate`;

/** A file's name, and the options of the system's ogr2ogr, which the product does not use. */
const WAYS: readonly (readonly [string, string, ...string[]])[] = [
  ['a.gpkg', '-t_srs EPSG:3006'],
  ['a.gpkg', '-t_srs EPSG:3021 -nlt MULTIPOLYGON'],
  ['a.gpkg', '-t_srs EPSG:3008 -nlt MULTISURFACE -dim XYZM'],
  ['a.gpkg', '-t_srs EPSG:4619'],
  ['a.gpkg', '-t_srs EPSG:3035'],
  ['a.shp', '-t_srs EPSG:3021 -lco ENCODING=CP1252'],
  ['a.shp', '-t_srs EPSG:3020 -lco ENCODING=CP850'],
  ['a.shp', '-t_srs EPSG:3857 -lco ENCODING=UTF-8 -dim XYZ'],
  ['a.shp', '-t_srs EPSG:3006 -lco ENCODING=UTF-8 -nln a -sql', LONG_NAMES],
  ['a.shp.zip', '-t_srs EPSG:32633'],
  ['a.geojson', '-lco RFC7946=YES'],
  ['a.geojson', '-t_srs EPSG:4326 -lco COORDINATE_PRECISION=6'],
  ['a.geojson', '-t_srs EPSG:3006 -lco COORDINATE_PRECISION=1'],
  ['a.geojson', '-t_srs EPSG:3021 -mapFieldType All=String'],
  ['a.kml', '-f KML'],
  ['a.kmz', '-f LIBKML'],
];
const WAYS_OF_AN_EXPORT: typeof WAYS = [
  ['a.gpkg', '-t_srs EPSG:3006'],
  ['a.shp', '-t_srs EPSG:3006'],
  ['a.kml', '-f KML'],
];

function distanceToBorder(corner: Position, rings: readonly Ring[]): number {
  const { toMetres } = localPlaneAt(corner);
  let nearest = Infinity;
  for (const ring of rings.map((each) => each.map(toMetres))) {
    for (let index = 1; index < ring.length; index++) {
      const [[x, y], [toX, toY]] = [ring[index - 1], ring[index]];
      const [dx, dy] = [toX - x, toY - y];
      const along = Math.min(Math.max(-(x * dx + y * dy) / (dx * dx + dy * dy) || 0, 0), 1);
      nearest = Math.min(nearest, Math.hypot(x + along * dx, y + along * dy));
    }
  }
  return nearest;
}

const farthestCorner = (from: Stand, to: Stand): number =>
  Math.max(
    ...from.geometry.coordinates.flat().map((at) => distanceToBorder(at, to.geometry.coordinates)),
  );

const valuesOf = (stand: Stand): object =>
  omit(stand, 'id', 'planId', 'updatedAt', 'geometry', 'areaHa');

function compare(way: string, reference: readonly Stand[], plan: ImportedPlan): void {
  const stands = standsAmong(plan.entries);
  assert.deepEqual(stands.map(valuesOf), reference.map(valuesOf), way);
  const landUse = groupBy(plan.entries, 'entity').landUseArea;
  assert.equal(sumBy(landUse, 'record.areaHa').toFixed(2), sumBy(stands, 'areaHa').toFixed(2), way);
  const worstOf = (gap: (a: Stand, b: Stand) => number): number =>
    Math.max(...stands.map((stand, index) => gap(stand, reference[index])));
  const areaGap = worstOf((a, b) => Math.abs(areaM2(a.geometry) - areaM2(b.geometry)));
  const borderGap = worstOf((a, b) => Math.max(farthestCorner(a, b), farthestCorner(b, a)));
  const found = `${way}: within ${areaGap.toFixed(1)} m² and ${borderGap.toFixed(2)} m, ${plan.warnings.length} repaired`;
  assert.ok(areaGap <= MAX_AREA_GAP_M2 && borderGap <= MAX_BORDER_GAP_M, found);
  console.log(`  ${found}`);
}

function exportOf({ id, entries }: ImportedPlan): string {
  const records = new PlanRecords(id);
  records.putAll(entries);
  const stands = standsAmong(entries);
  const names = { name: 'Estate', propertyDesignation: '', ownerRef: '' };
  const plan = { id, ...names, version: 1, standCount: stands.length, epoch: '' };
  return exportGeoJson({ plan, records, stands });
}

export async function checkEstateFormats(folder: string): Promise<void> {
  const estate = await importPlan(await readSource(join(folder, 'estate/estate.geojson')));
  const ogr2ogr = (...options: string[]): unknown =>
    execFileSync('ogr2ogr', options, { stdio: 'pipe' });

  await withScratchFolder(async (scratch) => {
    const [table, exported] = ['estate.gpkg', 'export.geojson'].map((name) => join(scratch, name));
    ogr2ogr(table, `/vsizip/${join(folder, 'estate/estate-sweref99tm.zip')}`, '-nln', 'estate');
    writeFileSync(exported, exportOf(estate));

    for (const [title, source, ways] of [
      ['Estate', table, WAYS],
      ["Estate's export", exported, WAYS_OF_AN_EXPORT],
    ] as const) {
      console.log(`${title}, saved in ${ways.length} ways, gives the same stands:`);
      for (const [name, options, ...more] of ways) {
        const file = join(scratch, 'saved', name);
        mkdirSync(join(scratch, 'saved'));
        ogr2ogr(file, source, ...options.split(' '), ...more);
        const plan = await importPlan(await readSource(file));
        compare(`${name.slice(1)} ${options}`, standsAmong(estate.entries), plan);
        rmSync(join(scratch, 'saved'), { recursive: true });
      }
    }

    const again = await importPlan(await readSource(exported));
    const [before, after] = [estate, again].map(({ entries }) =>
      entries.map(({ record }) => omit(record, 'id', 'planId', 'standId')),
    );
    assert.deepEqual(after, before);
    console.log(`Estate: all ${before.length} records are equal after an export and an import`);
  });
}
