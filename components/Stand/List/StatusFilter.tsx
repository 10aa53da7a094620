import countBy from 'lodash/countBy';
import xor from 'lodash/xor';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Button/Touchable';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, statusColors } from '@/constants/theme';
import { STAND_STATUSES } from '@/domain/schema/stand';
import type { ListedStand } from '@/domain/stand-list/filter-stands';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

/** Segments on a grey track, each with its number of stands. Several can be on. */
export function StatusFilter({ all }: { readonly all: readonly ListedStand[] }): ReactElement {
  const { terms } = useTexts();
  const statuses = useStandFilterStore((filter) => filter.statuses);
  const counts = useMemo(() => countBy(all, ({ stand }) => stand.status), [all]);
  return (
    <Inline role="group" aria-label={terms.fields.status} style={styles.track}>
      {STAND_STATUSES.map((status) => {
        const checked = statuses.includes(status);
        const color = checked ? colors.onDark : colors.text;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={checked}
            onPress={() => changeStandFilter({ statuses: xor(statuses, [status]) })}
            style={[styles.segment, checked && { backgroundColor: statusColors[status] }]}
          >
            <AppText variant="secondary" color={color}>
              {terms.statuses[status]}
            </AppText>
            <AppText variant="strong" color={color}>
              {counts[status] ?? 0}
            </AppText>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { gap: 3, padding: 3, borderRadius: radii.banner, backgroundColor: colors.divider },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});
