import sum from 'lodash/sum';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { Chips } from '@/components/Input/Chips';
import { AppText } from '@/components/Text/AppText';
import { shareHolders } from '@/domain/rules/treatment-shares';
import { TREATMENT_FIELDS, type Treatment } from '@/domain/schema/treatment';
import { useTexts } from '@/hooks/useTexts';
import { nameTreatment } from '@/utils/describe-treatment';

const COMMON_SHARES = [25, 50, 75, 100];

interface Props {
  readonly others: readonly Treatment[];
  /** For a new treatment on a full stand, until the planner asks for another part. */
  readonly onApart?: () => void;
}

/** This treatment's share, and those of the others on the stand, which can be lowered with it. */
export function ShareFields({ others, onApart }: Props): ReactElement {
  const texts = useTexts();
  const { treatments, common } = texts;
  const { setValue } = useFormContext();
  const [category, ownShare, otherShares] = useWatch({
    name: ['category', 'areaSharePct', 'otherShares'],
  });
  if (category === 'noAction') return <Notice tone="info" text={treatments.wholeStand} />;

  if (onApart) {
    return (
      <Notice tone="info" text={treatments.shareUsedUp}>
        <Button tone="grey" label={treatments.apart} onPress={onApart} />
      </Notice>
    );
  }

  const holders = shareHolders(others);
  const shares = [ownShare, ...holders.map((each) => otherShares[each.id] ?? each.areaSharePct)];
  const totalPct = sum(shares.filter(Number.isInteger));

  return (
    <>
      <TableField name="areaSharePct" />
      <Chips
        label={treatments.commonShares}
        choices={COMMON_SHARES.map((value) => ({ value, label: common.percent(value) }))}
        selected={[ownShare]}
        onPress={(share) => setValue('areaSharePct', share, { shouldValidate: true })}
      />
      {holders.length > 0 && (
        <>
          <AppText variant="heading">{treatments.otherShares}</AppText>
          {holders.map((other) =>
            other.id in otherShares ? (
              <NumberField
                key={other.id}
                name={`otherShares.${other.id}`}
                label={nameTreatment(other, texts)}
                spec={TREATMENT_FIELDS.areaSharePct}
              />
            ) : (
              // It arrived after the form opened.
              <AppText key={other.id}>
                {nameTreatment(other, texts)}: {common.percent(other.areaSharePct)}
              </AppText>
            ),
          )}
          {totalPct > 100 ? (
            <Notice tone="warning" text={treatments.tooMuch(totalPct)} />
          ) : (
            <AppText variant="secondary">{treatments.total(totalPct)}</AppText>
          )}
        </>
      )}
    </>
  );
}
