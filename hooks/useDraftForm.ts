import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Command } from '@/domain/commands/command';
import { isSaved } from '@/domain/sync/build-action';
import type { CommitOutcome } from '@/store/commit';
import { discardDraft, keepDraft, useDraftStore } from '@/store/DraftStore';
import { usePlanStore } from '@/store/PlanStore';
import { showToast } from '@/store/ToastStore';
import type { Draft } from '@/types/draft.types';

import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';
import { useTexts } from './useTexts';

interface Options<Values extends FieldValues> {
  /** The form's own address. It also names the draft, and reopens it. */
  readonly href: string;
  readonly title: string;
  readonly schema: z.ZodType<Values, FieldValues>;
  /** Read once, when the form opens. Use null for what is unknown. */
  readonly initial: DefaultValues<Values>;
  /** The existing records that the form shows and may change. */
  readonly recordIds: readonly string[];
}

export interface DraftForm<Values extends FieldValues> {
  readonly form: UseFormReturn<FieldValues, unknown, Values>;
  /** What the form showed when it first opened. Save only what differs from this. */
  readonly initial: DefaultValues<Values>;
  /** Why the last save did not go through. */
  readonly problem: string | undefined;
  /** Validates, then runs `onValid`; a second tap meanwhile is ignored. */
  submit(onValid: (values: Values) => Promise<unknown>): () => Promise<void>;
  /** Commits, and closes the form if that saved. */
  save<Stop extends { type: string } = never>(
    command: Command<Stop>,
    message?: string,
  ): Promise<CommitOutcome | Stop>;
  /** For what stays on the device: stores it, and closes the form if that worked. */
  store(write: () => Promise<void>): Promise<void>;
}

type FormDraft<Values> = Draft<{ initial: DefaultValues<Values>; values: FieldValues }>;

/** A form whose input survives a kill, asks before it is left, and saves through `commit`. */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const texts = useTexts();
  const commitCommand = useSave();
  const [problem, setProblem] = useState<string>();
  const busy = useRef(false);
  const [opened] = useState((): FormDraft<Values> => {
    const { href, title, initial, recordIds } = options;
    const { view } = usePlanStore.getState();
    const kept = useDraftStore.getState().drafts[href] as FormDraft<Values> | undefined;
    return (
      kept ?? {
        key: href,
        href,
        title,
        planId: view.planId,
        seen: view.seen(recordIds),
        content: { initial, values: initial },
      }
    );
  });
  const { key, planId, seen, content } = opened;
  const form = useForm<FieldValues, unknown, Values>({
    resolver: zodResolver(options.schema),
    defaultValues: content.values,
    // Not on blur: a message that appears then moves the very control that is being tapped.
    mode: 'onChange',
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const draft = { ...opened, content: { ...opened.content, values: cloneDeep(values) } };
          const stored = isEqual(values, opened.content.initial)
            ? discardDraft(opened.key)
            : keepDraft(draft);
          stored.catch(() => setProblem(texts.forms.draftNotKept));
        },
      }),
    [form, opened, texts],
  );
  // The last save's toast would lie over the first field.
  useEffect(() => showToast(null), []);
  const unsaved = useDraftStore((state) => key in state.drafts);
  const leave = useLeaveGuard(unsaved, () => void discardDraft(key));

  return {
    form,
    initial: content.initial,
    problem,
    submit: (onValid) => async () => {
      if (busy.current) return;
      busy.current = true;
      setProblem(undefined);
      await form
        .handleSubmit(onValid, () => setProblem(texts.forms.checkFields))()
        .finally(() => (busy.current = false));
    },
    async save(command, message) {
      const outcome = await commitCommand(command, {
        planId,
        seen,
        draftKey: key,
        message,
        onRefused: setProblem,
      });
      if (isSaved(outcome)) leave();
      return outcome;
    },
    store: (write) =>
      write()
        .then(() => discardDraft(key))
        .then(leave, (error: Error) => setProblem(texts.refusals.writeFailed(error.message))),
  };
}
