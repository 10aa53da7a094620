import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { isOverdue, listSteps } from '@/domain/rules/treatment-steps';
import { byLandUseClass } from '@/domain/schema/land-use';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import type { LastChange } from '@/domain/sync/last-change';

export type ProposedGround = Pick<ListedStand, 'treatments' | 'landUse'>;

/** Ground with no productive forest lacks no proposal, so it says what it is. */
function describeUntreated({ landUse }: ProposedGround, { terms, stands }: Texts): string {
  const held = byLandUseClass(landUse).filter(({ areaHa }) => areaHa > 0);
  const classes = uniq(held.map((row) => row.class));
  if (classes.length === 0 || classes.includes('productiveForest')) return stands.noTreatment;
  return classes.map((each) => nameOf(terms.landUse, each)).join(' · ');
}

/** The first of the treatments, and how many steps come after it. */
export function describeUrgent(ground: ProposedGround, texts: Texts): string {
  const { treatments } = ground;
  const { terms, stands, common } = texts;
  if (treatments.length === 0) return describeUntreated(ground, texts);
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
