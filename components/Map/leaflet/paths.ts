import L from 'leaflet';

import { lineLook, type PathLook } from '@/components/Map/scene/path-look';
import type { Position } from '@/domain/schema/polygon';
import type { SceneLine, SceneShape, SceneStand } from '@/types/map-scene.types';

import type { CasedOptions } from './cased-canvas';
import { latLngOf } from './lat-lng';
import { StandPolygon } from './stand-polygon';

export function optionsOf(look: PathLook): CasedOptions {
  return {
    casing: look.casing,
    interactive: false,
    color: look.stroke,
    weight: look.width,
    dashArray: look.dashes,
    fillColor: look.fill,
    fillOpacity: 1,
  };
}

const ringsOf = (rings: readonly (readonly Position[])[]): L.LatLngTuple[][] =>
  rings.map((ring) => ring.map(latLngOf));

export function standPath(stand: SceneStand, look: PathLook, renderer: L.Renderer): L.Path {
  return new StandPolygon(stand.geometry, { ...optionsOf(look), renderer });
}

export function linePath(line: SceneLine, renderer: L.Renderer): L.Path {
  const options = { ...optionsOf(lineLook(line)), renderer };
  return L.polyline(line.geometry.coordinates.map(latLngOf), options);
}

export function shapePath(shape: SceneShape, look: PathLook, renderer: L.Renderer): L.Path {
  const options = { ...optionsOf(look), renderer };
  switch (shape.kind) {
    case 'polygon':
      return L.polygon(ringsOf(shape.rings), options);
    case 'line':
      return L.polyline(shape.positions.map(latLngOf), options);
    case 'circle':
      return L.circle(latLngOf(shape.centre), { ...options, radius: shape.radiusM });
  }
}
