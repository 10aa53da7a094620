import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import type { LocalPlan } from '@/domain/schema/plan';
import { useLoadedView } from '@/hooks/useLoadedView';
import { useFormat, useTexts } from '@/hooks/useTexts';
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
  const format = useFormat();
  const view = useLoadedView(notices.length > 0 ? plan.id : undefined);
  if (!view) return null;
  const lines = notices.map((notice) =>
    wordNotice(notice, { texts, format, records: view.records }),
  );
  return (
    <Notice tone="info" text={(namesPlan ? [plan.name, ...lines] : lines).join('\n')}>
      <Button tone="grey" label={texts.restores.dismiss} onPress={() => dismissNotices(plan.id)} />
    </Notice>
  );
}
