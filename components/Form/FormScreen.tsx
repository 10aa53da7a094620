import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** From here, the footer holds several extra actions beside its own. */
const ONE_ROW_WIDTH = 600;

interface Props<Values> {
  readonly title: string;
  readonly form: UseFormReturn<FieldValues, unknown, Values>;
  readonly problem?: string;
  readonly onSave: () => unknown;
  /** Without it, the red action is Cancel. */
  readonly onDelete?: () => unknown;
  /** Between the red action and Save or above them, or last in the form when text is large. */
  readonly extraActions?: readonly ReactElement[];
  readonly children: ReactNode;
}

/** A form's page: its fields find the form through context, and its footer stays in reach. */
export function FormScreen<Values>({
  title,
  form,
  problem,
  onSave,
  onDelete,
  extraActions = [],
  children,
}: Props<Values>): ReactElement {
  const { common } = useTexts();
  const cramped = useCramped();
  const { marked, scrollRef, contentRef } = useRevealError(form.formState.submitCount);
  const { width, fontScale } = useWindowDimensions();
  const hasExtras = extraActions.length > 0;
  const isRoomy = width / fontScale >= ONE_ROW_WIDTH;
  const hasRoom = extraActions.length === 1 || isRoomy;
  const between = hasExtras && !cramped && hasRoom && extraActions;
  const extraRow = hasExtras && !between && <Inline>{extraActions}</Inline>;
  const footer = (
    <>
      {problem && <Notice text={problem} />}
      {!cramped && extraRow}
      <Inline style={styles.buttons}>
        <Button
          tone="dangerText"
          label={onDelete ? common.delete : common.cancel}
          onPress={onDelete ?? goBack}
          style={styles.red}
        />
        {between}
        <Button
          label={common.save}
          onPress={onSave}
          style={between ? isRoomy && styles.main : styles.wide}
        />
      </Inline>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen subPage title={title} footer={footer} scrollRef={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <MarkedFields value={marked}>{children}</MarkedFields>
        </View>
        {cramped && extraRow}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  buttons: { justifyContent: 'flex-end' },
  red: { marginRight: 'auto' },
  main: { minWidth: 160 },
  wide: { flexGrow: 1, maxWidth: 180 },
});
