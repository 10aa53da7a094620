import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { STEM_PLOT_RADII_M } from '@/domain/estimates/stems';
import { useFormat, useTexts } from '@/hooks/useTexts';

/** Any other radius is typed among the plot's details, and is told here too. */
export function RadiusChips(): ReactElement {
  const { plots, terms } = useTexts();
  const format = useFormat();
  const { setValue } = useFormContext();
  const radiusM: unknown = useWatch({ name: 'radiusM' });
  const label =
    typeof radiusM === 'number'
      ? plots.stemsWithin(format.number(radiusM), format.count(Math.PI * radiusM ** 2))
      : plots.stemRadius;
  return (
    <Labelled label={label}>
      <Chips
        label={plots.stemRadius}
        choices={STEM_PLOT_RADII_M.map((value) => ({
          value,
          label: `${format.number(value)} ${terms.units.m}`,
        }))}
        selected={[radiusM]}
        onPress={(next) => setValue('radiusM', next, { shouldValidate: true })}
      />
    </Labelled>
  );
}
