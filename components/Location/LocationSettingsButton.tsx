import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { useTexts } from '@/hooks/useTexts';

export function LocationSettingsButton(): ReactElement {
  const { location } = useTexts();
  return <Button icon="settings-outline" label={location.openSettings} onPress={openSettings} />;
}
