import type { ReactElement } from 'react';

import { Notice } from '@/components/Feedback/Notice';
import { isAccurate } from '@/domain/rules/gps-fix';
import { useFormat, useTexts } from '@/hooks/useTexts';

export function PoorFixNotice({ accuracyM }: { readonly accuracyM?: number }): ReactElement | null {
  const { points } = useTexts();
  const format = useFormat();
  if (accuracyM === undefined || isAccurate(accuracyM)) return null;
  return <Notice tone="warning" text={points.poorFix(format.count(accuracyM))} />;
}
