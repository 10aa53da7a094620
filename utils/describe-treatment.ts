import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { Treatment } from '@/domain/schema/treatment';

/** Enough to tell two treatments of a stand apart: "Thinning 2029". */
export function nameTreatment({ category, plannedYear }: Treatment, { terms }: Texts): string {
  return `${nameOf(terms.categories, category)} ${plannedYear ?? ''}`.trim();
}

/** "Frozen ground · Priority 1 · 60%" */
export function describeTreatment(treatment: Treatment, { terms, common }: Texts): string {
  return [
    nameOf(terms.seasons, treatment.season),
    `${terms.fields.priority} ${treatment.priority}`,
    common.percent(treatment.areaSharePct),
  ].join(' · ');
}
