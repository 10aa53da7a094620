import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import { measureVolumeM3 } from '@/domain/rules/productive-area';
import type { Stand } from '@/domain/schema/stand';
import type { TreatmentCategory } from '@/domain/schema/treatment';

import { unfoldSteps, type ListedStand } from './listed-stand';

export interface StandTotals {
  readonly areaM2: number;
  readonly productiveM2: number;
  /** Volume per hectare times productive area, where it is known. Null if no forest has one. */
  readonly volumeM3: number | null;
  readonly unknownVolumeCount: number;
  /** Each step covers its treatment's share of its stand's productive area. */
  readonly treatedM2: ReadonlyMap<TreatmentCategory, number>;
}

/** A stand's area as precisely as it is shown, so that a list adds up to its total. */
export function shownAreaM2(stand: Stand, unitsHa: boolean): number {
  return Math.round(unitsHa ? stand.areaHa * 10_000 : areaM2(stand.geometry));
}

export function doneCountOf(listed: readonly ListedStand[]): number {
  return listed.filter(({ stand }) => stand.status === 'done').length;
}

function shownProductiveM2({ stand, productiveHa }: ListedStand, unitsHa: boolean): number {
  const isAllForest = productiveHa === stand.areaHa;
  return isAllForest ? shownAreaM2(stand, unitsHa) : Math.round(productiveHa * 10_000);
}

export function totalsOf(listed: readonly ListedStand[], unitsHa: boolean): StandTotals {
  const volumes = listed.map(({ stand, productiveHa }) => measureVolumeM3(stand, productiveHa));
  const forest = listed.filter(({ productiveHa }) => productiveHa > 0);
  const unknownVolumeCount = volumes.filter((volume) => volume === undefined).length;
  const isVolumeUnknown = forest.length > 0 && unknownVolumeCount === forest.length;
  const treatedM2 = new Map<TreatmentCategory, number>();
  for (const each of listed) {
    for (const { category, areaSharePct } of unfoldSteps(each.treatments)) {
      // Rounded as each step is shown, and as the plan summary counts it.
      const covered = round(
        (shownProductiveM2(each, unitsHa) * areaSharePct) / 100,
        unitsHa ? -2 : 0,
      );
      treatedM2.set(category, (treatedM2.get(category) ?? 0) + covered);
    }
  }
  return {
    areaM2: sumBy(listed, ({ stand }) => shownAreaM2(stand, unitsHa)),
    productiveM2: sumBy(listed, (each) => shownProductiveM2(each, unitsHa)),
    volumeM3: isVolumeUnknown ? null : sumBy(volumes, (volume) => volume ?? 0),
    unknownVolumeCount,
    treatedM2,
  };
}
