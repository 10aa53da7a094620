import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { findDisagreeingEstimate, latitudeOf } from '@/domain/estimates/volume';
import { mixIn, standFormSchema } from '@/domain/forms/stand-form';
import type { Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeFigure } from '@/utils/describe-field';

const stockSchema = standFormSchema.pick({
  volumeM3ha: true,
  basalAreaM2: true,
  meanHeightM: true,
  meanDiameterCm: true,
  percents: true,
});

/** Points out a volume that the form's other figures do not bear out. */
export function VolumeNotice({ stand }: { readonly stand: Stand }): ReactElement | null {
  const texts = useTexts();
  const { estimates } = texts.plots;
  const format = useFormat();
  const { setValue } = useFormContext();
  const { data } = stockSchema.safeParse(useWatch());
  const estimate =
    data &&
    findDisagreeingEstimate({ ...data, speciesMix: mixIn(data.percents) }, latitudeOf(stand));
  if (!data || estimate === undefined) return null;
  const [typed, estimated] = [data.volumeM3ha, estimate].map((value) =>
    describeFigure('volumeM3ha', value, texts, format),
  );
  return (
    <Notice tone="warning" text={estimates.disagrees(typed, estimated)}>
      <Button
        label={estimates.take(estimated)}
        onPress={() => setValue('volumeM3ha', estimate, { shouldValidate: true })}
      />
    </Notice>
  );
}
