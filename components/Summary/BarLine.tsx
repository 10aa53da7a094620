import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';

/** From this window width a label has room beside its bar. */
const ONE_LINE_FROM = 640;
const LABEL_WIDTH = 220;
const CELL_WIDTHS = { narrow: 60, wide: 76 } as const;
const MOST_FONT_SCALE = 1.2;
const NARROW_VARIANTS = { row: 'secondary', strong: 'label', secondary: 'secondary' } as const;

interface Props {
  readonly label?: string;
  readonly cells: readonly string[];
  readonly bar?: { readonly share: number; readonly color: string };
  readonly variant?: keyof typeof NARROW_VARIANTS;
}

/** One line of a summary table: a label, a bar, and figures that line up under their units. */
export function BarLine({ label, cells, bar, variant = 'row' }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= ONE_LINE_FROM * fontScale;
  const cellWidth = CELL_WIDTHS[isWide ? 'wide' : 'narrow'] * Math.min(fontScale, MOST_FONT_SCALE);
  return (
    <View style={styles.line}>
      {!!label && (
        <AppText
          variant={variant}
          style={isWide ? { width: LABEL_WIDTH * fontScale } : bar && styles.ownLine}
        >
          {label}
        </AppText>
      )}
      <View style={styles.figures}>
        <View style={styles.track}>
          {bar && (
            <View
              style={[styles.bar, { width: `${100 * bar.share}%`, backgroundColor: bar.color }]}
            />
          )}
        </View>
        {cells.map((cell, index) => (
          <AppText
            key={index}
            variant={isWide ? variant : NARROW_VARIANTS[variant]}
            color={variant === 'secondary' ? undefined : colors.text}
            maxFontSizeMultiplier={MOST_FONT_SCALE}
            style={[styles.cell, { minWidth: cellWidth }]}
          >
            {cell}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  ownLine: { width: '100%' },
  figures: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
  track: { flex: 1, alignSelf: 'center' },
  bar: { height: 12, minWidth: 2, borderRadius: 3 },
  cell: { paddingLeft: spacing.tight, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
