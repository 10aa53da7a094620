import { Geodesic } from 'geographiclib-geodesic';

import type { Position } from '@/domain/schema/polygon';

/** A flat approximation in metres east and north of an origin, good across a stand. */
export interface LocalPlane {
  readonly metresPerLon: number;
  readonly metresPerLat: number;
  toMetres(position: Position): Position;
  toDegrees(metres: Position): Position;
}

export function localPlaneAt([lon, lat]: Position): LocalPlane {
  const { a, f } = Geodesic.WGS84;
  const eccentricitySquared = f * (2 - f);
  const radians = (lat * Math.PI) / 180;
  const w = Math.sqrt(1 - eccentricitySquared * Math.sin(radians) ** 2);
  const perLon = ((a / w) * Math.cos(radians) * Math.PI) / 180;
  const perLat = (((a * (1 - eccentricitySquared)) / w ** 3) * Math.PI) / 180;
  return {
    metresPerLon: perLon,
    metresPerLat: perLat,
    toMetres: (position) => [(position[0] - lon) * perLon, (position[1] - lat) * perLat],
    toDegrees: (metres) => [lon + metres[0] / perLon, lat + metres[1] / perLat],
  };
}
