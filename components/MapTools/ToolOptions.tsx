import type { ComponentType, ReactElement } from 'react';

import { SwitchRow } from '@/components/Card/SwitchRow';
import { AppText } from '@/components/Text/AppText';
import type { Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import type { Tool, ToolOf } from '@/domain/editor/tool';
import { useRecord } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { BoundaryTrim } from './BoundaryTrim';
import { LineOptions } from './LineOptions';
import { MergeOptions } from './MergeOptions';
import { OffcutChoice } from './OffcutChoice';
import { WorkPartOptions } from './WorkPartOptions';

interface Props<T extends Tool = Tool> {
  readonly editor: Editor<T>;
  readonly sketch: Sketch;
}

function DrawOptions({ editor, sketch }: Props<ToolOf<'draw'>>): ReactElement {
  const { map } = useTexts();
  const source = useRecord('stand', sketch.sourceId);
  return (
    <>
      <BoundaryTrim editor={editor} />
      {source && <AppText variant="secondary">{map.startsAs(source.number)}</AppText>}
      <OffcutChoice tool={editor.tool} />
    </>
  );
}

function ReshapeOptions({ editor }: Props<ToolOf<'reshape'>>): ReactElement {
  return (
    <>
      <BoundaryTrim editor={editor} />
      <SwitchRow
        label={useTexts().map.moveNeighbours}
        value={editor.moveNeighbours}
        onChange={(on) => dispatch({ type: 'moveNeighbours', on })}
      />
      <OffcutChoice tool={editor.tool} />
    </>
  );
}

const OPTIONS: { [Kind in Tool['kind']]: ComponentType<Props<ToolOf<Kind>>> | null } = {
  pick: null,
  draw: DrawOptions,
  reshape: ReshapeOptions,
  redraw: null,
  split: null,
  workPart: WorkPartOptions,
  merge: MergeOptions,
  marker: null,
  symbol: null,
  line: LineOptions,
};

/** The part of the panel that is the open tool's own. */
export function ToolOptions({ editor, sketch }: Props): ReactElement | null {
  const Options = OPTIONS[editor.tool.kind] as ComponentType<Props> | null;
  return Options && <Options editor={editor} sketch={sketch} />;
}
