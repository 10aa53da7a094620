import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { joinLines } from '@/domain/geometry/join-lines';
import { lineThrough } from '@/domain/geometry/line';
import { ringsOf } from '@/domain/geometry/pieces';
import { polygonOf, ringThrough, withoutRepeats } from '@/domain/geometry/ring';
import { findPlaceAbroad } from '@/domain/geometry/sweden';
import type { Entry } from '@/domain/schema/entities';
import { parsePayload } from '@/domain/schema/payload';
import type { LineString } from '@/domain/schema/plan-line';
import type { Position } from '@/domain/schema/polygon';
import { withScratchFolder } from '@/server/gdal/scratch-folder';
import { UserError } from '@/server/user-error';

import { moveToWgs84 } from './coordinate-system';
import { isPosition, partsOf } from './geometry-parts';
import { chooseLayer, layersAt } from './layers';
import { makeEntries } from './reading';
import type { SourceFeature, SourceOptions } from './source';
import { uniteParcels } from './unite-parcels';

/** A whole municipality's properties are not one plan's boundary. */
const MOST_PARTS = 5_000;

function readPath(path: unknown): Position[] {
  if (!Array.isArray(path) || !path.every(isPosition))
    throw new UserError('A line or ring is not a list of positions');
  return withoutRepeats(path.map(([lon, lat]) => [lon, lat]));
}

function readPaths(paths: unknown): Position[][] {
  return [paths]
    .flat()
    .map(readPath)
    .filter((path) => path.length > 1);
}

/** The rings round the polygons' ground, or in a file without any, the lines joined end to end. */
function coursesOf(features: readonly SourceFeature[]): Position[][] {
  const all = (type: 'Polygon' | 'LineString'): unknown[] =>
    features.flatMap(({ geometry }) => partsOf(geometry, type));
  const polygons = all('Polygon')
    .map(readPaths)
    .filter((rings) => rings.length > 0);
  const paths = polygons.length > 0 ? polygons.flat() : readPaths(all('LineString'));
  if (paths.length === 0) throw new UserError('The file holds no polygons or lines');
  if (paths.length > MOST_PARTS)
    throw new UserError(`It has ${paths.length} parts, and the limit is ${MOST_PARTS}`);
  const abroad = paths.map(findPlaceAbroad).find(Boolean);
  if (abroad) throw new UserError(`It is not within Sweden, at ${abroad.join(', ')}`);
  if (polygons.length === 0) return joinLines(paths);
  const closed = (ring: Position[]): Position[] => withoutRepeats(ringThrough(ring));
  const parcels = uniteParcels(polygons.map((rings) => polygonOf(rings.map(closed))));
  if (parcels.length === 0) throw new UserError('Its polygons enclose no ground');
  return ringsOf(parcels);
}

async function readCourses(
  path: string,
  { layer, crs, encoding }: SourceOptions,
): Promise<Position[][]> {
  return withScratchFolder(async (scratch) => {
    const chosen = chooseLayer(await layersAt(path, scratch, encoding), layer, 'boundary');
    const { features } = await chosen.read();
    await moveToWgs84(features, crs ?? chosen.system);
    return coursesOf(features);
  });
}

/** A property's boundary out of any file that the import reads, as lines in WGS84. */
export async function readBoundary(path: string, options: SourceOptions): Promise<LineString[]> {
  try {
    const lines = (await readCourses(path, options)).map(lineThrough);
    for (const geometry of lines) {
      const parsed = parsePayload('planLine', { geometry }, {});
      if ('problem' in parsed) throw new UserError(parsed.problem);
    }
    return lines;
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    // The readers name the options for a file of stands.
    const message = error.message.replace(/--(crs|layer)\b/g, '--boundary-$1');
    throw new UserError(`The boundary was not read. ${message}`);
  }
}

export function boundaryEntries(planId: string, lines: readonly LineString[]): Entry[] {
  const changes = lines.map((geometry) =>
    upsert('planLine', randomUUID(), { planId, kind: 'propertyBoundary', geometry }),
  );
  return makeEntries(changes, { planId, now: new Date().toISOString() });
}
