import type { Position } from '@/domain/schema/polygon';

import sweden from './sweden.json';

interface Feature<Properties, Coordinates> {
  readonly properties: Properties;
  readonly geometry: { readonly coordinates: Coordinates };
}

interface Features {
  town: Feature<{ name: string; population: number }, Position>;
  abroad: Feature<object, Position[][][]>;
  lake: Feature<object, Position[][][]>;
  river: Feature<object, Position[][]>;
  railway: Feature<object, Position[][]>;
  road: Feature<object, Position[][]>;
  highway: Feature<object, Position[][]>;
}

export function naturalEarth<Kind extends keyof Features>(kind: Kind): Features[Kind][] {
  const features: Feature<{ kind: string }, unknown>[] = sweden.features;
  return features.filter(({ properties }) => properties.kind === kind) as Features[Kind][];
}
