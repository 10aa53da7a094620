import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { QuestionDialog } from '@/components/Feedback/QuestionDialog';
import { ToastHost } from '@/components/Feedback/ToastHost';
import { colors, fonts } from '@/constants/theme';
import { usePageLanguage } from '@/hooks/usePageLanguage';
import { useAwakeWhileDownloading } from '@/hooks/useScreenAwake';
import { useTexts } from '@/hooks/useTexts';
import { startApp } from '@/store/session-actions';
import { useSessionStore } from '@/store/SessionStore';

import { StorageFailure } from './StorageFailure';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

const PAPER_THEME = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    surface: colors.card,
    surfaceVariant: colors.divider,
    error: colors.destructive,
  },
};

/** Providers, and the gate that keeps screens back until the stored data is open. */
export function AppShell({ children }: { readonly children: ReactNode }): ReactElement {
  const texts = useTexts().common;
  const { phase, storageProblem } = useSessionStore();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => void startApp(), []);
  usePageLanguage();
  useAwakeWhileDownloading();

  function content(): ReactNode {
    if (phase === 'starting' || !(fontsLoaded || fontError)) return null;
    if (phase === 'waitingForOtherTab')
      return (
        <EmptyState
          icon="copy-outline"
          title={texts.otherTabTitle}
          message={texts.otherTabMessage}
        />
      );
    if (phase === 'storageFailed' && storageProblem) return <StorageFailure {...storageProblem} />;
    return children;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <PaperProvider theme={PAPER_THEME}>
        <StatusBar style={phase === 'signedOut' ? 'light' : 'dark'} />
        {content()}
        <QuestionDialog />
      </PaperProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
