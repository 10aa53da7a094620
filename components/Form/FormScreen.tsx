import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { MarkedFields } from '@/components/Input/marked-fields';
import { Inline } from '@/components/Layout/Inline';
import { Screen } from '@/components/Layout/Screen';
import { spacing } from '@/constants/theme';
import { useCramped } from '@/hooks/useCramped';
import { goBack } from '@/hooks/useLeaveGuard';
import { useTexts } from '@/hooks/useTexts';

import { useRevealError } from './useRevealError';

interface Props<Values> {
  readonly title: string;
  readonly form: UseFormReturn<FieldValues, unknown, Values>;
  readonly problem?: string;
  readonly onSave: () => unknown;
  /** Without it, the red action is Cancel. */
  readonly onDelete?: () => unknown;
  /** Between the red action and Save, or last in the form when they leave it no room. */
  readonly extraAction?: ReactNode;
  readonly children: ReactNode;
}

/** A form's page: its fields find the form through context, and its footer stays in reach. */
export function FormScreen<Values>({
  title,
  form,
  problem,
  onSave,
  onDelete,
  extraAction,
  children,
}: Props<Values>): ReactElement {
  const { common } = useTexts();
  const cramped = useCramped();
  const { marked, scrollRef, contentRef } = useRevealError(form.formState.submitCount);
  const between = !cramped && extraAction;
  const footer = (
    <>
      {problem && <Notice text={problem} />}
      <Inline style={styles.buttons}>
        <Button
          tone="dangerText"
          label={onDelete ? common.delete : common.cancel}
          onPress={onDelete ?? goBack}
          style={styles.red}
        />
        {between}
        <Button label={common.save} onPress={onSave} style={!between && styles.wide} />
      </Inline>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen subPage title={title} footer={footer} scrollRef={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <MarkedFields value={marked}>{children}</MarkedFields>
        </View>
        {cramped && extraAction && <Inline>{extraAction}</Inline>}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  buttons: { justifyContent: 'flex-end' },
  red: { marginRight: 'auto' },
  wide: { flexGrow: 1, maxWidth: 180 },
});
