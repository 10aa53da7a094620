import { create } from 'zustand';

import type { Answer, Prompt, Question } from '@/types/question.types';
import { currentTexts } from './LanguageStore';

interface QuestionState {
  readonly open: {
    readonly prompt: Prompt;
    readonly answers: readonly Answer<unknown>[];
    /** Without an index, the dialog was dismissed. */
    readonly close: (index?: number) => void;
  } | null;
}

export const useQuestionStore = create<QuestionState>(() => ({ open: null }));

/** Shows a dialog, and gives the chosen answer's value, or undefined if it was dismissed. */
export function choose<Value>(
  prompt: Prompt,
  answers: readonly Answer<Value>[],
): Promise<Value | undefined> {
  useQuestionStore.getState().open?.close();
  return new Promise((resolve) => {
    const close = (index?: number): void => {
      useQuestionStore.setState({ open: null });
      resolve(index === undefined ? undefined : answers[index].value);
    };
    useQuestionStore.setState({ open: { prompt, answers, close } });
  });
}

/** Shows a dialog, and answers whether the user confirmed. */
export async function ask(question: Question): Promise<boolean> {
  const { cancelLabel, confirmLabel, destructive } = question;
  const isConfirmed = await choose(question, [
    { value: false, label: cancelLabel, tone: 'grey' },
    { value: true, label: confirmLabel, tone: destructive ? 'danger' : 'primary' },
  ]);
  return isConfirmed ?? false;
}

/** Answers whether unsaved work may be thrown away. */
export function askToDiscard(): Promise<boolean> {
  const { forms, common } = currentTexts();
  return ask({
    title: forms.leaveTitle,
    message: forms.leaveMessage,
    cancelLabel: forms.keepEditing,
    confirmLabel: common.discard,
    destructive: true,
  });
}
