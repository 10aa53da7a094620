import type { Position } from '@/domain/schema/polygon';

import type { Gdal } from './start-gdal';

const EAST_THEN_NORTH = 0;
const DOUBLE_BYTES = 8;

/** Gives positions as longitude and latitude in WGS84, or as Infinity where it cannot. */
export type Transform = (positions: readonly Position[]) => Position[];

/** A system by its code, URN or WKT. The few that a process makes are never freed. */
function systemOf(gdal: Gdal, definition: string): number | undefined {
  const system = gdal.call('OSRNewSpatialReference', null);
  gdal.call('OSRSetAxisMappingStrategy', system, EAST_THEN_NORTH);
  return gdal.call('OSRSetFromUserInput', system, definition) === 0 ? system : undefined;
}

export function wktOf(gdal: Gdal, definition: string): string | undefined {
  const system = systemOf(gdal, definition);
  if (!system) return undefined;
  const slot = gdal.call('malloc', DOUBLE_BYTES);
  gdal.call('OSRExportToWkt', system, slot);
  return gdal.wasm.UTF8ToString(gdal.wasm.HEAPU32[slot >>> 2]);
}

export function transformToWgs84(gdal: Gdal, definition: string): Transform | undefined {
  const [from, to] = [definition, 'EPSG:4326'].map((each) => systemOf(gdal, each));
  const handle = from && to && gdal.call('OCTNewCoordinateTransformation', from, to);
  if (!handle) return undefined;
  return (positions) => {
    const count = positions.length;
    const memory = gdal.call('malloc', 2 * count * DOUBLE_BYTES);
    const start = memory >>> 3;
    const before = gdal.wasm.HEAPF64;
    positions.forEach(([x, y], index) => {
      before[start + index] = x;
      before[start + count + index] = y;
    });
    gdal.call('OCTTransform', handle, count, memory, memory + count * DOUBLE_BYTES, null);
    const after = gdal.wasm.HEAPF64;
    const moved = positions.map((_, index): Position => [
      after[start + index],
      after[start + count + index],
    ]);
    gdal.call('free', memory);
    return moved;
  };
}
