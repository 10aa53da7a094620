import type { Position } from '@/domain/schema/polygon';
import { transformToWgs84, wktOf, type Transform } from '@/server/gdal/coordinate-system';
import { startGdal } from '@/server/gdal/start-gdal';
import { UserError } from '@/server/user-error';

import { positionsIn } from './geometry-parts';
import type { SourceFeature } from './source';

/** These need no transformation, which spares starting GDAL. */
const WGS84_NAME = /^[^[]*(CRS:?84|EPSG:+4326)$/i;
const MODERN_ELLIPSOID = /SPHEROID\["[^"]*",6378137[,.]/;
/** Steps of about a millimetre. */
const STEPS_PER_DEGREE = 1e8;
const REMEDY =
  'Name the right one, as in --crs EPSG:3006 (SWEREF 99 TM) or EPSG:3021 (RT 90 2.5 gon V)';

const nameOf = (system: string): string => system.match(/"([^"]+)"/)?.[1] ?? system;
const isInDegrees = ([x, y]: Position): boolean => Math.abs(x) <= 180 && Math.abs(y) <= 180;

async function transformFrom(system: string, sample: Position): Promise<Transform> {
  const gdal = await startGdal();
  const [wkt, transform] = [wktOf(gdal, system), transformToWgs84(gdal, system)];
  if (!wkt || !transform) {
    throw new UserError(`The coordinate system ${nameOf(system)} is not known. ${REMEDY}`);
  }
  if (MODERN_ELLIPSOID.test(wkt)) return transform;

  // PROJ takes a datum that it does not know for WGS84, which puts RT 90 some 200 m off.
  const nameless = wkt
    .replace(/,(AUTHORITY|TOWGS84)\[[^\]]*\]/g, '')
    .replace(/(PROJCS|GEOGCS|DATUM)\["[^"]*"/g, '$1["unknown"');
  const [placed] = transform([sample]);
  const [unshifted] = transformToWgs84(gdal, nameless)?.([sample]) ?? [placed];
  if (Math.hypot(placed[0] - unshifted[0], placed[1] - unshifted[1]) < 1 / STEPS_PER_DEGREE) {
    throw new UserError(
      `The coordinate system ${nameOf(system)} does not say how it lies against WGS84. ${REMEDY}`,
    );
  }
  return transform;
}

/** Rewrites the features' positions as WGS84, in place, since a copy would double the memory. */
export async function moveToWgs84(
  features: readonly SourceFeature[],
  system: string | undefined,
): Promise<void> {
  let transform: Transform | undefined;
  for (const [index, { geometry }] of features.entries()) {
    const positions = positionsIn(geometry);
    if (positions.length === 0) continue;
    if (system && !WGS84_NAME.test(system)) transform ??= await transformFrom(system, positions[0]);
    const moved = transform?.(positions) ?? positions;
    const stray = positions[moved.findIndex((position) => !isInDegrees(position))];
    if (stray) {
      const cause = system
        ? `which does not fit the coordinate system ${nameOf(system)}`
        : 'which is not in degrees, and the file declares no coordinate system';
      throw new UserError(`Feature ${index + 1} lies at ${stray.join(', ')}, ${cause}. ${REMEDY}`);
    }
    if (!transform) continue;
    positions.forEach((position, at) => {
      const [lon, lat] = moved[at];
      if (lon === position[0] && lat === position[1]) return;
      position[0] = Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
      position[1] = Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
    });
  }
}
