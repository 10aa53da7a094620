import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';

import { LocationSettingsButton } from './LocationSettingsButton';

/** Shows only while location is denied or switched off. */
export function LocationPrompt(): ReactElement | null {
  const { location } = useTexts();
  if (useLocationPermission() !== 'denied') return null;
  return (
    <Notice tone="warning" text={location.denied}>
      <LocationSettingsButton />
    </Notice>
  );
}
