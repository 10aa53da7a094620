import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useSyncStore } from '@/store/SyncStore';
import { wordProblem } from '@/utils/word-problem';

/** The server's message for these only says the same in English. */
const SELF_EXPLAINING = ['unauthorized', 'rateLimited', 'restored'];

export function SyncProblemNotice(): ReactElement | null {
  const texts = useTexts();
  const { failures, lastError } = texts.sync;
  const format = useFormat();
  const problem = useSyncStore((status) => status.problem);
  if (!problem) return null;
  const { failure, detail, at } = problem;
  // No coverage is the normal state in the forest, not an error.
  if (failure === 'network') return <Notice tone="info" text={failures.network} />;
  if (failure === 'appTooOld') return <Notice text={failures.appTooOld} />;
  const isTold = detail === failure || SELF_EXPLAINING.includes(failure);
  const reason = isTold ? failures[failure] : `${failures[failure]} ${wordProblem(detail, texts)}`;
  return <Notice text={lastError(format.moment(at), reason)} />;
}
