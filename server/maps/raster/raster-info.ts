import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import chunk from 'lodash/chunk';

import type { Position } from '@/domain/schema/polygon';
import type { Input } from '@/server/gdal/programs';
import type { Gdal } from '@/server/gdal/start-gdal';

/** The parts of `gdalinfo -json` that are used here. */
export interface RasterInfo {
  readonly size: Position;
  readonly coordinateSystem?: object;
  readonly geoTransform?: number[];
  readonly metadata?: Record<string, Record<string, string> | undefined>;
  readonly bands: readonly {
    readonly type: string;
    readonly colorInterpretation: string;
    readonly noDataValue?: number;
    readonly mask?: object;
  }[];
}

export interface Workshop {
  readonly gdal: Gdal;
  /** A folder for what GDAL writes. */
  readonly scratch: string;
}

const RASTER = 0x02;

/** Has a GDAL program write bare pixels, row by row with their bands together, and reads them. */
export function readPixels(
  { gdal, scratch }: Workshop,
  write: (target: string, options: string[]) => unknown,
): Buffer {
  const path = join(scratch, 'pixels');
  write(gdal.pathOf(path), ['-of', 'ENVI', '-co', 'INTERLEAVE=BIP']);
  return readFileSync(path);
}

/** The longitude and latitude of pixels. They are not finite where GDAL finds none. */
export function locatePixels(gdal: Gdal, input: Input, pixels: readonly Position[]): Position[] {
  const { path, drivers, openOptions = null } = input;
  const source = gdal.call('GDALOpenEx', path, RASTER, drivers, openOptions, null);
  const transform = gdal.call('GDALCreateGenImgProjTransformer2', source, 0, ['DST_SRS=EPSG:4326']);
  const bytes = Float64Array.BYTES_PER_ELEMENT;
  const point = gdal.call('malloc', 4 * bytes) >>> 0;
  const [x, y, z, succeeded] = [0, 1, 2, 3].map((index) => point + index * bytes);
  const places = pixels.flatMap((pixel) => {
    if (!transform) return [NaN, NaN];
    gdal.wasm.HEAPF64.set([...pixel, 0], x / bytes);
    gdal.call('GDALGenImgProjTransform', transform, 0, 1, x, y, z, succeeded);
    const hasPlace = gdal.wasm.HEAPU32[succeeded / Uint32Array.BYTES_PER_ELEMENT] !== 0;
    return hasPlace ? [...gdal.wasm.HEAPF64.subarray(x / bytes, z / bytes)] : [NaN, NaN];
  });
  gdal.call('free', point);
  gdal.call('GDALDestroyGenImgProjTransformer', transform);
  gdal.call('GDALClose', source);
  return chunk(places, 2) as Position[];
}
