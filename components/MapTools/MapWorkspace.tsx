import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { StandSheet } from '@/components/Stand/StandSheet';
import { NO_SKETCH } from '@/domain/editor/sketch';
import { hasCrosshair, sketchOf, standIdsOf } from '@/domain/editor/tool';
import { useEditor } from '@/hooks/useEditor';
import { useLocationPermission } from '@/hooks/useLocation';
import { useRecords, useSelectedStand } from '@/hooks/useRecords';
import { useTabBarRoom } from '@/hooks/useTabBarRoom';
import { useWideScreen } from '@/hooks/useWideScreen';
import { attachEditor } from '@/store/EditorStore';
import { attachWalkRecorder } from '@/store/walk-recorder';

import { CurrentStand } from './CurrentStand';
import { Legend } from './Legend';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { MapHeader } from './MapHeader';
import { MapLayout } from './MapLayout';
import { MapNotices } from './MapNotices';
import { OpenAtMyPosition } from './OpenAtMyPosition';
import { ScaleBar } from './ScaleBar';
import { Toolbar } from './Toolbar';
import { ToolGuide } from './ToolGuide';
import { ToolPanel } from './ToolPanel';
import { boxOfPlan, SWEDEN, useCameraFocus } from './useCameraFocus';
import { useMapCamera } from './useMapCamera';
import type { PlanScene } from './usePlanScene';

/** With less uncovered map than this, only the toolbar and the round buttons have room. */
const ROOM_FOR_SCALE = 220;
const ROOM_FOR_SHORTCUT = 150;
/** Of a phone's map: room for the header and the prompts that are likely to come. */
const TOP_SHARES = { granted: 0.2, asking: 0.26, denied: 0.26 } as const;

interface Props {
  readonly planId: string;
  readonly scene: PlanScene;
  readonly readOnly: boolean;
}

/** The map with everything that lies over it. */
export function MapWorkspace({ planId, scene, readOnly }: Props): ReactElement {
  useEffect(() => attachEditor(), []);
  useEffect(() => attachWalkRecorder(), []);
  const editor = useEditor(planId);
  const tool = editor?.tool;
  const selected = useSelectedStand();
  const planBox = useMemo(() => boxOfPlan(scene), [scene]);
  const view = useMapCamera(planBox ?? SWEDEN);
  useCameraFocus(view, editor);
  const { camera, control } = view;

  const permission = useLocationPermission();
  const wide = useWideScreen();
  const [legendWanted, setLegendWanted] = useState(false);
  const [locationDismissed, setLocationDismissed] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [sheetWidth, setSheetWidth] = useState(0);
  const sheetStand = !wide && !editor ? selected : undefined;
  const busy = !!editor || !!sheetStand;
  useTabBarRoom(busy);
  const legendShown = legendWanted && !busy;
  const stands = useRecords((records) => (tool ? records.all('stand') : []));
  const sketch = useMemo(() => (tool ? sketchOf(tool, stands) : NO_SKETCH), [tool, stands]);
  // Beside a result, the old outline is to be faint.
  const idInHand = tool && sketch.results.length === 0 ? standIdsOf(tool)[0] : undefined;

  return (
    <MapLayout
      onFrame={control.onFrame}
      hasCrosshair={!!tool && hasCrosshair(tool)}
      topShare={wide || busy || legendShown ? undefined : TOP_SHARES[permission]}
      map={
        <>
          <MapCanvas
            scene={scene}
            editor={editor}
            sketch={sketch}
            view={view}
            readOnly={readOnly}
            selectedId={tool ? idInHand : selected?.id}
          />
          {!planBox && <OpenAtMyPosition control={control} />}
        </>
      }
      top={editor ? <ToolGuide editor={editor} sketch={sketch} /> : <MapHeader />}
      notices={
        !busy &&
        !legendShown && (
          <MapNotices
            readOnly={readOnly}
            empty={scene.stands.length === 0}
            camera={camera}
            locationDismissed={locationDismissed}
            onDismissLocation={() => setLocationDismissed(true)}
          />
        )
      }
      shortcut={(room) => !busy && room >= ROOM_FOR_SHORTCUT && <CurrentStand />}
      toolbar={(room) => (
        <>
          {camera && room >= ROOM_FOR_SCALE && <ScaleBar metresPerPixel={camera.metresPerPixel} />}
          {!editor && !legendShown && !readOnly && (
            <Toolbar standId={selected?.id} offersPlot={!sheetStand} />
          )}
        </>
      )}
      buttons={(room) => (
        <MapButtons
          view={view}
          room={room}
          planBox={sheetStand ? undefined : (planBox ?? SWEDEN)}
          onLegend={busy ? undefined : () => setLegendWanted(!legendWanted)}
        />
      )}
      credit={camera && sheetStand && sheetHeight > 0 && <MapCredit box={camera.box} />}
      panel={
        editor ? (
          <ToolPanel editor={editor} sketch={sketch} view={view} />
        ) : (
          legendShown && <Legend onClose={() => setLegendWanted(false)} />
        )
      }
      sheet={
        sheetStand && (
          <StandSheet stand={sheetStand} onHeight={setSheetHeight} onWidth={setSheetWidth} />
        )
      }
      sheetCovers={sheetStand ? { bottom: sheetHeight, left: sheetWidth } : { bottom: 0, left: 0 }}
    />
  );
}
