import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { SearchField } from '@/components/Input/SearchField';
import { Inline } from '@/components/Layout/Inline';
import { spacing } from '@/constants/theme';
import { narrowsList, NO_FILTER } from '@/domain/stand-list/filter-stands';
import type { ReviewedStand } from '@/domain/stand-list/review-stands';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

import { MoreFilters } from './MoreFilters';
import { ReviewFilter } from './ReviewFilter';
import { StatusFilter } from './StatusFilter';

interface Props {
  readonly all: readonly ReviewedStand[];
  readonly foundCount: number;
  readonly offersTable?: boolean;
}

export function StandFilters({ all, foundCount, offersTable }: Props): ReactElement {
  const { stands, review } = useTexts();
  const filter = useStandFilterStore();
  const [open, setOpen] = useState(false);
  return (
    <>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            label={stands.search}
            value={filter.search}
            onChange={(search) => changeStandFilter({ search })}
          />
        </View>
        {offersTable && (
          <Button
            tone="tinted"
            icon="grid-outline"
            label={review.table}
            onPress={() => router.push('/stands')}
          />
        )}
      </View>
      <StatusFilter all={all} />
      <ReviewFilter all={all} />
      <Inline>
        <Button
          tone={open ? 'primary' : 'tinted'}
          icon={open ? 'chevron-up' : 'funnel-outline'}
          label={open ? stands.showStands(foundCount) : review.moreFilters}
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
      {open && <MoreFilters all={all} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.tight },
  search: { flex: 1 },
  toggle: { flexGrow: 1 },
});
