import type { ReactElement } from 'react';

import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import type { Texts } from '@/constants/translations/catalogue';
import { canTrim, type Editor } from '@/domain/editor/editor';
import { isGrowing } from '@/domain/editor/paths';
import type { Sketch } from '@/domain/editor/sketch';
import { hasCorners } from '@/domain/editor/tool';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';
import { describeRefusal } from '@/utils/describe-refusal';

import { MapPill } from './MapPill';

function hintOf({ tool, corner }: Editor, { results }: Sketch): keyof Texts['map']['hints'] {
  if (corner) return 'corner';
  if (tool.kind === 'reshape' || (hasCorners(tool) && !isGrowing(tool))) return 'adjust';
  if (results.length === 0) return tool.kind;
  if (tool.kind === 'draw') return 'drawMore';
  return tool.kind === 'split' ? 'splitReady' : 'mergeReady';
}

interface Props {
  readonly editor: Editor;
  readonly sketch: Sketch;
}

/** Says what to do next, or why the last step was refused. */
export function ToolGuide({ editor, sketch }: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const { refusal } = editor;
  const reason =
    refusal &&
    ('reason' in refusal
      ? texts.map.refused[refusal.reason]
      : describeRefusal(refusal, texts, format));

  if (!reason) return <MapPill text={texts.map.hints[hintOf(editor, sketch)]} />;
  return (
    <Notice text={reason}>
      {canTrim(editor) && (
        <Button
          icon="crop-outline"
          label={texts.map.trim}
          onPress={() => dispatch({ type: 'trim' })}
        />
      )}
    </Notice>
  );
}
