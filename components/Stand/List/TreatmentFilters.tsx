import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Labelled } from '@/components/Input/Labelled';
import { nameOf } from '@/constants/translations/bilingual';
import { filterChoices } from '@/domain/stand-list/filter-choices';
import type { ListedStand } from '@/domain/stand-list/filter-stands';
import { useStandFilter } from '@/hooks/useStandList';
import { useTexts } from '@/hooks/useTexts';

import { FilterChips } from './FilterChips';

export function TreatmentFilters({ all }: { readonly all: readonly ListedStand[] }): ReactElement {
  const { terms, stands } = useTexts();
  const { fields } = terms;
  const filter = useStandFilter();
  const choices = useMemo(() => filterChoices(all, filter), [all, filter]);
  return (
    <Card>
      <Labelled label={fields.category}>
        <FilterChips
          criterion="categories"
          label={fields.category}
          values={choices.categories}
          nameOfValue={(category) => nameOf(terms.categories, category)}
        />
      </Labelled>
      <Labelled label={fields.season}>
        <FilterChips
          criterion="seasons"
          label={fields.season}
          values={choices.seasons}
          nameOfValue={(season) => nameOf(terms.seasons, season)}
        />
      </Labelled>
      <Labelled label={fields.plannedYear}>
        <FilterChips
          criterion="years"
          label={fields.plannedYear}
          values={choices.years}
          nameOfValue={(year) => String(year ?? stands.noYear)}
        />
      </Labelled>
    </Card>
  );
}
