import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Text/Icon';
import { treatmentIcons } from '@/constants/icons';
import { colors, radii, sizes, treatmentColors } from '@/constants/theme';
import type { TreatmentCategory } from '@/domain/schema/treatment';

export function CategoryDisc({ category }: { readonly category: TreatmentCategory }): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: treatmentColors[category] ?? colors.mutedText }]}>
      <Icon
        name={treatmentIcons[category] ?? 'help'}
        size={sizes.smallIcon}
        color={colors.onDark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
