import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { askToDiscard } from '@/store/QuestionStore';
import { useSessionStore } from '@/store/SessionStore';

/** A page that was opened by its address has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/map');
}

/** Asks before a screen with unsaved work is left. Answers with a way to leave without asking. */
export function useLeaveGuard(unsaved: boolean, onDiscard: () => void): () => void {
  const navigation = useNavigation();
  const signedIn = useSessionStore((session) => session.phase === 'signedIn');
  const finished = useRef(false);

  usePreventRemove(unsaved && signedIn, async ({ data }) => {
    if (!finished.current) {
      if (!(await askToDiscard())) return;
      onDiscard();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    goBack();
  };
}
