import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useQuestionStore } from '@/store/QuestionStore';

/** In a browser, Escape is the back button. An open dialog gets it first. */
export function useBackButton(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      function onKey({ key }: KeyboardEvent): void {
        if (key === 'Escape' && !useQuestionStore.getState().open) onBack();
      }
      window.addEventListener('keydown', onKey, { capture: true });
      return () => window.removeEventListener('keydown', onKey, { capture: true });
    }, [onBack]),
  );
}
