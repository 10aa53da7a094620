import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { colors, radii } from '@/constants/theme';
import { STAND_FIELDS, STAND_FIGURES, type Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeValue, nameUnit } from '@/utils/describe-field';

import { openStandForm } from './stand-links';

const MAIN_FIGURES = STAND_FIGURES.filter((name) => STAND_FIELDS[name].shown === 'main');
/** With less width than this for the size of the text, they stand three to a row. */
const ONE_ROW_FROM = 290;

/** The stand's line in a printed plan: short headings over figures. Each opens the form at its field. */
export function MainFigures({ stand }: { readonly stand: Stand }): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const headings: Partial<Record<string, string>> = texts.stands.shortFigures;
  const isOneRow = Math.min(width, 360) / fontScale >= ONE_ROW_FROM;
  return (
    <View style={styles.row}>
      {MAIN_FIGURES.map((name) => {
        const label = texts.terms.fields[name];
        const value = describeValue(STAND_FIELDS[name], stand[name], texts, format);
        const unit = nameUnit(STAND_FIELDS[name], texts);
        return (
          <Touchable
            key={name}
            aria-label={`${label} ${value} ${unit ?? ''}`.trim()}
            onPress={() => openStandForm(stand.id, name)}
            style={[styles.figure, !isOneRow && styles.third]}
          >
            <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
              {headings[name] ?? label}
            </AppText>
            <View style={isOneRow ? styles.stacked : styles.inline}>
              <AppText variant="card">{value}</AppText>
              {unit && (
                <AppText variant="secondary" maxFontSizeMultiplier={1.15}>
                  {unit}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  figure: { flexGrow: 1, alignItems: 'center', paddingVertical: 3 },
  stacked: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  third: { minWidth: '33%' },
});
