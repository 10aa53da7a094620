import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useSyncStatus } from '@/hooks/useSync';
import { useTexts } from '@/hooks/useTexts';

export function SyncProblemNotice(): ReactElement | null {
  const { failures } = useTexts().sync;
  const failure = useSyncStatus((status) => status.problem?.failure);
  // No coverage is the normal state in the forest, not an error.
  return failure ? (
    <Notice tone={failure === 'network' ? 'info' : 'error'} text={failures[failure]} />
  ) : null;
}
