import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppText } from '@/components/Text/AppText';
import { colors, radii, softShadow, spacing } from '@/constants/theme';
import { useDialogEscape } from '@/hooks/useBackButton';
import { useTexts } from '@/hooks/useTexts';
import { guardTap } from '@/store/TapGuardStore';
import { showToast } from '@/store/ToastStore';

interface Props {
  readonly title: string;
  readonly role?: 'dialog' | 'alertdialog';
  /** A tap outside it, or the back button. */
  readonly onDismiss: () => unknown;
  /** Stays in reach below what scrolls. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** What every dialog is made of. It is open for as long as it is mounted. */
export function DialogFrame({
  title,
  role = 'dialog',
  onDismiss,
  footer,
  children,
}: Props): ReactElement {
  const { common } = useTexts();
  useDialogEscape(onDismiss);
  // The keyboard could cover its buttons.
  useEffect(() => Keyboard.dismiss(), []);
  // The last save's Undo could change what it asks about.
  useEffect(() => showToast(null), []);
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={common.closeDialog}
        onDismiss={() => guardTap(onDismiss)}
        contentContainerStyle={styles.dialog}
      >
        <View role={role} aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 460,
    maxHeight: '90%',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
    ...softShadow,
  },
  body: { flexShrink: 1 },
  footer: { padding: spacing.card, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { gap: spacing.gap, padding: spacing.card, paddingTop: spacing.gutter },
});
