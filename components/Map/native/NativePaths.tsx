import isEqual from 'lodash/isEqual';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Circle, Polygon, Polyline, type MapPolygonProps } from 'react-native-maps';

import {
  lineLook,
  shapeLook,
  standLook,
  standsOut,
  type PathLook,
} from '@/components/Map/scene/path-look';
import { sameStand } from '@/components/Map/scene/stand-changes';
import type { Position } from '@/domain/schema/polygon';
import type { SceneLine, SceneShape, SceneStand } from '@/types/map-scene.types';

import { latLngOf } from './lat-lng';

/** Mounting hundreds of native children at once has crashed the iOS map. */
const PATHS_PER_FRAME = 100;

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

/** The library's paths have one stroke, so a casing is a path of its own, mounted first. */
function passesOf(look: PathLook, level: number): Omit<AreaProps, 'rings'>[] {
  const line = { look, zIndex: 2 * level };
  if (!look.casing) return [line];
  const casing = { ...look.casing, fill: 'transparent', dashes: undefined };
  return [{ look: casing, zIndex: line.zIndex - 1 }, line];
}

interface Backdrop {
  readonly distant: boolean;
  readonly isOnDark?: boolean;
}

const NativeStand = memo(
  function NativeStand({ stand, distant, isOnDark }: Backdrop & { readonly stand: SceneStand }) {
    return passesOf(standLook(stand, distant, isOnDark), standsOut(stand) ? 2 : 1).map(
      (pass, index) => <Area key={index} rings={stand.geometry.coordinates} {...pass} />,
    );
  },
  (a, b) => a.distant === b.distant && a.isOnDark === b.isOnDark && sameStand(a.stand, b.stand),
);

export const NativeStands = memo(function NativeStands({
  stands,
  ...backdrop
}: Backdrop & { readonly stands: readonly SceneStand[] }) {
  const perFrame = backdrop.isOnDark ? PATHS_PER_FRAME / 2 : PATHS_PER_FRAME;
  const [mounted, setMounted] = useState(perFrame);
  useEffect(() => {
    if (mounted >= stands.length) return;
    const frame = requestAnimationFrame(() => setMounted(mounted + perFrame));
    return () => cancelAnimationFrame(frame);
  }, [mounted, perFrame, stands.length]);
  return stands
    .slice(0, mounted)
    .map((stand) => <NativeStand key={stand.id} stand={stand} {...backdrop} />);
});

export const NativeLine = memo(function NativeLine({ line }: { readonly line: SceneLine }) {
  const coordinates = line.geometry.coordinates.map(latLngOf);
  return passesOf(lineLook(line), 3).map(({ look, zIndex }, index) => (
    <Polyline key={index} {...strokeOf(look)} coordinates={coordinates} zIndex={zIndex} />
  ));
}, isEqual);

function ShapePass({
  shape,
  look,
  zIndex,
}: Omit<AreaProps, 'rings'> & { readonly shape: SceneShape }): ReactElement {
  switch (shape.kind) {
    case 'polygon':
      return <Area rings={shape.rings} look={look} zIndex={zIndex} />;
    case 'line':
      return (
        <Polyline {...strokeOf(look)} coordinates={shape.positions.map(latLngOf)} zIndex={zIndex} />
      );
    case 'circle':
      return (
        <Circle
          {...strokeOf(look)}
          center={latLngOf(shape.centre)}
          radius={shape.radiusM}
          fillColor={look.fill}
          zIndex={zIndex}
        />
      );
  }
}

export const NativeShape = memo(function NativeShape({
  shape,
  isOnDark,
}: Pick<Backdrop, 'isOnDark'> & { readonly shape: SceneShape }) {
  return passesOf(shapeLook(shape, isOnDark), 4).map((pass, index) => (
    <ShapePass key={index} shape={shape} {...pass} />
  ));
}, isEqual);
