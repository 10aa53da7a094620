import { useMemo, type ReactElement } from 'react';

import { MapEngine } from '@/components/Map/MapEngine';
import { colors } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import { aimByEye } from '@/domain/editor/snap';
import { standAt } from '@/domain/geometry/stand-at';
import type { Position } from '@/domain/schema/polygon';
import { useBaseMap } from '@/hooks/useBaseMap';
import { useLocation } from '@/hooks/useLocation';
import { currentRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { useDragStore } from '@/store/DragStore';
import { selectTappedStand } from '@/store/SelectionStore';
import { guardTap } from '@/store/TapGuardStore';
import type { ScenePoint, SceneShape } from '@/types/map-scene.types';

import { aimTool } from './aim-tool';
import { gapShapesOf, shapesOf } from './editor-scene';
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
  const texts = useTexts().map;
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

  const { replaced } = sketch;
  const stands = useMemo(
    () =>
      scene.stands.map((stand) => {
        if (replaced?.[stand.id]) return { ...stand, geometry: replaced[stand.id] };
        return stand.id === selectedId ? { ...stand, selected: true } : stand;
      }),
    [scene.stands, replaced, selectedId],
  );

  const shapes: SceneShape[] = [
    ...scene.shapes,
    ...shapesOf(dragSketch ?? sketch),
    ...gapShapesOf(editor),
  ];
  const points: ScenePoint[] = [...planLayer.points, ...toolLayer.points];
  if (fix) {
    const { position, accuracyM: radiusM } = fix;
    points.push({ id: 'me', kind: 'myPosition', position, name: texts.myPosition });
    if (radiusM)
      shapes.push({ id: 'me', kind: 'circle', centre: position, radiusM, color: colors.mapAccent });
  }

  function onTap(position: Position): void {
    if (!editor) return selectTappedStand(standAt(currentRecords(), position)?.id ?? null);
    control.release();
    aimTool(editor.tool, 'tapMap', aimByEye(position, camera?.metresPerPixel ?? 0));
  }

  return (
    <MapEngine
      {...baseMap}
      stands={stands}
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
