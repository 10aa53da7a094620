import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  readonly heading?: string;
  readonly children: ReactNode;
}

/** A headed white group of rows, with dividers between them. */
export function Group({ heading, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {heading && (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.tight },
  heading: { marginLeft: spacing.card, marginTop: spacing.tight },
  rows: {
    backgroundColor: colors.card,
    borderRadius: radii.button,
    paddingHorizontal: spacing.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
