import { useFocusEffect } from 'expo-router';
import pull from 'lodash/pull';
import { useCallback, useEffect, useEffectEvent } from 'react';

/** The open dialogs, with the topmost last. */
const dialogs: object[] = [];

/** Only the topmost dialog gets the key, or with none open, the screen. */
function listenForEscape(onEscape: () => unknown, dialog?: object): () => void {
  function onKey(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || dialogs.at(-1) !== dialog) return;
    if (dialog) event.stopImmediatePropagation();
    onEscape();
  }
  window.addEventListener('keydown', onKey, { capture: true });
  return () => window.removeEventListener('keydown', onKey, { capture: true });
}

/** In a browser, Escape is the back button. */
export function useBackButton(onBack: () => void): void {
  useFocusEffect(useCallback(() => listenForEscape(onBack), [onBack]));
}

export function useDialogEscape(onDismiss: () => unknown): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const dialog = {};
    dialogs.push(dialog);
    const stop = listenForEscape(() => dismiss(), dialog);
    return () => {
      stop();
      pull(dialogs, dialog);
    };
  }, []);
}
