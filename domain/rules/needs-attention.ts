import { findDisagreeingEstimate, latitudeOf } from '@/domain/estimates/volume';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';
import { isBareLand } from '@/domain/summary/age-class';

import { hasForestWork } from './forest-figures';
import { landUseMismatch } from './land-use';
import { measureProductiveHa } from './productive-area';
import { hasCut, isOverdue } from './treatment-steps';

const NEEDED_FIGURES = ['ageYears', 'siteIndex', 'volumeM3ha', 'speciesMix'] as const;

export type Concern =
  | { readonly type: 'missing'; readonly what: (typeof NEEDED_FIGURES)[number] | 'proposal' }
  | { readonly type: 'volumeFar'; readonly volumeM3ha: number; readonly estimate: number }
  | { readonly type: 'overdue'; readonly treatment: Treatment }
  | { readonly type: 'cutInNO' | 'workWithoutForest' | 'landUseOff' | 'numberRepeated' };

export interface CheckedStand {
  readonly stand: Stand;
  readonly landUse: readonly LandUseArea[];
  readonly treatments: readonly Treatment[];
  readonly hasRepeatedNumber: boolean;
}

/** Records are immutable, and a list checks every stand again after each save. */
const figureConcerns = new WeakMap<Stand, readonly Concern[]>();

function checkFigures(stand: Stand): readonly Concern[] {
  const known = figureConcerns.get(stand);
  if (known) return known;
  // Bare land has no trees to give an age or a mix.
  const isExcused = (name: string): boolean =>
    isBareLand(stand) && (name === 'ageYears' || name === 'speciesMix');
  const concerns: Concern[] = NEEDED_FIGURES.filter((name) => {
    const value = stand[name];
    return typeof value !== 'number' && !value?.length && !isExcused(name);
  }).map((what) => ({ type: 'missing', what }));
  const estimate = findDisagreeingEstimate(stand, latitudeOf(stand));
  if (estimate !== undefined)
    concerns.push({ type: 'volumeFar', volumeM3ha: stand.volumeM3ha ?? 0, estimate });
  figureConcerns.set(stand, concerns);
  return concerns;
}

function checkTreatments({ stand, treatments }: CheckedStand, thisYear: number): Concern[] {
  if (treatments.length === 0) return [{ type: 'missing', what: 'proposal' }];
  const concerns: Concern[] = treatments
    .filter((treatment) => isOverdue(treatment, thisYear))
    .map((treatment) => ({ type: 'overdue', treatment }));
  if (stand.goalClass === 'NO' && treatments.some(hasCut)) concerns.push({ type: 'cutInNO' });
  return concerns;
}

/** Why a stand is not ready to be handed over; empty if it is. None of it stops a save. */
export function listConcerns(checked: CheckedStand, thisYear: number): Concern[] {
  const { stand, landUse, treatments, hasRepeatedNumber } = checked;
  const isForest = measureProductiveHa(stand, landUse) > 0;
  const concerns = isForest ? [...checkFigures(stand), ...checkTreatments(checked, thisYear)] : [];
  if (!isForest && treatments.some(hasForestWork)) concerns.push({ type: 'workWithoutForest' });
  if (landUseMismatch(stand, landUse) !== undefined) concerns.push({ type: 'landUseOff' });
  if (hasRepeatedNumber) concerns.push({ type: 'numberRepeated' });
  return concerns;
}
