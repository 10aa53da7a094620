import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button runs `onBack` instead of leaving, while the calling screen is in front. */
export function useBackButton(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

/** A phone has no Escape, and the dialog takes Android's back button by itself. */
export function useDialogEscape(_onDismiss: () => unknown): void {}
