'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { applyStandChanges } from '@/components/Map/scene/stand-changes';
import type { MapEngineProps, SceneLine, SceneStand } from '@/types/map-scene.types';

import { LeafletView } from './LeafletView';
import type { StandUpdate } from './stand-feed';

interface Props extends Omit<MapEngineProps, 'stands' | 'lines'> {
  /** Objects lose their identity on the bridge, so these count their changes. */
  readonly standsRevision: number;
  readonly linesRevision: number;
  readonly targetRevision: number;
  readonly pullStands: (pageSerial: number) => Promise<StandUpdate>;
  readonly pullLines: () => Promise<readonly SceneLine[]>;
  readonly dom?: DOMProps;
}

/** The page in Android's WebView. All its props cross the bridge on every render of its parent. */
export default function LeafletMap({
  standsRevision,
  linesRevision,
  targetRevision,
  pullStands,
  pullLines,
  target,
  ...scene
}: Props): ReactElement {
  const [stands, setStands] = useState<readonly SceneStand[]>([]);
  const [aim, setAim] = useState({ target, targetRevision });
  if (aim.targetRevision !== targetRevision) setAim({ target, targetRevision });

  const pulledSerial = useRef(Promise.resolve(0));
  const pull = useEffectEvent(async (serial: number) => {
    const update = await pullStands(serial);
    setStands((before) => applyStandChanges(update.continues ? before : [], update));
    return update.serial;
  });
  useEffect(() => {
    pulledSerial.current = pulledSerial.current.catch(() => 0).then((serial) => pull(serial));
  }, [standsRevision]);

  const [lines, setLines] = useState<readonly SceneLine[]>([]);
  const askForLines = useEffectEvent(() => pullLines());
  useEffect(() => {
    let isLatest = true;
    void askForLines().then((pulled) => isLatest && setLines(pulled));
    return () => void (isLatest = false);
  }, [linesRevision]);

  return <LeafletView {...scene} stands={stands} lines={lines} target={aim.target} />;
}
