import type { Position } from '@/domain/schema/polygon';

import counties from './counties.json';

export interface County {
  readonly packageId: string;
  readonly name: string;
  /** The mainland and the larger islands. */
  readonly polygons: Position[][][];
}

/** From Natural Earth at 1:10 million, so a border can lie a kilometre off. */
export const COUNTIES: readonly County[] = counties.features.map(({ properties, geometry }) => ({
  packageId: `county-${properties.code}`,
  name: properties.name,
  polygons: geometry.coordinates as Position[][][],
}));
