import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/Card/SwitchRow';
import { Chips } from '@/components/Input/Chips';
import { AppText } from '@/components/Text/AppText';
import type { Editor } from '@/domain/editor/editor';
import type { MergeTool } from '@/domain/editor/tools/merge';
import { useRecord } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { MergePreview } from './MergePreview';

interface Props {
  readonly editor: Editor<MergeTool>;
}

export function MergeOptions({ editor: { tool } }: Props): ReactElement | null {
  const { map, terms } = useTexts();
  const first = useRecord('stand', tool.standId);
  const second = useRecord('stand', tool.otherId);
  if (!first || !second) return null;
  const [kept, other] = tool.keptId === first.id ? [first, second] : [second, first];
  const { keepsFigures = false } = tool;
  return (
    <>
      <AppText>{map.keepFrom}</AppText>
      <Chips
        label={map.keepFrom}
        choices={[first, second].map(({ id, number }) => ({
          value: id,
          label: terms.standNamed(number),
        }))}
        selected={[tool.keptId]}
        onPress={(keptId) => dispatch({ type: 'choose', tool: { ...tool, keptId } })}
      />
      <MergePreview kept={kept} other={other} keepsFigures={keepsFigures} />
      <SwitchRow
        label={map.keepFigures(kept.number)}
        value={keepsFigures}
        onChange={(on) => dispatch({ type: 'choose', tool: { ...tool, keepsFigures: on } })}
      />
    </>
  );
}
