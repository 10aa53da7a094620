import partition from 'lodash/partition';

import { areaHa } from '@/domain/geometry/area';
import { boxesMeet, boxOf } from '@/domain/geometry/box';
import { isClosed, lengthM } from '@/domain/geometry/line';
import { judgeBoundaries, type BoundaryRole } from '@/domain/geometry/property';
import { polygonOf } from '@/domain/geometry/ring';
import type { LineString } from '@/domain/schema/plan-line';
import type { Stand } from '@/domain/schema/stand';
import { readBoundary } from '@/server/import/read-boundary';
import { UserError } from '@/server/user-error';

export interface BoundaryOptions {
  readonly boundary?: string;
  readonly boundaryLayer?: string;
  readonly boundaryCrs?: string;
  readonly encoding?: string;
}

export async function readBoundaryOption(options: BoundaryOptions): Promise<LineString[]> {
  const { boundary, boundaryLayer: layer, boundaryCrs: crs, encoding } = options;
  if (boundary !== undefined) return readBoundary(boundary, { layer, crs, encoding });
  if (layer ?? crs) throw new UserError('Name the boundary’s file with --boundary');
  return [];
}

const describeLength = ({ coordinates }: LineString): string =>
  `${lengthM(coordinates).toFixed(0)} m`;

const INSIDE_IS: Record<BoundaryRole, string> = {
  outer: '',
  enclave: " of somebody else's ground, which Trim cuts away",
  subdivision: ', a subdivision of the property',
};

function describeClosed(lines: readonly LineString[]): string[] {
  const areas = lines.map(({ coordinates }) => polygonOf([coordinates]));
  return judgeBoundaries(areas, areas).map((role, index) => {
    const hectares = areaHa(areas[index]).toFixed(2);
    return `Boundary: ${describeLength(lines[index])} round ${hectares} ha${INSIDE_IS[role]}`;
  });
}

function describeOpen(line: LineString): string {
  const { coordinates } = line;
  const [from, to] = [coordinates[0], coordinates[coordinates.length - 1]].map((end) =>
    end.map((degrees) => degrees.toFixed(6)).join(', '),
  );
  return `Boundary: ${describeLength(line)} from ${from} to ${to}. It is not closed, so Trim does not cut to it`;
}

/** A line of text for each of the boundary's lines, and a warning if it misses the stands. */
export function reportBoundary(lines: readonly LineString[], stands: readonly Stand[]): string[] {
  const isBeside = ({ geometry }: Stand): boolean =>
    lines.some((line) => boxesMeet(boxOf(line), boxOf(geometry)));
  const isAstray = lines.length > 0 && stands.length > 0 && !stands.some(isBeside);
  const [closed, open] = partition(lines, ({ coordinates }) => isClosed(coordinates));
  return [
    ...describeClosed(closed),
    ...open.map(describeOpen),
    ...(isAstray ? ['The boundary lies apart from every stand'] : []),
  ];
}
