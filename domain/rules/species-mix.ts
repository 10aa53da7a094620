import { SPECIES, type Species } from '@/domain/schema/species';
import type { SpeciesShare } from '@/domain/schema/stand';
import { withUnknown } from '@/domain/schema/unknown-values';
import { largestRemainder } from './largest-remainder';

/**
 * Whole percentages that total 100, from whole-number amounts per species. Species with no
 * share are left out, so a zero total gives an empty mix. Of equal remainders, the earlier
 * species gets the extra point; those from a newer release come last.
 */
export function speciesMixOf(amounts: Partial<Record<Species, number>>): SpeciesShare[] {
  const order = withUnknown(SPECIES, Object.keys(amounts) as Species[]);
  const percents = largestRemainder(
    order.map((species) => amounts[species] ?? 0),
    100,
  );
  return order
    .map((species, index) => ({ species, percent: percents[index] }))
    .filter((share) => share.percent > 0);
}

/** Null where the mix is not recorded. */
export function percentOf(species: Species, mix?: readonly SpeciesShare[] | null): number | null {
  return mix?.length ? (mix.find((share) => share.species === species)?.percent ?? 0) : null;
}
