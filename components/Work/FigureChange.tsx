import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { spacing } from '@/constants/theme';
import { STAND_FIELDS, type Stand, type StandFigure } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { addUnit, describeValue } from '@/utils/describe-field';

interface Props {
  readonly stand: Stand;
  readonly name: StandFigure;
  /** The new value, or its input. */
  readonly children: ReactNode;
}

/** One of a stand's figures, before and after. */
export function FigureChange({ stand, name, children }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const spec = STAND_FIELDS[name];
  return (
    <Inline style={styles.row}>
      <AppText style={styles.label}>{addUnit(texts.terms.fields[name], spec, texts)}</AppText>
      <AppText variant="strong">{describeValue(spec, stand[name], texts, format)} →</AppText>
      <View style={styles.after}>{children}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'flex-end', gap: spacing.tight },
  label: { flexGrow: 1, flexBasis: 120 },
  after: { width: 104 },
});
