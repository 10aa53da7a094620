import type { ReactElement } from 'react';

import { Chips } from '@/components/Input/Chips';
import { AppText } from '@/components/Text/AppText';
import type { Editor } from '@/domain/editor/editor';
import { standIdsOf } from '@/domain/editor/tool';
import type { MergeTool } from '@/domain/editor/tools/merge';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

interface Props {
  readonly editor: Editor<MergeTool>;
}

export function MergeOptions({ editor: { tool } }: Props): ReactElement | null {
  const { map, terms } = useTexts();
  const stands = useRecords((records) =>
    standIdsOf(tool).flatMap((id) => records.get('stand', id) ?? []),
  );
  if (!tool.otherId) return null;
  return (
    <>
      <AppText>{map.keepFrom}</AppText>
      <Chips
        label={map.keepFrom}
        choices={stands.map(({ id, number }) => ({ value: id, label: terms.standNamed(number) }))}
        selected={[tool.keptId]}
        onPress={(keptId) => dispatch({ type: 'choose', tool: { ...tool, keptId } })}
      />
    </>
  );
}
