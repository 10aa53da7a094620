import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card/Card';
import { NumberField } from '@/components/Form/NumberField';
import { TableField } from '@/components/Form/TableField';
import { SpeciesMixFields } from '@/components/Stand/Form/SpeciesMixFields';
import { AppText } from '@/components/Text/AppText';
import { isSameMix, mixIn, percentsOf } from '@/domain/forms/stand-form';
import { FIGURES_AFTER } from '@/domain/forms/work-form';
import { STAND_FIELDS, type Stand } from '@/domain/schema/stand';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeValue } from '@/utils/describe-field';

import { FigureChange } from './FigureChange';

interface Props {
  readonly stand: Stand;
  readonly onSubmit: () => unknown;
}

/** The stand before the work, beside inputs for what it is after. */
export function StandAfterFields({ stand, onSubmit }: Props): ReactElement {
  const texts = useTexts();
  const { terms, work } = texts;
  const format = useFormat();
  const [category, cuttingClass, percents] = useWatch({
    name: ['category', 'cuttingClass', 'percents'],
  });
  const isMixChanged = !isSameMix(percents, percentsOf(stand.speciesMix ?? []));
  const describeChange = (name: 'speciesMix' | 'cuttingClass', after: unknown): string => {
    const sides = [stand[name], after].map((each) =>
      describeValue(STAND_FIELDS[name], each, texts, format),
    );
    return `${terms.fields[name]}: ${sides.join(' → ')}`;
  };
  return (
    <>
      <Card>
        <AppText variant="card" role="heading">
          {work.beforeAndAfter}
        </AppText>
        {cuttingClass !== (stand.cuttingClass ?? null) && (
          <AppText>{describeChange('cuttingClass', cuttingClass)}</AppText>
        )}
        {isMixChanged && <AppText>{describeChange('speciesMix', mixIn(percents))}</AppText>}
        {FIGURES_AFTER.map((name) => (
          <FigureChange key={name} stand={stand} name={name}>
            <NumberField
              hideLabel
              name={name}
              label={terms.fields[name]}
              spec={STAND_FIELDS[name]}
              onSubmit={onSubmit}
            />
          </FigureChange>
        ))}
        <TableField name="cuttingClass" />
      </Card>
      {(category === 'planting' || isMixChanged) && (
        <SpeciesMixFields autoFocus={false} onSubmit={onSubmit} />
      )}
    </>
  );
}
