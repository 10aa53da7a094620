import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const CROSS = 'M22 3v13M22 28v13M3 22h13M28 22h13M22 22h.01';

/** Marks the map's centre, for placing a corner more exactly than a glove can. */
export function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Svg width={44} height={44}>
        <Path d={CROSS} stroke={colors.card} strokeWidth={6} strokeLinecap="round" />
        <Path d={CROSS} stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
