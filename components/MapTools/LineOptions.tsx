import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/Card/SwitchRow';
import { Chips } from '@/components/Input/Chips';
import type { Editor } from '@/domain/editor/editor';
import { withLineKind, type LineTool } from '@/domain/editor/tools/line';
import { isRecording } from '@/domain/editor/walk';
import { LINE_KINDS } from '@/domain/schema/plan-line';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

const choose = (tool: LineTool): void => dispatch({ type: 'step', tool });

/** A saved line's kind is changed in its form. */
export function LineOptions({
  editor,
}: {
  readonly editor: Editor<LineTool>;
}): ReactElement | null {
  const { terms, lines } = useTexts();
  const { tool } = editor;
  if (isRecording(editor)) return null;
  return (
    <>
      {!tool.lineId && (
        <Chips
          label={terms.fields.kind}
          choices={LINE_KINDS.map((value) => ({ value, label: terms.lineKinds[value] }))}
          selected={[tool.lineKind]}
          onPress={(kind) => kind !== tool.lineKind && choose(withLineKind(tool, kind))}
        />
      )}
      {(tool.lineKind === 'propertyBoundary' || tool.isClosed) && (
        <SwitchRow
          label={lines.closed}
          value={tool.isClosed}
          onChange={(isClosed) => choose({ ...tool, isClosed, edited: true })}
        />
      )}
    </>
  );
}
