import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import { CUTTING_CLASSES, GOAL_CLASSES, STAND_STATUSES } from '@/domain/schema/stand';
import { TREATMENT_CATEGORIES } from '@/domain/schema/treatment';

import { pickChange, type ReviewedStand, type ReviewFlag } from './review-stands';
import { countingKey } from './stand-number';

type SortValue = string | number | null | undefined;
type ReadValue = (listed: ReviewedStand, flags: readonly ReviewFlag[]) => SortValue;

/** A newer server's value comes after the known ones. */
function rankIn(values: readonly string[], value: string | null | undefined): SortValue {
  if (!value) return null;
  return values.includes(value) ? values.indexOf(value) : values.length;
}

/** By the year that it is due, then by category. Those with no year come after. */
function rankTreatment({ treatments: [first] }: ReviewedStand): SortValue {
  if (!first) return null;
  const year = first.category === 'noAction' ? 9999 : (first.plannedYear ?? 9998);
  return year * 100 + TREATMENT_CATEGORIES.indexOf(first.category);
}

const SORT_VALUES = {
  number: ({ stand }) => countingKey(stand.number),
  attention: ({ concerns }) => concerns.length,
  status: ({ stand }) => rankIn(STAND_STATUSES, stand.status),
  parcel: ({ stand }) => (stand.parcel ? countingKey(stand.parcel) : null),
  areaHa: ({ stand }) => stand.areaHa,
  goalClass: ({ stand }) => rankIn(GOAL_CLASSES, stand.goalClass),
  cuttingClass: ({ stand }) => rankIn(CUTTING_CLASSES, stand.cuttingClass),
  siteIndex: ({ stand }) => (stand.siteIndex ? countingKey(stand.siteIndex) : null),
  ageYears: ({ stand }) => stand.ageYears,
  meanHeightM: ({ stand }) => stand.meanHeightM,
  volumeM3ha: ({ stand }) => stand.volumeM3ha,
  treatment: rankTreatment,
  changed: (listed, flags) => pickChange(listed, flags)?.at,
} satisfies Record<string, ReadValue>;

export type SortColumn = keyof typeof SORT_VALUES;

export interface StandOrder {
  readonly by: SortColumn;
  readonly isDescending: boolean;
}

export const BY_NUMBER: StandOrder = { by: 'number', isDescending: false };

/** The same column again turns the order. The latest change and the most concerns come first. */
export function nextOrder(order: StandOrder, by: SortColumn): StandOrder {
  const startsDescending = by === 'changed' || by === 'attention';
  return { by, isDescending: order.by === by ? !order.isDescending : startsDescending };
}

/** Takes stands in number order, which equal values keep. Unknown values are last either way. */
export function sortStands(
  listed: readonly ReviewedStand[],
  { by, isDescending }: StandOrder,
  flags: readonly ReviewFlag[],
): readonly ReviewedStand[] {
  if (by === 'number' && !isDescending) return listed;
  const read: ReadValue = SORT_VALUES[by];
  const [known, unknown] = partition(
    listed.map((each) => ({ each, value: read(each, flags) ?? null })),
    ({ value }) => value !== null,
  );
  const sorted = orderBy(known, 'value', isDescending ? 'desc' : 'asc');
  return [...sorted, ...unknown].map(({ each }) => each);
}
