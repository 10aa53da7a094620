import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { EmptyState } from '@/components/Feedback/EmptyState';
import { BringAllForward } from '@/components/Work/BringAllForward';
import { spacing } from '@/constants/theme';
import type { StandList } from '@/hooks/useStandList';
import { useTexts } from '@/hooks/useTexts';

import { StandFilters } from './StandFilters';
import { StandListTotals } from './StandListTotals';

interface Props extends StandList, Pick<ViewProps, 'onLayout' | 'children'> {
  readonly isSideBySide?: boolean;
  readonly offersTable?: boolean;
}

/** The filters and the totals, above the cards or the table. */
export function StandListHeader({
  all,
  found,
  isSideBySide,
  offersTable,
  onLayout,
  children,
}: Props): ReactElement {
  const { stands } = useTexts();
  if (all.length === 0)
    return <EmptyState icon="map-outline" title={stands.noStands} message={stands.noStandsHint} />;

  const part = [styles.part, isSideBySide && styles.half];
  return (
    <View onLayout={onLayout} style={[styles.header, isSideBySide && styles.sideBySide]}>
      <View style={part}>
        <StandFilters all={all} foundCount={found.length} offersTable={offersTable} />
      </View>
      <View style={part}>
        {found.length > 0 ? (
          <StandListTotals all={all} found={found} />
        ) : (
          <EmptyState icon="search-outline" title={stands.noMatch} message={stands.noMatchHint} />
        )}
        <BringAllForward listed={found} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingTop: spacing.tight, paddingBottom: spacing.gap },
  sideBySide: { flexDirection: 'row' },
  part: { gap: spacing.gap },
  half: { flex: 1 },
});
