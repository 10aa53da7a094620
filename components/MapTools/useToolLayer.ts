import { useMemo, useRef, useState } from 'react';

import { placeOf, type Editor } from '@/domain/editor/editor';
import { handlesOf, type Handle } from '@/domain/editor/handles';
import { aimByEye, type Aim } from '@/domain/editor/snap';
import { cornersOfTool, pathsOf, sketchOf } from '@/domain/editor/tool';
import { isRecording } from '@/domain/editor/walk';
import { currentRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { showDragSketch } from '@/store/DragStore';
import { dispatch } from '@/store/EditorStore';
import type { Camera, PointDrag, ScenePoint } from '@/types/map-scene.types';

import { handleIdOf } from './editor-scene';

/** Points on the map, and what tapping and dragging them does. */
export interface PointLayer {
  readonly points: readonly ScenePoint[];
  onPointTap(id: string): void;
  onDrag(drag: PointDrag): void;
}

/** The open tool's handles, and the mark where its refusal applies. */
export function useToolLayer(editor: Editor | null, camera: Camera | undefined): PointLayer {
  const texts = useTexts().map;
  const held = useRef<{ hold: Handle; put: (aim: Aim) => Editor }>(null);
  // Where the held handle has snapped to.
  const [dragged, setDragged] = useState<Pick<ScenePoint, 'id' | 'position'>>();

  const handles = useMemo(
    () =>
      editor && camera && !isRecording(editor) ? handlesOf(editor.tool, editor.corner, camera) : [],
    [editor, camera],
  );
  const problemAt = placeOf(editor?.refusal);
  const points = useMemo(() => {
    const marks: ScenePoint[] = problemAt
      ? [{ id: 'problem', kind: 'problem', position: problemAt, name: texts.problemHere }]
      : [];
    return marks.concat(
      handles.map((handle) => ({
        id: handleIdOf(handle),
        kind: handle.kind,
        position: handle.position,
        name:
          handle.kind === 'handle' ? texts.cornerNamed(handle.corner.index + 1) : texts.addCorner,
        selected: handle.selected,
        tappable: true,
        draggable: true,
      })),
    );
  }, [handles, problemAt, texts]);

  const handleWith = (id: string): Handle | undefined =>
    handles.find((handle) => handleIdOf(handle) === id);

  return {
    points: dragged
      ? points.map((point) => (point.id === dragged.id ? { ...point, ...dragged } : point))
      : points,
    onPointTap(id) {
      const hold = handleWith(id);
      if (hold) dispatch({ type: 'tapHandle', hold });
    },
    onDrag({ id, position, phase }) {
      if (phase === 'start') {
        const hold = handleWith(id);
        const corners = editor && cornersOfTool(editor.tool);
        if (hold && corners)
          held.current = { hold, put: corners.takeHold(editor, hold, currentRecords()) };
        return;
      }
      if (!held.current || !camera) return;
      const { hold, put } = held.current;
      const aim = aimByEye(position, camera.metresPerPixel);
      if (phase === 'move') {
        const { tool, corner } = put(aim);
        if (corner) setDragged({ id, position: pathsOf(tool)[corner.ring][corner.index] });
        return showDragSketch(sketchOf(tool));
      }
      held.current = null;
      dispatch({ type: 'dropHandle', hold, aim });
      setDragged(undefined);
      showDragSketch(null);
    },
  };
}
