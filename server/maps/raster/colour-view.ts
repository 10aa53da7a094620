import { join } from 'node:path';

import range from 'lodash/range';

import { gdalinfo, gdalTranslate, type Input } from '@/server/gdal/programs';

import { readPixels, type RasterInfo, type Workshop } from './raster-info';

const THUMBNAIL = 256;
/** More black along the edges than a building or a grid line would give. */
const COLLAR_SAMPLES = 12;
/** An alpha band is clear or opaque nearly everywhere. Infrared is nearly nowhere. */
const ALPHA_SHARE = 0.9;

const selecting = (bands: readonly number[]): string[] =>
  bands.flatMap((band) => ['-b', `${band}`]);

function isAlpha(thumbnail: Buffer): boolean {
  const extremes = range(3, thumbnail.length, 4).filter((index) => thumbnail[index] % 255 === 0);
  return extremes.length >= ALPHA_SHARE * THUMBNAIL ** 2;
}

/** A sheet at a coast or a border is often filled out with black, and does not say so. */
function hasBlackCollar(thumbnail: Buffer): boolean {
  const isBlack = (x: number, y: number): boolean =>
    thumbnail.readUIntLE(4 * (y * THUMBNAIL + x), 3) === 0;
  const last = THUMBNAIL - 1;
  const edge = range(THUMBNAIL).flatMap((along) => [
    isBlack(along, 0) && isBlack(along, 1),
    isBlack(along, last) && isBlack(along, last - 1),
    isBlack(0, along) && isBlack(1, along),
    isBlack(last, along) && isBlack(last - 1, along),
  ]);
  return edge.filter(Boolean).length >= COLLAR_SAMPLES;
}

function viewOptions(workshop: Workshop, input: Input): string[] {
  const { bands } = gdalinfo<RasterInfo>(workshop.gdal, input, ['-noct']);
  if (bands[0].colorInterpretation === 'Palette') return ['-expand', 'rgba', '-a_nodata', 'none'];

  const colours = bands.length < 3 ? [1, 1, 1] : [1, 2, 3];
  const withLast = selecting([...colours, bands.length]);
  const thumbnail = readPixels(workshop, (target, options) =>
    gdalTranslate(workshop.gdal, input, target, [
      ...options,
      ...withLast,
      ...['-outsize', `${THUMBNAIL}`, `${THUMBNAIL}`],
    ]),
  );
  const claimsAlpha = bands[bands.length - 1].colorInterpretation === 'Alpha';
  // Programs often mark an orthophoto's fourth band, infrared, as alpha.
  if (claimsAlpha && (input.drivers.includes('GPKG') || isAlpha(thumbnail)))
    return [...withLast, '-colorinterp', 'red,green,blue,alpha'];

  const opaque = [...selecting(colours), '-colorinterp', 'red,green,blue'];
  const isCollarUnsaid = bands[0].noDataValue === undefined && hasBlackCollar(thumbnail);
  return [
    ...opaque,
    ...(claimsAlpha ? ['-mask', 'none'] : []),
    ...(isCollarUnsaid ? ['-a_nodata', '0'] : []),
  ];
}

/** A sheet as red, green and blue, clear where it has no data, whatever its own bands are. */
export function colourViewOf(workshop: Workshop, input: Input): Input {
  const path = workshop.gdal.pathOf(join(workshop.scratch, 'colours.vrt'));
  gdalTranslate(workshop.gdal, input, path, ['-of', 'VRT', ...viewOptions(workshop, input)]);
  return { path, drivers: ['VRT'] };
}
