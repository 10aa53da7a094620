import { useEffect, useEffectEvent, useRef } from 'react';

import type { Editor } from '@/domain/editor/editor';
import { pathsOf } from '@/domain/editor/tool';
import { isRecording } from '@/domain/editor/walk';
import { rulerAt } from '@/domain/geometry/ruler';
import type { Position } from '@/domain/schema/polygon';

import type { MapCamera } from './useMapCamera';

const WIDEST_M_PER_PX = 1.5;
const CENTRED_WITHIN_PX = 60;

/** Keeps the end of a walk in view, unless the planner has moved the map away from it. */
export function useWalkCamera(editor: Editor, { camera, control }: MapCamera): void {
  const end =
    isRecording(editor) && editor.walk?.stepCount ? pathsOf(editor.tool)[0].at(-1) : undefined;
  const lastEnd = useRef<Position>(undefined);

  const follow = useEffectEvent((position: Position, previous?: Position) => {
    if (!camera) return;
    if (!previous) return control.goTo(position, Math.min(camera.metresPerPixel, WIDEST_M_PER_PX));
    const [wasPx, isPx] = [previous, position].map(
      (each) =>
        rulerAt(each).distanceM(each, control.sighted() ?? camera.centre) / camera.metresPerPixel,
    );
    if (isPx > CENTRED_WITHIN_PX && wasPx < 2 * CENTRED_WITHIN_PX) control.goTo(position);
  });
  useEffect(() => {
    if (end) follow(end, lastEnd.current);
    lastEnd.current = end;
  }, [end]);
}
