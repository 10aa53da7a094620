import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import type { LocalPlan } from '@/domain/schema/plan';
import { useTexts } from '@/hooks/useTexts';
import { dismissNotices } from '@/store/restore-actions';
import { wordNotice } from '@/utils/word-notice';

interface Props {
  readonly local: LocalPlan;
  /** For a place that does not show which plan it is about. */
  readonly namesPlan?: boolean;
}

/** What sync did to a plan, until the planner has read it. */
export function PlanNotices({ local, namesPlan }: Props): ReactElement | null {
  const texts = useTexts();
  const { plan, notices = [] } = local;
  if (notices.length === 0) return null;
  const lines = notices.map((notice) => wordNotice(notice, texts));
  return (
    <Notice tone="info" text={(namesPlan ? [plan.name, ...lines] : lines).join('\n')}>
      <Button tone="grey" label={texts.restores.dismiss} onPress={() => dismissNotices(plan.id)} />
    </Notice>
  );
}
