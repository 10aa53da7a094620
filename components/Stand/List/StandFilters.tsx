import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { SearchField } from '@/components/Input/SearchField';
import { Inline } from '@/components/Layout/Inline';
import { narrowsList, NO_FILTER, type ListedStand } from '@/domain/stand-list/filter-stands';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

import { StatusFilter } from './StatusFilter';
import { TreatmentFilters } from './TreatmentFilters';

interface Props {
  readonly all: readonly ListedStand[];
  readonly foundCount: number;
}

export function StandFilters({ all, foundCount }: Props): ReactElement {
  const { stands } = useTexts();
  const filter = useStandFilterStore();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SearchField
        label={stands.search}
        value={filter.search}
        onChange={(search) => changeStandFilter({ search })}
      />
      <StatusFilter all={all} />
      <Inline>
        <Button
          tone={open ? 'primary' : 'tinted'}
          icon={open ? 'chevron-up' : 'funnel-outline'}
          label={open ? stands.showStands(foundCount) : stands.treatmentFilter}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.toggle}
        />
        {narrowsList(filter) && (
          <Button
            tone="grey"
            label={stands.clearFilters}
            onPress={() => changeStandFilter(NO_FILTER)}
          />
        )}
      </Inline>
      {open && <TreatmentFilters all={all} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexGrow: 1 },
});
