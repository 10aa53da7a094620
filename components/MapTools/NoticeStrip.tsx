import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, softShadow, spacing } from '@/constants/theme';

interface Props extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  readonly text: string;
  /** A round button at its end. */
  readonly children?: ReactNode;
}

/** A notice that is itself the button, and stays as low as one at any size of text. */
export function NoticeStrip({ icon, text, children, ...button }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      <Touchable aria-label={text} {...button} style={styles.words}>
        <Icon name={icon} size={sizes.smallIcon} color={colors.warningText} />
        <AppText
          variant="label"
          color={colors.warningText}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {text}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radii.banner,
    backgroundColor: colors.warningTint,
    ...softShadow,
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gap,
  },
  text: { flexShrink: 1 },
});
