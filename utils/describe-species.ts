import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { colors, speciesColors } from '@/constants/theme';
import type { Species } from '@/domain/schema/species';
import type { SpeciesShare } from '@/domain/schema/stand';

import { UNKNOWN } from './create-format';

export function speciesColor(species: Species): string {
  return speciesColors[species] ?? colors.mutedText;
}

export function describeShare(
  { species, percent }: SpeciesShare,
  { terms, common }: Texts,
): string {
  return `${nameOf(terms.species, species)} ${common.percent(percent)}`;
}

export function describeMix(mix: readonly SpeciesShare[], texts: Texts): string {
  return mix.map((share) => describeShare(share, texts)).join(', ') || UNKNOWN;
}
