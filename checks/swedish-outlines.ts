import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';

import { areaM2, MIN_AREA_M2 } from '@/domain/geometry/area';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import type { Polygon } from '@/domain/schema/polygon';

type Judged = FeatureCollection<Polygon, { id: number; valid: boolean; areaM2: number }>;

export function checkSwedishOutlines(folder: string): void {
  const { features }: Judged = JSON.parse(
    readFileSync(join(folder, 'polygons/swedish-outlines.geojson'), 'utf8'),
  );
  const counts = { accepted: 0, refused: 0, slivers: 0 };
  let worstM2 = 0;
  for (const { geometry, properties: geos } of features) {
    const fault = findOutlineFault(geometry)?.fault;
    if (!geos.valid) {
      assert.ok(fault, `Outline ${geos.id} is invalid to GEOS but was accepted`);
      counts.refused++;
      continue;
    }
    const isSliver = geos.areaM2 < MIN_AREA_M2;
    assert.equal(fault, isSliver ? 'tooSmall' : undefined, `Outline ${geos.id}: ${fault}`);
    counts[isSliver ? 'slivers' : 'accepted']++;
    worstM2 = Math.max(worstM2, Math.abs(areaM2(geometry) - geos.areaM2));
  }
  assert.ok(worstM2 <= 1, `An area is ${worstM2} m² off`);
  console.log(
    `Outlines: of ${features.length}, ${counts.accepted} accepted and ${counts.refused} refused ` +
      `as by GEOS, ${counts.slivers} refused as under 1 m²; areas within ${worstM2.toFixed(3)} m²`,
  );
}
