import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Button } from '@/components/Button/Button';
import { Row } from '@/components/Card/Row';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, sizes, spacing } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';
import { useQuestionStore } from '@/store/QuestionStore';

import { DialogFrame } from './DialogFrame';

/** Shows what `ask` or `choose` was given. */
export function QuestionDialog(): ReactElement | null {
  const { cancel } = useTexts().common;
  const open = useQuestionStore((state) => state.open);
  if (!open) return null;
  const { prompt, answers, close } = open;
  return (
    <DialogFrame role="alertdialog" title={prompt.title} onDismiss={close}>
      {prompt.message && <AppText color={colors.secondaryText}>{prompt.message}</AppText>}
      {prompt.items?.map((item, index) => (
        <AppText key={index} variant="strong">
          • {item}
        </AppText>
      ))}
      {answers.map(
        ({ svg, label = cancel, detail }, index) =>
          svg && (
            <Row
              key={index}
              label={label}
              detail={detail}
              leading={<SvgXml xml={svg} width={sizes.target} height={sizes.target} />}
              onPress={() => close(index)}
            />
          ),
      )}
      <Inline style={styles.buttons}>
        {answers.map(
          ({ svg, label = cancel, tone, detail }, index) =>
            !svg && (
              <View key={index} style={detail ? styles.explained : styles.button}>
                <Button tone={tone} label={label} onPress={() => close(index)} />
                {detail && (
                  <AppText variant="secondary" style={styles.detail}>
                    {detail}
                  </AppText>
                )}
              </View>
            ),
        )}
      </Inline>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.tight, gap: spacing.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
  explained: { width: '100%', gap: 2 },
  detail: { textAlign: 'center' },
});
