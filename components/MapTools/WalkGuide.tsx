import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import type { Editor } from '@/domain/editor/editor';
import { pathsOf } from '@/domain/editor/tool';
import { isRecording, listGaps } from '@/domain/editor/walk';
import { isAccurate } from '@/domain/rules/gps-fix';
import { measurePathM } from '@/domain/walk/track';
import { useFreshFix } from '@/hooks/useLocation';
import { useFormat, useTexts } from '@/hooks/useTexts';

import { GuidePill } from './GuidePill';

/** Says how the walk is going. Once it is finished, only its gaps are added to the tool's `hint`. */
export function WalkGuide({
  editor,
  hint,
}: {
  readonly editor: Editor;
  readonly hint: string;
}): ReactElement {
  const texts = useTexts().walk;
  const format = useFormat();
  const fix = useFreshFix();
  const length = format.length(measurePathM(pathsOf(editor.tool)[0]));
  const gaps = listGaps(editor);
  const states = {
    recording: texts.recording(length),
    paused: texts.paused(length),
    finished: hint,
  };
  const isBlind = isRecording(editor) && !(fix && isAccurate(fix.accuracyM));
  const lines = [
    isBlind ? texts.noPosition : states[editor.walk?.status ?? 'finished'],
    ...(gaps.length > 0 ? [texts.gaps(gaps.length, format.length(sumBy(gaps, measurePathM)))] : []),
  ];
  return <GuidePill text={lines.join('\n')} />;
}
