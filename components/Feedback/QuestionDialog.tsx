import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from '@/components/Button/Button';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import { useQuestionStore } from '@/store/QuestionStore';

/** Shows what `ask` was asked. */
export function QuestionDialog(): ReactElement | null {
  const texts = useTexts();
  const open = useQuestionStore((state) => state.open);
  if (!open) return null;
  const { question, answer } = open;
  return (
    <Portal>
      <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={question.title}
          contentContainerStyle={styles.content}
        >
          <AppText variant="section" role="heading">
            {question.title}
          </AppText>
          {question.message && <AppText color={colors.secondaryText}>{question.message}</AppText>}
          {question.items?.map((item, index) => (
            <AppText key={index} variant="strong">
              • {item}
            </AppText>
          ))}
          <Inline style={styles.buttons}>
            <Button
              tone="grey"
              label={question.cancelLabel ?? texts.common.cancel}
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              tone={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Inline>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  buttons: { marginTop: spacing.tight, gap: spacing.gap },
  button: { flexGrow: 1 },
});
