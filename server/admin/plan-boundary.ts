import { areaM2 } from '@/domain/geometry/area';
import { boxesMeet, boxOf } from '@/domain/geometry/box';
import { isClosed, lengthM } from '@/domain/geometry/line';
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

function describeLine({ coordinates }: LineString): string {
  const length = `${lengthM(coordinates).toFixed(0)} m`;
  if (isClosed(coordinates))
    return `Boundary: ${length} round ${(areaM2(polygonOf([coordinates])) / 10_000).toFixed(2)} ha`;
  const [from, to] = [coordinates[0], coordinates[coordinates.length - 1]].map((end) =>
    end.map((degrees) => degrees.toFixed(6)).join(', '),
  );
  return `Boundary: ${length} from ${from} to ${to}. It is not closed, so Trim does not cut to it`;
}

/** A line of text for each of the boundary's lines, and a warning if it misses the stands. */
export function reportBoundary(lines: readonly LineString[], stands: readonly Stand[]): string[] {
  const isBeside = ({ geometry }: Stand): boolean =>
    lines.some((line) => boxesMeet(boxOf(line), boxOf(geometry)));
  const isAstray = lines.length > 0 && stands.length > 0 && !stands.some(isBeside);
  return [
    ...lines.map(describeLine),
    ...(isAstray ? ['The boundary lies apart from every stand'] : []),
  ];
}
