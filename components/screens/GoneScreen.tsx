import type { ReactElement } from 'react';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { useTexts } from '@/hooks/useTexts';

/** For an address whose record the open plan does not hold. */
export function GoneScreen(): ReactElement {
  const { common } = useTexts();
  return (
    <Screen subPage title={common.appName}>
      <EmptyState icon="help-outline" title={common.goneTitle} message={common.goneMessage} />
    </Screen>
  );
}
