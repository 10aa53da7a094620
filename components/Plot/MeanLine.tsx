import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { AppText } from '@/components/Text/AppText';
import { combinePlots } from '@/domain/plots/combine-plots';
import type { Plot } from '@/domain/plots/read-plot';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeCounts, describeStandardError } from '@/utils/describe-plot';

/** Tells the planner whether another plot is needed. */
export function MeanLine({ plots }: { readonly plots: readonly Plot[] }): ReactElement | null {
  const texts = useTexts();
  const format = useFormat();
  if (plots.length < 2) return null;
  const title = texts.plots.meanOf(plots.length);
  const told = compact([
    describeCounts(plots, texts, format),
    describeStandardError(combinePlots(plots), texts),
  ]);
  return (
    <AppText variant="secondary">
      <AppText variant="label">{title}:</AppText> {told.join(' · ')}
    </AppText>
  );
}
