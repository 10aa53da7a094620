import round from 'lodash/round';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';

import { totalHa } from './land-use';

/**
 * The hectares that a stand's figures and treatments describe: its productive forest, or all of
 * it if it has no land-use rows.
 */
export function measureProductiveHa(
  stand: Stand,
  rows: readonly Pick<LandUseArea, 'class' | 'areaHa'>[],
): number {
  if (rows.length === 0) return stand.areaHa;
  return totalHa(rows.filter((row) => row.class === 'productiveForest'));
}

export function readProductiveHa(records: PlanRecords, stand: Stand): number {
  return measureProductiveHa(stand, records.children('landUseArea', stand.id));
}

/** The standing volume in m³sk; undefined for forest whose volume is not recorded. */
export function measureVolumeM3({ volumeM3ha }: Stand, productiveHa: number): number | undefined {
  if (productiveHa === 0) return 0;
  // Exact in hundredths. The noise of floating point would make 45 × 2.30 round down to 103.
  return typeof volumeM3ha === 'number' ? round(volumeM3ha * productiveHa, 2) : undefined;
}
