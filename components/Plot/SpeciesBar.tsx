import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { SpeciesShare } from '@/domain/schema/stand';
import { useTexts } from '@/hooks/useTexts';
import { describeMix, describeShare, speciesColor } from '@/utils/describe-species';

import { SpeciesDot } from './SpeciesDot';

interface Props {
  readonly mix: readonly SpeciesShare[] | null | undefined;
  /** Where the names and percentages already stand beside it. */
  readonly hideLegend?: boolean;
}

export function SpeciesBar({ mix, hideLegend }: Props): ReactElement {
  const texts = useTexts();
  const shares = mix?.filter((share) => share.percent > 0) ?? [];
  return (
    <View role="img" aria-label={describeMix(shares, texts)} style={styles.whole}>
      <View style={styles.bar}>
        {shares.map(({ species, percent }) => (
          <View key={species} style={{ flex: percent, backgroundColor: speciesColor(species) }} />
        ))}
      </View>
      {!hideLegend && shares.length > 0 && (
        <Inline style={styles.legend}>
          {shares.map((share) => (
            <View key={share.species} style={styles.entry}>
              <SpeciesDot species={share.species} />
              <AppText>{describeShare(share, texts)}</AppText>
            </View>
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: spacing.tight },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  legend: { columnGap: spacing.card, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
});
