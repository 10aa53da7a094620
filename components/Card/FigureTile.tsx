import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly small?: boolean;
  /** Tiles with the same least width stand in columns. */
  readonly width?: number;
  readonly onPress?: () => void;
}

/** A grey label-over-value tile. Tiles share a wrapping `Inline` row between them. */
export function FigureTile({ label, value, unit, small, width, onPress }: Props): ReactElement {
  const style = [styles.tile, small && styles.small, { flexBasis: width }];
  const content = (
    <>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant={small ? 'strong' : 'figure'}>
        {value}
        {unit && <AppText variant="secondary"> {unit}</AppText>}
      </AppText>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={`${label} ${value} ${unit ?? ''}`.trim()}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    backgroundColor: colors.page,
    borderRadius: radii.input,
    paddingHorizontal: spacing.gap,
    paddingVertical: 8,
  },
  small: { paddingHorizontal: 8 },
});
