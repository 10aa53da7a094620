import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export { CrashNotice as ErrorBoundary } from '@/components/Feedback/CrashNotice';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
