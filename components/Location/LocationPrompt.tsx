import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useIsLocationApproximate, useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';

import { LocationSettingsButton } from './LocationSettingsButton';

/** Shows only while location is denied, switched off or only approximate. */
export function LocationPrompt(): ReactElement | null {
  const { location } = useTexts();
  const isApproximate = useIsLocationApproximate();
  if (useLocationPermission() !== 'denied') return null;
  return (
    <Notice tone="warning" text={isApproximate ? location.approximate : location.denied}>
      <LocationSettingsButton />
    </Notice>
  );
}
