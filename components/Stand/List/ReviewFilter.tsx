import without from 'lodash/without';
import { useMemo, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import {
  addFlag,
  filterByReview,
  REVIEW_FLAGS,
  type ReviewedStand,
} from '@/domain/stand-list/review-stands';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

import { Segments } from './Segments';

/** Each count is of the stands that also meet the segments that are on. */
export function ReviewFilter({ all }: { readonly all: readonly ReviewedStand[] }): ReactElement {
  const { review } = useTexts();
  const flags = useStandFilterStore((filter) => filter.review);
  const counts = useMemo(
    () => REVIEW_FLAGS.map((flag) => filterByReview(all, addFlag(flags, flag), new Date()).length),
    [all, flags],
  );
  return (
    <Segments
      label={review.title}
      segments={REVIEW_FLAGS.map((flag, index) => ({
        label: review.flags[flag],
        count: counts[index],
        color: flag === 'attention' ? colors.warningText : colors.accentText,
        isChecked: flags.includes(flag),
        onPress: () =>
          changeStandFilter({
            review: flags.includes(flag) ? without(flags, flag) : addFlag(flags, flag),
          }),
      }))}
    />
  );
}
