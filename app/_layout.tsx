import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/Layout/AppShell';
import { TapGuard } from '@/components/Layout/TapGuard';
import { useSessionStore } from '@/store/SessionStore';

export default function RootLayout(): ReactElement {
  const signedIn = useSessionStore((session) => session.phase === 'signedIn');
  return (
    <TapGuard>
      <AppShell>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </AppShell>
    </TapGuard>
  );
}
