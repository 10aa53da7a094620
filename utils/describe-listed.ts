import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { isOverdue, listSteps } from '@/domain/rules/treatment-steps';
import type { Treatment } from '@/domain/schema/treatment';
import type { LastChange } from '@/domain/sync/last-change';

/** The first of the treatments, and how many steps come after it. */
export function describeUrgent(treatments: readonly Treatment[], texts: Texts): string {
  const { terms, stands, common } = texts;
  if (treatments.length === 0) return stands.noTreatment;
  const [{ category, season, plannedYear, areaSharePct }] = treatments;
  const moreCount = treatments.flatMap(listSteps).length - 1;
  const facts = [
    nameOf(terms.categories, category),
    plannedYear,
    isOverdue(treatments[0], new Date().getFullYear()) && texts.treatments.overdue,
    season !== 'any' && nameOf(terms.seasons, season),
    areaSharePct < 100 && common.percent(areaSharePct),
    moreCount > 0 && stands.moreTreatments(moreCount),
  ];
  return facts.filter(Boolean).join(' · ');
}

export function nameAuthor({ by }: LastChange, myEmail: string, { history }: Texts): string {
  return by && by !== myEmail ? by : history.you;
}
