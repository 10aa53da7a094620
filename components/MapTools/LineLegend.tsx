import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/Text/AppText';
import { lineSvg } from '@/constants/line-looks';
import { spacing } from '@/constants/theme';
import { nameOf } from '@/constants/translations/bilingual';
import { lengthM } from '@/domain/geometry/line';
import { LINE_KINDS } from '@/domain/schema/plan-line';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';

const SAMPLE_WIDTH = 44;

/** The kinds of line that the plan has, each with its whole length. */
export function LineLegend(): ReactElement[] {
  const { terms } = useTexts();
  const format = useFormat();
  const byKind = groupBy(
    useRecords((records) => records.all('planLine')),
    'kind',
  );
  return union<string>(LINE_KINDS, Object.keys(byKind))
    .filter((kind) => byKind[kind])
    .map((kind) => (
      <View key={kind} style={styles.entry}>
        <SvgXml xml={lineSvg(kind, SAMPLE_WIDTH)} width={SAMPLE_WIDTH} height={24} />
        <AppText style={styles.text}>
          {nameOf(terms.lineKinds, kind)}{' '}
          <AppText variant="secondary">
            ({format.length(sumBy(byKind[kind], ({ geometry }) => lengthM(geometry.coordinates)))})
          </AppText>
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minWidth: '48%',
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
