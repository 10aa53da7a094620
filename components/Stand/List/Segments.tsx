import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii } from '@/constants/theme';

/** Holds the longest word of a name. */
const LEAST_WIDTH = 76;

export interface Segment {
  readonly label: string;
  readonly count: number;
  readonly color: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

interface Props {
  readonly label: string;
  readonly segments: readonly Segment[];
}

/** Segments on a grey track, each with its number of stands. Several can be on. */
export function Segments({ label, segments }: Props): ReactElement {
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <Inline role="group" aria-label={label} style={styles.track}>
      {segments.map(({ label: name, count, color, isChecked, onPress }) => (
        <Touchable
          key={name}
          role="checkbox"
          aria-checked={isChecked}
          onPress={onPress}
          style={[styles.segment, { flexBasis }, isChecked && { backgroundColor: color }]}
        >
          <AppText
            variant="secondary"
            color={isChecked ? colors.onDark : colors.text}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="strong" color={isChecked ? colors.onDark : colors.text}>
            {count}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { gap: 3, padding: 3, borderRadius: radii.banner, backgroundColor: colors.divider },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 4,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  name: { textAlign: 'center' },
});
