import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import { useTexts } from '@/hooks/useTexts';

/** A page cannot open the browser's settings, so it tells the way there. */
export function LocationSettingsButton(): ReactElement {
  const { location } = useTexts();
  const [shown, setShown] = useState(false);
  if (shown) return <AppText color={colors.warningText}>{location.browserSteps}</AppText>;
  return (
    <Button icon="settings-outline" label={location.showSteps} onPress={() => setShown(true)} />
  );
}
