import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { Chips } from '@/components/Input/Chips';
import type { StandFilter } from '@/domain/stand-list/filter-stands';
import { changeStandFilter, useStandFilter } from '@/hooks/useStandList';

interface Props<Criterion extends Exclude<keyof StandFilter, 'search'>> {
  readonly criterion: Criterion;
  readonly label: string;
  readonly values: StandFilter[Criterion];
  readonly nameOfValue: (value: StandFilter[Criterion][number]) => string;
}

/** Switches the values of one of the list's criteria on and off. */
export function FilterChips<Criterion extends Exclude<keyof StandFilter, 'search'>>({
  criterion,
  label,
  values,
  nameOfValue,
}: Props<Criterion>): ReactElement {
  const selected = useStandFilter((filter) => filter[criterion]);
  return (
    <Chips
      multiple
      label={label}
      choices={values.map((value) => ({ value, label: nameOfValue(value) }))}
      selected={selected}
      onPress={(value) => changeStandFilter({ [criterion]: xor(selected, [value]) })}
    />
  );
}
