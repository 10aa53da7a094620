import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { FieldGrid } from '@/components/Form/FieldGrid';
import { NumberField } from '@/components/Form/NumberField';
import { AppText } from '@/components/Text/AppText';
import { nameOf } from '@/constants/translations/bilingual';
import { mixIn, needsScaling, percentsOf, totalOf, type Percents } from '@/domain/forms/stand-form';
import { SPECIES_SHARE_FIELDS } from '@/domain/schema/stand';
import { useTexts } from '@/hooks/useTexts';

interface Props {
  readonly autoFocus: boolean;
  readonly onSubmit: () => unknown;
}

export function SpeciesMixFields({ autoFocus, onSubmit }: Props): ReactElement {
  const { terms, stands } = useTexts();
  const { setValue } = useFormContext();
  const percents: Percents = useWatch({ name: 'percents' });
  const total = Math.round(totalOf(percents));

  function scale(): void {
    setValue('percents', percentsOf(mixIn(percents)), { shouldValidate: true });
  }

  return (
    <Card>
      <AppText variant="card" role="heading">
        {terms.fields.speciesMix} · {total === 0 ? stands.notRecorded : stands.mixTotal(total)}
      </AppText>
      <FieldGrid>
        {Object.keys(percents).map((species, index) => (
          <NumberField
            key={species}
            name={`percents.${species}`}
            label={nameOf(terms.species, species)}
            spec={SPECIES_SHARE_FIELDS.percent}
            autoFocus={autoFocus && index === 0}
            onSubmit={onSubmit}
          />
        ))}
      </FieldGrid>
      {needsScaling(percents) ? (
        <Notice tone="warning" text={stands.mixOff(total)}>
          <Button label={stands.scaleMix} onPress={scale} />
        </Notice>
      ) : (
        <AppText variant="secondary">{stands.mixUnknown}</AppText>
      )}
    </Card>
  );
}
