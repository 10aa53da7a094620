import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';

/** From this window width a label has room beside its bar. */
const ONE_LINE_FROM = 640;
const LABEL_WIDTH = 220;
const CELL_WIDTHS = { narrow: 60, wide: 76 } as const;
const MOST_FONT_SCALE = 1.2;

interface Props {
  readonly label?: string;
  readonly cells: readonly string[];
  readonly bar?: { readonly share: number; readonly color: string };
  readonly variant?: 'row' | 'strong' | 'secondary';
}

/** One line of a summary table: a label, a bar, and figures that line up under their units. */
export function BarLine({ label, cells, bar, variant = 'row' }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= ONE_LINE_FROM * fontScale;
  const cellWidth = CELL_WIDTHS[isWide ? 'wide' : 'narrow'] * Math.min(fontScale, MOST_FONT_SCALE);
  const cellVariant =
    isWide || variant === 'secondary' ? variant : variant === 'row' ? 'secondary' : 'label';
  const labelStyle = !bar
    ? styles.rest
    : { width: isWide ? LABEL_WIDTH * fontScale : ('100%' as const) };
  return (
    <View style={[styles.line, bar && styles.wraps]}>
      <AppText variant={variant} style={labelStyle}>
        {label}
      </AppText>
      {bar && (
        <View style={styles.rest}>
          <View
            style={[styles.bar, { width: `${100 * bar.share}%`, backgroundColor: bar.color }]}
          />
        </View>
      )}
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={cellVariant}
          color={variant === 'secondary' ? undefined : colors.text}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          style={[styles.cell, { minWidth: cellWidth }]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap', rowGap: 2 },
  rest: { flex: 1 },
  bar: { height: 12, minWidth: 2, borderRadius: radii.pill / 2 },
  cell: { paddingLeft: spacing.tight, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
