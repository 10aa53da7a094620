'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { applyStandChanges } from '@/components/Map/scene/stand-changes';
import type { MapEngineProps, SceneStand } from '@/types/map-scene.types';

import { LeafletView } from './LeafletView';
import type { StandUpdate } from './stand-feed';

interface Props extends Omit<MapEngineProps, 'stands'> {
  /** Objects lose their identity on the bridge, so these count their changes. */
  readonly standsRevision: number;
  readonly targetRevision: number;
  readonly pullStands: (pageSerial: number) => Promise<StandUpdate>;
  readonly dom?: DOMProps;
}

/** The page in Android's WebView. All its props cross the bridge on every render of its parent. */
export default function LeafletMap({
  standsRevision,
  targetRevision,
  pullStands,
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

  return <LeafletView {...scene} stands={stands} target={aim.target} />;
}
