import assert from 'node:assert/strict';
import { join } from 'node:path';

import { estimateVolume, spreadBasalArea } from '@/domain/estimates/volume';
import { importPlan, standsAmong } from '@/server/import/import-plan';
import { readSource } from '@/server/import/read-source';

/** The stands were surveyed in Finland, and have been moved to southern Sweden. */
const REGIONS = [
  { name: 'northern', latitude: 62, mostMedianPct: 1 },
  { name: 'southern', latitude: 58, mostMedianPct: 3 },
];

function percentile(sorted: readonly number[], share: number): number {
  const place = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];
  return below + (above - below) * (place % 1);
}

/** The estimated volume against the register's, in the stands of at least 7 m and 5 cm. */
export async function checkEstateVolumes(folder: string): Promise<void> {
  const estate = await importPlan(await readSource(join(folder, 'estate/estate.geojson')));
  const stands = standsAmong(estate.entries).filter(
    ({ meanHeightM, meanDiameterCm }) => (meanHeightM ?? 0) >= 7 && (meanDiameterCm ?? 0) >= 5,
  );
  for (const { name, latitude, mostMedianPct } of REGIONS) {
    const errorsPct = stands
      .map((stand) => {
        const { m3ha } = estimateVolume(spreadBasalArea(stand), stand, latitude);
        assert.ok(m3ha && stand.volumeM3ha, `Stand ${stand.number} has no volume to compare`);
        return 100 * Math.abs(m3ha / stand.volumeM3ha - 1);
      })
      .sort((a, b) => a - b);
    const [median, high] = [0.5, 0.9].map((share) => percentile(errorsPct, share));
    console.log(
      `Estate: the ${name} volume functions are off by a median of ${median.toFixed(1)}% ` +
        `in ${stands.length} stands (90th percentile ${high.toFixed(1)}%)`,
    );
    assert.ok(median <= mostMedianPct, `The median error is above ${mostMedianPct}%`);
  }
}
