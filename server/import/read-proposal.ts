import { removesWood, USUAL_CHAIN } from '@/domain/rules/treatment-steps';
import {
  PRIORITIES,
  TREATMENT_CATEGORIES,
  YEAR_RANGE,
  type FollowUp,
  type TreatmentCategory,
  type TreatmentFields,
} from '@/domain/schema/treatment';

import { plain } from './columns';
import { DOUBTS, type Doubt } from './doubts';
import { CATEGORY_NAMES } from './proposal-columns';
import type { Row } from './read-cells';

const CATEGORIES_BY_NAME = new Map(
  TREATMENT_CATEGORIES.flatMap((category) =>
    [category, ...CATEGORY_NAMES[category]].map((name) => [plain(name), category] as const),
  ),
);

/** Years after the felling, for the steps of a regeneration. */
const USUAL_YEARS = new Map<TreatmentCategory, number>([
  ['finalFelling', 0],
  ['regenerationCut', 0],
  ...USUAL_CHAIN.map(({ category, yearsAfter }) => [category, yearsAfter] as const),
]);

interface Step {
  readonly text: string;
  readonly category: TreatmentCategory;
  readonly year?: number;
  readonly priority?: TreatmentFields['priority'];
  readonly removalPct?: number;
  /** What its fields cannot hold, for the comment. */
  readonly unread: readonly string[];
}

function readStep(text: string, time = '', removalPct?: number): Step {
  const known = CATEGORIES_BY_NAME.get(plain(text));
  const category = known ?? 'other';
  const priority = plain(time) === 'snarast' ? 1 : PRIORITIES.find((each) => each === Number(time));
  // A period, such as 2027–2031, is due from its first year.
  const year = Number(time.match(/^\d{4}(?!\d)/)?.[0]);
  const isYear = year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
  const isTimeRead = !time || priority || (isYear && Number(time) === year);
  const isRemovalRead = !removalPct || removesWood(category);
  const details = [...(isTimeRead ? [] : [time]), ...(isRemovalRead ? [] : [`${removalPct} %`])];
  return {
    text,
    category,
    priority,
    year: isYear ? year : undefined,
    removalPct: (isRemovalRead && removalPct) || undefined,
    unread: known && details.length === 0 ? [] : [[text, ...details].join(', ')],
  };
}

function findYearsAfter(first: Step, step: Step): number | undefined {
  const [from, to] = step.year
    ? [first.year, step.year]
    : [first, step].map(({ category }) => USUAL_YEARS.get(category));
  return from !== undefined && to !== undefined && to >= from && to - from <= 150
    ? to - from
    : undefined;
}

export interface Proposal {
  readonly treatment?: Omit<TreatmentFields, 'standId'>;
  readonly doubts: readonly Doubt[];
}

/** A row's first treatment, for the whole stand, with a second and third as its follow-ups. */
export function readProposal({ proposal: cells }: Row): Proposal {
  const all = (['', '2', '3'] as const).flatMap((place) => {
    const text = cells[`treatment${place}`];
    return text ? readStep(text, cells[`time${place}`], cells[`removalPct${place}`]) : [];
  });
  // "No action" beside real work only fills a column, or covers the years until then.
  const work = all.filter(({ category }) => category !== 'noAction');
  const [first, ...later] = work.length > 0 ? work : all.slice(0, 1);
  if (!first) return { doubts: [] };

  const doubts: Doubt[] = [];
  let yearsAfter = 0;
  const followUps = later.map((step) => {
    const found = findYearsAfter(first, step);
    if (found === undefined) doubts.push(DOUBTS.followUpTime(step.text, step.year));
    yearsAfter = found ?? yearsAfter;
    const { category, removalPct } = step;
    return { category, yearsAfter, season: 'any', ...(removalPct && { removalPct }) } as FollowUp;
  });
  const comment = [first, ...later].flatMap(({ unread }) => unread).join('; ');
  const treatment = {
    category: first.category,
    season: 'any',
    priority: first.priority ?? 2,
    areaSharePct: 100,
    ...(first.year && { plannedYear: first.year }),
    ...(first.removalPct && { removalPct: first.removalPct }),
    ...(followUps.length > 0 && { followUps }),
    ...(comment && { comment }),
  } as const;
  return { treatment, doubts };
}
