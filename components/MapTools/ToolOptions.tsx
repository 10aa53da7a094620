import type { ComponentType, ReactElement } from 'react';

import { SwitchRow } from '@/components/Card/SwitchRow';
import type { Editor } from '@/domain/editor/editor';
import type { Tool, ToolOf } from '@/domain/editor/tool';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { MergeOptions } from './MergeOptions';

interface Props<T extends Tool = Tool> {
  readonly editor: Editor<T>;
}

function ReshapeOptions({ editor }: Props): ReactElement {
  return (
    <SwitchRow
      label={useTexts().map.moveNeighbours}
      value={editor.moveNeighbours}
      onChange={(on) => dispatch({ type: 'moveNeighbours', on })}
    />
  );
}

const OPTIONS: { [Kind in Tool['kind']]: ComponentType<Props<ToolOf<Kind>>> | null } = {
  pick: null,
  draw: null,
  reshape: ReshapeOptions,
  redraw: null,
  split: null,
  merge: MergeOptions,
  marker: null,
  symbol: null,
};

/** The part of the panel that is the open tool's own. */
export function ToolOptions({ editor }: Props): ReactElement | null {
  const Options = OPTIONS[editor.tool.kind] as ComponentType<Props> | null;
  return Options && <Options editor={editor} />;
}
