import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { MapViewProps } from 'react-native-maps';

import { cameraOf, viewportFor, type Size, type Viewport } from '@/components/Map/scene/viewport';
import type { CameraTarget, MapEngineProps } from '@/types/map-scene.types';

import { regionOf } from './lat-lng';

interface NativeCamera {
  /** What the map showed when it last came to rest. */
  readonly viewport: Viewport | undefined;
  readonly moving: boolean;
  readonly mapProps: MapViewProps;
}

/** The region that the map reports is padded, so it is asked what lies at its corners. */
async function measure(map: MapView, size: Size): Promise<Viewport> {
  const [first, last] = await Promise.all([
    map.coordinateForPoint({ x: 0, y: 0 }),
    map.coordinateForPoint({ x: size.width, y: size.height }),
  ]);
  return { ...size, box: [first.longitude, last.latitude, last.longitude, first.latitude] };
}

export function useNativeCamera(
  map: RefObject<MapView | null>,
  { target, onCamera }: Pick<MapEngineProps, 'target' | 'onCamera'>,
): NativeCamera {
  const [size, setSize] = useState<Size>();
  const [ready, setReady] = useState(false);
  const [rests, setRests] = useState(0);
  const [moving, setMoving] = useState(false);
  const [viewport, setViewport] = useState<Viewport>();
  const reachedTarget = useRef<CameraTarget>(null);

  const aim = useEffectEvent((view: MapView, shown: Size) => {
    if (reachedTarget.current === target) return;
    reachedTarget.current = target;
    view.animateToRegion(regionOf(viewportFor(target, shown, viewport).box), 0);
  });
  const settle = useEffectEvent((measured: Viewport) => {
    setViewport(measured);
    setMoving(false);
    onCamera?.(cameraOf(measured));
  });

  useEffect(() => {
    if (!ready || !size || !map.current) return;
    let latest = true;
    aim(map.current, size);
    measure(map.current, size).then(
      (measured) => latest && settle(measured),
      // The native view went away; its successor is measured when it is ready.
      () => undefined,
    );
    return () => void (latest = false);
  }, [map, ready, size, target, rests]);

  const rest = (): void => setRests((count) => count + 1);
  return {
    viewport,
    moving,
    mapProps: {
      initialRegion: viewport && regionOf(viewport.box),
      onLayout({ nativeEvent: { layout } }) {
        const { width, height } = layout;
        setSize(width > 0 && height > 0 ? { width, height } : undefined);
      },
      onMapReady() {
        setReady(true);
        rest();
      },
      onRegionChangeStart: () => setMoving(true),
      onRegionChangeComplete: rest,
    },
  };
}
