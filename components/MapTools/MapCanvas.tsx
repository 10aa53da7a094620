import { useMemo, type ReactElement } from 'react';

import { MapEngine } from '@/components/Map/MapEngine';
import { colors } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import { aimByEye } from '@/domain/editor/snap';
import { lineIdOf } from '@/domain/editor/tool';
import type { Position } from '@/domain/schema/polygon';
import { useBaseMap } from '@/hooks/useBaseMap';
import { useLocation } from '@/hooks/useLocation';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useDragStore } from '@/store/DragStore';
import { guardTap } from '@/store/TapGuardStore';
import type { ScenePoint, SceneShape } from '@/types/map-scene.types';

import { aimTool } from './aim-tool';
import { gapShapesOf, shapesOf } from './editor-scene';
import { tapPlan } from './tap-plan';
import type { MapCamera } from './useMapCamera';
import { usePlanPointLayer } from './usePlanPointLayer';
import type { PlanScene } from './usePlanScene';
import { useToolLayer } from './useToolLayer';

/** At this scale a plot of the usual radius is about as large as its sign. */
const PLOT_SIGNS_BELOW_M_PER_PX = 1;

interface Props {
  readonly scene: PlanScene;
  readonly selectedId: string | undefined;
  readonly editor: Editor | null;
  readonly sketch: Sketch;
  readonly view: MapCamera;
  readonly readOnly: boolean;
}

/** The map itself. GPS fixes and drag frames redraw this, but leave its list of stands alone. */
export function MapCanvas({
  scene,
  selectedId,
  editor,
  sketch,
  view: { target, camera, control },
  readOnly,
}: Props): ReactElement {
  const texts = useTexts();
  const format = useFormat();
  const baseMap = useBaseMap();
  const { fix } = useLocation();
  const dragSketch = useDragStore((drag) => drag.sketch);
  const toolLayer = useToolLayer(editor, camera);
  const planLayer = usePlanPointLayer(scene.points, {
    showsPlots: !editor && !!camera && camera.metresPerPixel < PLOT_SIGNS_BELOW_M_PER_PX,
    metresPerPixel: camera?.metresPerPixel ?? 0,
    tappable: !editor,
    draggable: !editor && !readOnly,
  });
  const layer = editor ? toolLayer : planLayer;

  const { replaced, results } = sketch;
  // As one text, so that a walk's every step does not redraw the stands.
  const sketchedIds = results.map(({ standId }) => standId).join('');
  const stands = useMemo(
    () =>
      scene.stands.map((saved) => {
        // Its own colour would mix with the sketch's, which the panel's swatches name.
        const stand = sketchedIds.includes(saved.id) ? { ...saved, color: colors.card } : saved;
        if (replaced?.[stand.id]) return { ...stand, geometry: replaced[stand.id] };
        return stand.id === selectedId ? { ...stand, selected: true } : stand;
      }),
    [scene.stands, replaced, selectedId, sketchedIds],
  );

  const lineInHand = editor && lineIdOf(editor.tool);
  const lines = useMemo(
    () => scene.lines.filter(({ id }) => id !== lineInHand),
    [scene.lines, lineInHand],
  );

  const shapes: SceneShape[] = [
    ...scene.shapes,
    ...shapesOf(dragSketch ?? sketch),
    ...gapShapesOf(editor),
  ];
  const points: ScenePoint[] = [...planLayer.points, ...toolLayer.points];
  if (fix) {
    const { position, accuracyM: radiusM } = fix;
    points.push({ id: 'me', kind: 'myPosition', position, name: texts.map.myPosition });
    if (radiusM)
      shapes.push({ id: 'me', kind: 'circle', centre: position, radiusM, color: colors.mapAccent });
  }

  function onTap(position: Position): void {
    const metresPerPixel = camera?.metresPerPixel ?? 0;
    if (!editor) return void tapPlan(position, metresPerPixel, texts, format);
    control.release();
    aimTool(editor.tool, 'tapMap', aimByEye(position, metresPerPixel));
  }

  return (
    <MapEngine
      {...baseMap}
      stands={stands}
      lines={lines}
      shapes={shapes}
      points={points}
      target={target}
      onCamera={control.onCamera}
      onTap={(position) => guardTap(() => onTap(position))}
      onPointTap={(id) => {
        control.release();
        guardTap(() => layer.onPointTap(id));
      }}
      onDrag={(drag) => {
        control.release();
        layer.onDrag(drag);
      }}
    />
  );
}
