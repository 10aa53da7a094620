import xor from 'lodash/xor';
import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { filterChoices } from '@/domain/stand-list/filter-choices';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

import { criteriaOf } from './criteria';

export function MoreFilters({ all }: { readonly all: readonly ListedStand[] }): ReactElement {
  const texts = useTexts();
  const filter = useStandFilterStore();
  const choices = useMemo(() => filterChoices(all, filter), [all, filter]);
  return (
    <Card>
      {criteriaOf(texts).map(({ key, label, nameOfValue }) =>
        choices[key].length === 0 ? null : (
          <Labelled key={key} label={label}>
            <Chips
              multiple
              label={label}
              choices={choices[key].map((value) => ({ value, label: nameOfValue(value) }))}
              selected={filter[key]}
              onPress={(value) => changeStandFilter({ [key]: xor(filter[key], [value]) })}
            />
          </Labelled>
        ),
      )}
    </Card>
  );
}
