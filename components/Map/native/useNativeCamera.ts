import { useEffect, useEffectEvent, useState, type RefCallback } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';

import { cameraOf, type Viewport } from '@/components/Map/scene/viewport';
import type { MapEngineProps } from '@/types/map-scene.types';

import { CameraDriver } from './camera-driver';

interface NativeCamera {
  /** What the map showed when it last came to rest. */
  readonly viewport: Viewport | undefined;
  readonly moving: boolean;
  readonly mapProps: MapViewProps & { readonly ref: RefCallback<MapView> };
}

export function useNativeCamera({
  target,
  onCamera,
}: Pick<MapEngineProps, 'target' | 'onCamera'>): NativeCamera {
  const [moving, setMoving] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const [driver] = useState(
    () =>
      new CameraDriver({
        onMove: () => setMoving(true),
        onRest(measured) {
          setViewport(measured);
          setMoving(false);
        },
      }),
  );
  const report = useEffectEvent((shown: Viewport) => onCamera?.(cameraOf(shown)));
  useEffect(() => driver.aim(target), [driver, target]);
  useEffect(() => void (viewport && report(viewport)), [viewport]);

  return {
    viewport,
    moving,
    // No `initialRegion`: iOS obeys one that comes late, and never reports that move's end.
    mapProps: {
      ref: driver.attach,
      onLayout: ({ nativeEvent }) => driver.resize(nativeEvent.layout),
      onMapReady: driver.onReady,
      onRegionChangeStart: driver.onStart,
      onRegionChangeComplete: driver.onComplete,
    },
  };
}
