import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import round from 'lodash/round';

import type { Stand } from '@/domain/schema/stand';
import { importGeoJson } from '@/server/import/import-geojson';

export function checkEstateAreas(folder: string): void {
  const entries = importGeoJson(
    readFileSync(join(folder, 'estate/estate.geojson'), 'utf8'),
    randomUUID(),
  );
  const imported = entries
    .filter(({ entity }) => entity === 'stand')
    .map(({ record }) => record as Stand);
  const rows = readFileSync(join(folder, 'estate/areas.csv'), 'utf8').trim().split('\n').slice(1);
  assert.deepEqual(
    imported.map((stand) => [stand.number, stand.areaHa]),
    rows
      .map((row) => row.split(','))
      .map(([number, areaM2]) => [number, round(Number(areaM2) / 10_000, 2)]),
  );
  console.log(`Estate: all ${imported.length} imported areas equal the reference to two decimals`);
}
