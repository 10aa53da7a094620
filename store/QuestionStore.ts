import { create } from 'zustand';

import type { Question } from '@/types/question.types';

interface QuestionState {
  readonly open: {
    readonly question: Question;
    readonly answer: (confirmed: boolean) => void;
  } | null;
}

export const useQuestionStore = create<QuestionState>(() => ({ open: null }));

/** Shows a dialog, and answers whether the user confirmed. */
export function ask(question: Question): Promise<boolean> {
  useQuestionStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useQuestionStore.setState({ open: null });
      resolve(confirmed);
    };
    useQuestionStore.setState({ open: { question, answer } });
  });
}
