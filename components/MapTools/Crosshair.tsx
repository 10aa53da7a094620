import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

export const CROSSHAIR_SIZE = 44;
const CROSS = 'M22 3v13M22 28v13M3 22h13M28 22h13M22 22h.01';

/** For placing a corner more exactly than a glove can. */
export function Crosshair({ y }: { readonly y: number }): ReactElement {
  return (
    <View aria-hidden testID="crosshair" style={[styles.crosshair, { top: y }]}>
      <Svg width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE}>
        <Path d={CROSS} stroke={colors.card} strokeWidth={6} strokeLinecap="round" />
        <Path d={CROSS} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    left: '50%',
    margin: -CROSSHAIR_SIZE / 2,
    pointerEvents: 'none',
  },
});
