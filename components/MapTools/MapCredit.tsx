import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { attributionOf } from '@/components/Map/scene/attribution';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import type { Box } from '@/domain/geometry/box';
import { useBaseMap } from '@/hooks/useBaseMap';

/** The base map's credit line, for when the sheet hides the engine's own. */
export function MapCredit({ box }: { readonly box: Box }): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const credit = attributionOf(useBaseMap().tileLayers, { width, height, box });
  if (!credit) return null;
  return (
    <AppText variant="secondary" allowFontScaling={false} style={styles.credit}>
      {credit}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    fontSize: 11,
    paddingHorizontal: 4,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
