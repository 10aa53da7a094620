import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/Button/RoundButton';
import { keyboardInScroll } from '@/components/Input/keyboard-in-scroll';
import { AppText } from '@/components/Text/AppText';
import { colors, sizes, spacing } from '@/constants/theme';
import { goBack } from '@/hooks/useLeaveGuard';
import { useTexts } from '@/hooks/useTexts';

export interface ScreenProps {
  readonly title: string;
  /** A sub-page has a back chevron and no tab bar below it. */
  readonly subPage?: boolean;
  readonly action?: ReactNode;
  /** Stays above the keyboard. */
  readonly footer?: ReactNode;
  /** Off for a screen that brings its own list; give that list `screenContent`. */
  readonly scrolls?: boolean;
  /** For a table, which takes the window's whole width. */
  readonly isWide?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
  readonly children: ReactNode;
}

export function Screen({
  title,
  subPage,
  action,
  footer,
  scrolls = true,
  isWide,
  scrollRef,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const texts = useTexts();
  const { bottom } = useSafeAreaInsets();
  return (
    <SafeAreaView style={styles.page} edges={subPage ? undefined : ['top', 'left', 'right']}>
      {footer && <View style={[styles.underFooter, { height: bottom }]} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[!isWide && styles.column, styles.header]}>
          <View style={subPage ? undefined : styles.blank}>
            {subPage && (
              <RoundButton icon="chevron-back" label={texts.common.back} onPress={goBack} />
            )}
          </View>
          <AppText
            variant={subPage ? 'section' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={action ? undefined : styles.blank}>{action}</View>
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={screenContent}
            {...keyboardInScroll}
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.tight },
  // Centres the title, and gives way before a long one must wrap.
  blank: { width: sizes.target, height: sizes.target, flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.formGutter,
    paddingTop: spacing.tight,
  },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  underFooter: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.card },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.formGutter, paddingVertical: spacing.gap },
});

export const screenContent = [styles.column, styles.content];
