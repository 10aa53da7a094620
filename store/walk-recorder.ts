import { isRecording } from '@/domain/editor/walk';
import { StepDetector } from '@/domain/walk/step-detector';

import { dispatch, useEditorStore } from './EditorStore';
import { holdLocation, useLocationStore } from './LocationStore';

function record(): () => void {
  const detector = new StepDetector();
  const letGo = holdLocation();
  const unsubscribe = useLocationStore.subscribe(({ fix }, before) => {
    const step = fix && fix !== before.fix ? detector.read(fix) : undefined;
    if (step) dispatch({ type: 'walkStep', step });
  });
  return () => {
    unsubscribe();
    letGo();
  };
}

/** Feeds GPS fixes to the open tool whenever it is recording, whichever screen is in front. */
export function attachWalkRecorder(): () => void {
  let stop: (() => void) | undefined;
  const unsubscribe = useEditorStore.subscribe(({ editor }) => {
    if (isRecording(editor)) stop ??= record();
    else {
      stop?.();
      stop = undefined;
    }
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}
