import type { ReactElement } from 'react';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { AppText } from '@/components/Text/AppText';
import { useTexts } from '@/hooks/useTexts';
import type { StorageFault } from '@/types/storage.types';

interface Props {
  readonly fault: StorageFault;
  /** The system's own words, for the office when nothing else explains it. */
  readonly detail: string;
}

export function StorageFailure({ fault, detail }: Props): ReactElement {
  const texts = useTexts().common;
  return (
    <EmptyState
      icon="warning-outline"
      title={texts.storageFailedTitle}
      message={texts.storageFaults[fault]}
    >
      {fault === 'unknown' && <AppText variant="secondary">{detail}</AppText>}
    </EmptyState>
  );
}
