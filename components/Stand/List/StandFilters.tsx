import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Input } from '@/components/Input/Input';
import { Inline } from '@/components/Layout/Inline';
import { colors } from '@/constants/theme';
import { STAND_STATUSES } from '@/domain/schema/stand';
import { narrowsList, NO_FILTER, type ListedStand } from '@/domain/stand-list/filter-stands';
import { changeStandFilter, useStandFilter } from '@/hooks/useStandList';
import { useTexts } from '@/hooks/useTexts';

import { FilterChips } from './FilterChips';
import { TreatmentFilters } from './TreatmentFilters';

export function StandFilters({ all }: { readonly all: readonly ListedStand[] }): ReactElement {
  const { terms, stands } = useTexts();
  const filter = useStandFilter();
  const [open, setOpen] = useState(false);
  const hasTreatments = all.some(({ treatments }) => treatments.length > 0);
  return (
    <>
      <Input
        aria-label={stands.search}
        placeholder={stands.searchHint}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={filter.search}
        onChangeText={(search) => changeStandFilter({ search })}
        style={styles.search}
      />
      <FilterChips
        criterion="statuses"
        label={terms.fields.status}
        values={STAND_STATUSES}
        nameOfValue={(status) => terms.statuses[status]}
      />
      <Inline>
        {hasTreatments && (
          <Button
            tone="tinted"
            icon={open ? 'chevron-up' : 'funnel-outline'}
            label={stands.treatmentFilter}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.toggle}
          />
        )}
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
  search: { backgroundColor: colors.card },
  toggle: { flexGrow: 1 },
});
