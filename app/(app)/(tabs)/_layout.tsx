import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { BottomBar } from '@/components/Menu/BottomBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    />
  );
}
