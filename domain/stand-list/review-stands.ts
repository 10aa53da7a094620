import dayjs from 'dayjs';
import countBy from 'lodash/countBy';

import { listConcerns, type Concern } from '@/domain/rules/needs-attention';
import type { LastChange, StandChanges } from '@/domain/sync/last-change';

import type { ListedStand } from './listed-stand';
import { plainText } from './stand-number';

export const REVIEW_FLAGS = ['attention', 'today', 'thisWeek', 'colleague'] as const;
export type ReviewFlag = (typeof REVIEW_FLAGS)[number];

export interface ReviewedStand extends ListedStand {
  readonly concerns: readonly Concern[];
  readonly changes: StandChanges;
}

export function reviewStands(
  listed: readonly ListedStand[],
  changes: ReadonlyMap<string, StandChanges>,
  thisYear: number,
): ReviewedStand[] {
  const numbers = listed.map(({ stand }) => plainText(stand.number));
  const counts = countBy(numbers);
  return listed.map((each, index) => ({
    ...each,
    concerns: listConcerns({ ...each, hasRepeatedNumber: counts[numbers[index]] > 1 }, thisYear),
    changes: changes.get(each.stand.id) ?? {},
  }));
}

/** One period replaces the other. */
export function addFlag(flags: readonly ReviewFlag[], flag: ReviewFlag): ReviewFlag[] {
  const isPeriod = (each: ReviewFlag): boolean => each === 'today' || each === 'thisWeek';
  return [...flags.filter((each) => each !== flag && !(isPeriod(each) && isPeriod(flag))), flag];
}

/** The change that the flags ask about. */
export function pickChange(
  { changes }: ReviewedStand,
  flags: readonly ReviewFlag[],
): LastChange | undefined {
  return flags.includes('colleague') ? changes.byColleague : changes.last;
}

/** By the device's clock, and with weeks from Monday. */
function findStartMs(flags: readonly ReviewFlag[], now: Date): number | undefined {
  const today = dayjs(now).startOf('day');
  if (flags.includes('today')) return today.valueOf();
  if (flags.includes('thisWeek')) return today.subtract((today.day() + 6) % 7, 'day').valueOf();
  return flags.includes('colleague') ? -Infinity : undefined;
}

/** Every flag must hold, and "today" with "colleague" must be one and the same change. */
export function filterByReview(
  reviewed: readonly ReviewedStand[],
  flags: readonly ReviewFlag[],
  now: Date,
): ReviewedStand[] {
  const startMs = findStartMs(flags, now);
  return reviewed.filter((each) => {
    if (flags.includes('attention') && each.concerns.length === 0) return false;
    if (startMs === undefined) return true;
    const change = pickChange(each, flags);
    return !!change && Date.parse(change.at) >= startMs;
  });
}
