import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/Card/SwitchRow';
import { AppText } from '@/components/Text/AppText';
import type { ToolOf } from '@/domain/editor/tool';
import { areaM2 } from '@/domain/geometry/area';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

/** Says that a trim left the free ground in pieces, and offers to keep them all. */
export function OffcutChoice({
  tool,
}: {
  readonly tool: ToolOf<'draw' | 'reshape'>;
}): ReactElement | null {
  const { map } = useTexts();
  const format = useFormat();
  const { offcuts = [], keepsOffcuts = false } = tool;
  if (offcuts.length === 0) return null;
  return (
    <>
      <AppText role="status" variant="strong">
        {map.inPieces(offcuts.length + 1)}
      </AppText>
      <SwitchRow
        label={map.keepOffcuts(offcuts.length, format.area(sumBy(offcuts, areaM2)))}
        value={keepsOffcuts}
        onChange={(on) => dispatch({ type: 'choose', tool: { ...tool, keepsOffcuts: on } })}
      />
    </>
  );
}
