import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import omit from 'lodash/omit';
import round from 'lodash/round';

import { localPlaneAt } from '@/domain/geometry/local-plane';
import type { Stand } from '@/domain/schema/stand';
import { importPlan, standsAmong } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';

const MAX_CORNER_GAP_M = 0.01;

function checkAreas(stands: readonly Stand[], referenceFile: string): void {
  const rows = readFileSync(referenceFile, 'utf8').trim().split('\n').slice(1);
  assert.deepEqual(
    stands.map((stand) => [stand.number, stand.areaHa]),
    rows
      .map((row) => row.split(','))
      .map(([number, areaM2]) => [number, round(Number(areaM2) / 10_000, 2)]),
  );
  console.log(`Estate: all ${stands.length} imported areas equal the reference to two decimals`);
}

function checkShapefile(stands: readonly Stand[], fromShapefile: readonly Stand[]): void {
  const valuesOf = (stand: Stand): object => ({
    ...omit(stand, 'id', 'planId', 'updatedAt', 'geometry'),
    corners: stand.geometry.coordinates.map((ring) => ring.length),
  });
  assert.deepEqual(fromShapefile.map(valuesOf), stands.map(valuesOf));
  const [corners, others] = [stands, fromShapefile].map((all) =>
    all.flatMap((stand) => stand.geometry.coordinates.flat()),
  );
  const worstM = corners.reduce(
    (worst, corner, index) =>
      Math.max(worst, Math.hypot(...localPlaneAt(corner).toMetres(others[index]))),
    0,
  );
  assert.ok(worstM <= MAX_CORNER_GAP_M, `A Shapefile corner is ${worstM} m off`);
  console.log(
    `Estate: the Shapefile gives the same values, and ${corners.length} corners within ${(worstM * 1000).toFixed(1)} mm`,
  );
}

export async function checkEstateAreas(folder: string): Promise<void> {
  const estate = await importPlan(await readSource(join(folder, 'estate/estate.geojson')));
  const shapefile = await importPlan(
    await readSource(join(folder, 'estate/estate-sweref99tm.zip')),
  );
  checkAreas(standsAmong(estate.entries), join(folder, 'estate/areas.csv'));
  checkShapefile(standsAmong(estate.entries), standsAmong(shapefile.entries));
}
