import type { Texts } from '@/constants/translations/catalogue';
import type { PlanNotice } from '@/domain/schema/plan';

export function wordNotice(notice: PlanNotice, texts: Texts): string {
  switch (notice.type) {
    case 'restored':
      return texts.restores.restored(notice.lostCount);
  }
}
