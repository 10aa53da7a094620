import type { PlanNotice } from '@/domain/schema/plan';

import type { Wording } from './word-changes';
import { wordConsequence } from './word-conflicts';

export function wordNotice(notice: PlanNotice, wording: Wording): string {
  const { restores, conflicts } = wording.texts;
  switch (notice.type) {
    case 'restored':
      return restores.restored(notice.lostCount);
    case 'reconciled': {
      const lines = notice.consequences.map((each) => wordConsequence(each, wording));
      return [conflicts.reconciled, ...lines].join('\n');
    }
  }
}
