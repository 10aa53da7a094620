import isEqual from 'lodash/isEqual';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Circle, Polygon, Polyline, type MapPolygonProps } from 'react-native-maps';

import { shapeLook, standLook, standsOut, type PathLook } from '@/components/Map/scene/path-look';
import { sameStand } from '@/components/Map/scene/stand-changes';
import type { Position } from '@/domain/schema/polygon';
import type { SceneShape, SceneStand } from '@/types/map-scene.types';

import { latLngOf } from './lat-lng';

/** Mounting hundreds of native children at once has crashed the iOS map. */
const STANDS_PER_FRAME = 100;

function strokeOf({
  stroke,
  width,
  dashes,
}: PathLook): Pick<MapPolygonProps, 'strokeColor' | 'strokeWidth' | 'lineDashPattern'> {
  return { strokeColor: stroke, strokeWidth: width, lineDashPattern: dashes };
}

interface AreaProps {
  readonly rings: readonly (readonly Position[])[];
  readonly look: PathLook;
  readonly zIndex: number;
}

function Area({ rings, look, zIndex }: AreaProps): ReactElement | null {
  const [shell = [], ...holes] = rings.map((ring) => ring.map(latLngOf));
  // Google's map throws on an empty outline.
  if (shell.length === 0) return null;
  return (
    <Polygon
      {...strokeOf(look)}
      coordinates={shell}
      holes={holes}
      fillColor={look.fill}
      zIndex={zIndex}
      tappable={false}
    />
  );
}

const NativeStand = memo(
  function NativeStand({
    stand,
    distant,
  }: {
    readonly stand: SceneStand;
    readonly distant: boolean;
  }) {
    return (
      <Area
        rings={stand.geometry.coordinates}
        look={standLook(stand, distant)}
        zIndex={standsOut(stand) ? 2 : 1}
      />
    );
  },
  (a, b) => a.distant === b.distant && sameStand(a.stand, b.stand),
);

export const NativeStands = memo(function NativeStands({
  stands,
  distant,
}: {
  readonly distant: boolean;
  readonly stands: readonly SceneStand[];
}) {
  const [mounted, setMounted] = useState(STANDS_PER_FRAME);
  useEffect(() => {
    if (mounted >= stands.length) return;
    const frame = requestAnimationFrame(() => setMounted(mounted + STANDS_PER_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [mounted, stands.length]);
  return stands
    .slice(0, mounted)
    .map((stand) => <NativeStand key={stand.id} stand={stand} distant={distant} />);
});

export const NativeShape = memo(function NativeShape({ shape }: { readonly shape: SceneShape }) {
  const look = shapeLook(shape);
  switch (shape.kind) {
    case 'polygon':
      return <Area rings={shape.rings} look={look} zIndex={3} />;
    case 'line':
      return (
        <Polyline {...strokeOf(look)} coordinates={shape.positions.map(latLngOf)} zIndex={3} />
      );
    case 'circle':
      return (
        <Circle
          {...strokeOf(look)}
          center={latLngOf(shape.centre)}
          radius={shape.radiusM}
          fillColor={look.fill}
          zIndex={3}
        />
      );
  }
}, isEqual);
