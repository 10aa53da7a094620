import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import type { Stand } from '@/domain/schema/stand';
import type { TreatmentCategory } from '@/domain/schema/treatment';

import type { ListedStand } from './filter-stands';

export interface StandTotals {
  readonly areaM2: number;
  /** Volume per hectare times area, over the stands whose volume is known. */
  readonly volumeM3: number;
  readonly unknownVolumeCount: number;
  /** Each treatment covers its share of its stand's area. */
  readonly treatedM2: ReadonlyMap<TreatmentCategory, number>;
}

/** A stand's area as precisely as it is shown, so that a list adds up to its total. */
export function shownAreaM2(stand: Stand, unitsHa: boolean): number {
  return Math.round(unitsHa ? stand.areaHa * 10_000 : areaM2(stand.geometry));
}

export function doneCountOf(listed: readonly ListedStand[]): number {
  return listed.filter(({ stand }) => stand.status === 'done').length;
}

export function totalsOf(listed: readonly ListedStand[], unitsHa: boolean): StandTotals {
  const stands = listed.map(({ stand }) => stand);
  const treatedM2 = new Map<TreatmentCategory, number>();
  for (const { stand, treatments } of listed) {
    for (const { category, areaSharePct } of treatments) {
      const covered = (shownAreaM2(stand, unitsHa) * areaSharePct) / 100;
      treatedM2.set(category, (treatedM2.get(category) ?? 0) + covered);
    }
  }
  return {
    areaM2: sumBy(stands, (stand) => shownAreaM2(stand, unitsHa)),
    volumeM3: sumBy(stands, (stand) => (stand.volumeM3ha ?? 0) * stand.areaHa),
    unknownVolumeCount: stands.filter((stand) => typeof stand.volumeM3ha !== 'number').length,
    treatedM2,
  };
}
