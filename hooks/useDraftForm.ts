import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Command } from '@/domain/commands/command';
import { isSaved } from '@/domain/sync/build-action';
import { discardDraft, useDraftStore } from '@/store/DraftStore';
import { showToast } from '@/store/ToastStore';

import { openForm, useFormDraft, type DraftOptions } from './useFormDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave, type SaveOutcome } from './useSave';
import { useTexts } from './useTexts';

interface Options<Values extends FieldValues> extends DraftOptions {
  readonly schema: z.ZodType<Values, FieldValues>;
  readonly initial: NoInfer<{ [Name in keyof Values]?: Values[Name] | null }>;
}

export interface DraftForm<Values extends FieldValues> {
  readonly form: UseFormReturn<FieldValues, unknown, Values>;
  readonly title: string;
  /** What the plan held when the form opened. Save only what differs from this. */
  readonly initial: DefaultValues<Values>;
  /** Why the last save did not go through. */
  readonly problem: string | undefined;
  /** Validates, then runs `onValid`; a second tap meanwhile is ignored. */
  submit(onValid: (values: Values) => Promise<unknown>): () => Promise<void>;
  /** Commits, and if that saved, closes the form or calls `onSaved` instead. */
  save<Stop extends { type: string } = never>(
    command: Command<Stop>,
    message?: string,
    onSaved?: () => void,
  ): Promise<SaveOutcome | Stop>;
  /** For what stays on the device: stores it, and closes the form if that worked. */
  store(write: () => Promise<void>): Promise<void>;
}

/** A form whose input survives a kill, asks before it is left, and saves through `commit`. */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const texts = useTexts();
  const commitCommand = useSave();
  const [problem, setProblem] = useState<string>();
  const busy = useRef(false);
  const [opening] = useState(() => openForm(options));
  const { key, planId } = opening;
  const form = useForm<FieldValues, unknown, Values>({
    resolver: zodResolver(options.schema),
    defaultValues: opening.found?.values ?? opening.initial,
    // Not on blur: a message that appears then moves the very control that is being tapped.
    mode: 'onChange',
  });

  // A refusal was about the values as they were.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setProblem(undefined) }),
    [form],
  );
  // The last save's toast would lie over the first field.
  useEffect(() => showToast(null), []);
  const unsaved = useDraftStore((state) => key in state.drafts);
  const leave = useLeaveGuard(unsaved, () => void discardDraft(key));
  const readSeen = useFormDraft(form, opening, options, {
    onDeclined: leave,
    onNotKept: () => setProblem(texts.forms.draftNotKept),
  });
  const { errors, isSubmitted } = form.formState;

  return {
    form,
    title: options.title(texts, form.getValues()),
    initial: opening.initial as DefaultValues<Values>,
    problem: isSubmitted && !isEmpty(errors) ? texts.forms.checkFields : problem,
    submit: (onValid) => async () => {
      if (busy.current) return;
      busy.current = true;
      setProblem(undefined);
      await form
        .handleSubmit(onValid)()
        .finally(() => (busy.current = false));
    },
    async save(command, message, onSaved = leave) {
      const outcome = await commitCommand(command, {
        planId,
        seen: readSeen(),
        draftKey: key,
        message,
        onRefused: setProblem,
      });
      if (isSaved(outcome)) onSaved();
      return outcome;
    },
    store: (write) =>
      write()
        .then(() => discardDraft(key))
        .then(leave, (error: Error) => setProblem(texts.refusals.writeFailed(error.message))),
  };
}
