import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { TableField } from '@/components/Form/TableField';
import { AppText } from '@/components/Text/AppText';
import { measureSteps, removesWood } from '@/domain/rules/treatment-steps';
import type { Stand } from '@/domain/schema/stand';
import { treatmentFieldsSchema } from '@/domain/schema/treatment';
import { useProductiveHa } from '@/hooks/useProductiveHa';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeWood } from '@/utils/describe-treatment';

const cutSchema = treatmentFieldsSchema.pick({
  category: true,
  season: true,
  areaSharePct: true,
  removalPct: true,
});

interface Props {
  readonly stand: Stand;
  /** False while the treatment's ground is still to be chosen. */
  readonly showsWood: boolean;
}

/** How much a felling or thinning takes, and the wood that this gives. */
export function RemovalField({ stand, showsWood }: Props): ReactElement | null {
  const texts = useTexts();
  const { treatments } = texts;
  const format = useFormat();
  const productiveHa = useProductiveHa(stand);
  const values = useWatch();
  if (!removesWood(values.category)) return null;

  const cut = cutSchema.safeParse(values).data;
  const step = cut?.removalPct && showsWood ? measureSteps(cut, stand, productiveHa)[0] : undefined;
  return (
    <>
      <TableField name="removalPct" />
      {step && (
        <AppText variant="secondary">
          {step.removedM3 === null
            ? treatments.woodUnknown
            : treatments.wood(
                describeWood(step.removedM3, texts, format),
                format.area(step.areaHa * 10_000),
              )}
        </AppText>
      )}
    </>
  );
}
