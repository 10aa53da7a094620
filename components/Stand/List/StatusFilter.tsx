import countBy from 'lodash/countBy';
import xor from 'lodash/xor';
import { useMemo, type ReactElement } from 'react';

import { statusColors } from '@/constants/theme';
import { STAND_STATUSES } from '@/domain/schema/stand';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import { useTexts } from '@/hooks/useTexts';
import { changeStandFilter, useStandFilterStore } from '@/store/StandFilterStore';

import { Segments } from './Segments';

export function StatusFilter({ all }: { readonly all: readonly ListedStand[] }): ReactElement {
  const { terms } = useTexts();
  const statuses = useStandFilterStore((filter) => filter.statuses);
  const counts = useMemo(() => countBy(all, ({ stand }) => stand.status), [all]);
  return (
    <Segments
      label={terms.fields.status}
      segments={STAND_STATUSES.map((status) => ({
        label: terms.statuses[status],
        count: counts[status] ?? 0,
        color: statusColors[status],
        isChecked: statuses.includes(status),
        onPress: () => changeStandFilter({ statuses: xor(statuses, [status]) }),
      }))}
    />
  );
}
