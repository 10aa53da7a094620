import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL } from '@/components/Map/scene/stand-labels';
import type { Pixel } from '@/components/Map/scene/viewport';
import { AppText } from '@/components/Text/AppText';
import { colors, radii } from '@/constants/theme';

interface Props {
  readonly text: string;
  readonly centre: Pixel;
  readonly flagged?: boolean;
}

export function MapLabel({ text, centre: [x, y], flagged }: Props): ReactElement {
  return (
    <View style={[styles.room, { left: x - PILL.maxWidth / 2, top: y - PILL.height / 2 }]}>
      <AppText
        variant="label"
        numberOfLines={1}
        // Its room among the other labels is worked out for this size.
        allowFontScaling={false}
        color={flagged ? colors.onDark : colors.text}
        style={[styles.pill, flagged && styles.flagged]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', width: PILL.maxWidth, alignItems: 'center' },
  pill: {
    fontSize: PILL.fontSize,
    lineHeight: PILL.height,
    paddingHorizontal: PILL.padding,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  flagged: { backgroundColor: colors.destructive },
});
