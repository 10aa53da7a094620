import chunk from 'lodash/chunk';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import { boxAround, boxAroundBoxes, boxesMeet, commonBox, type Box } from '@/domain/geometry/box';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import type { Position } from '@/domain/schema/polygon';
import { EQUATOR_M, TILE_PIXELS, toGrid } from '@/domain/tiles/tile-grid';
import { gdalinfo, type Input } from '@/server/gdal/programs';
import type { Gdal } from '@/server/gdal/start-gdal';
import { MAX_IMPORT_ZOOM, MIN_IMPORT_ZOOM, SWEDEN_BOX } from '@/server/maps/overview-limits';
import { messageOf, UserError } from '@/server/user-error';

import { readLevels } from './geopackage';
import { PACKED_WITH, surveyPacked } from './packed-sheet';
import { locatePixels, type RasterInfo } from './raster-info';

/** A GeoTIFF, or one zoom level of a GeoPackage. */
export interface Sheet {
  readonly path: string;
  readonly input: Input;
  /** Whether it must be unpacked before GDAL can read its pixels. */
  readonly isPacked?: boolean;
  readonly attribution: string;
  readonly zoom: number;
  /** The tiles that it reaches: first column and row, and last column and row. */
  readonly blocks: readonly Box[];
}

/** Wide and low, since a GeoTIFF is often read in whole rows. A block's pixels take 32 MB. */
const BLOCK = { columns: 32, rows: 4 };
/** Small enough that its edges stay straight on the map's grid. */
const PATCH_PIXELS = 2_048;
/** A zoom's pixel, in metres, in the middle of Sweden: one resolution gives one zoom everywhere. */
const PIXEL_AT_ZOOM_0_M = (EQUATOR_M * Math.cos((62 * Math.PI) / 180)) / TILE_PIXELS;

function infoOf(gdal: Gdal, input: Input): RasterInfo & { geoTransform: number[] } {
  const { geoTransform, ...info } = gdalinfo<RasterInfo>(gdal, input, ['-noct']);
  if (!geoTransform)
    throw new UserError(
      'does not say where it lies. If it came with a .tfw file, keep that beside it',
    );
  if (!info.coordinateSystem) {
    throw new UserError(
      'does not name its coordinate system. For SWEREF 99 TM, save it again with "gdal_translate -a_srs EPSG:3006"',
    );
  }
  const deep = info.bands.find(({ type }) => type !== 'Byte');
  if (deep) {
    throw new UserError(
      `holds ${deep.type} values, not an 8-bit picture. Make one with "gdal_translate -ot Byte -scale"`,
    );
  }
  return { ...info, geoTransform };
}

const cornersOf = ([left, top, right, bottom]: Box): Position[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

function blocksOver(boxes: readonly Box[], zoom: number): Box[] {
  const blocks = new Map<string, Box>();
  for (const [west, south, east, north] of boxes) {
    const corners = [...toGrid([west, north], zoom), ...toGrid([east, south], zoom)];
    const tiles = corners.map(Math.floor) as Box;
    for (const top of range(tiles[1] - (tiles[1] % BLOCK.rows), tiles[3] + 1, BLOCK.rows)) {
      for (const left of range(
        tiles[0] - (tiles[0] % BLOCK.columns),
        tiles[2] + 1,
        BLOCK.columns,
      )) {
        const part = commonBox(tiles, [left, top, left + BLOCK.columns - 1, top + BLOCK.rows - 1]);
        const key = `${left}/${top}`;
        blocks.set(key, boxAroundBoxes([blocks.get(key) ?? part, part]));
      }
    }
  }
  return [...blocks.values()];
}

/** `patches` are the boxes of pixels that hold data. Undefined if none lies in Sweden. */
function sheetOf(
  gdal: Gdal,
  path: string,
  input: Input,
  info: RasterInfo,
  patches: Box[],
): Sheet | undefined {
  const inSweden = chunk(locatePixels(gdal, input, patches.flatMap(cornersOf)), 4)
    .map((corners, index) => ({ corners, box: boxAround(corners), pixels: patches[index] }))
    .filter(({ corners, box }) => corners.flat().every(isFinite) && boxesMeet(box, SWEDEN_BOX));
  if (inSweden.length === 0) return undefined;

  const [{ corners, pixels }] = inSweden;
  const heightM = Math.hypot(...localPlaneAt(corners[0]).toMetres(corners[3]));
  const nearest = Math.round(Math.log2((PIXEL_AT_ZOOM_0_M * (pixels[3] - pixels[1])) / heightM));
  if (nearest < MIN_IMPORT_ZOOM) return undefined;
  const zoom = Math.min(nearest, MAX_IMPORT_ZOOM);
  const blocks = blocksOver(
    inSweden.map(({ box }) => commonBox(box, SWEDEN_BOX)),
    zoom,
  );
  return { path, input, zoom, blocks, attribution: info.metadata?.['']?.TIFFTAG_COPYRIGHT ?? '' };
}

function surveyPicture(gdal: Gdal, path: string, input: Input): Sheet[] {
  const info = infoOf(gdal, input);
  const [width, height] = info.size;
  const patches = range(0, height, PATCH_PIXELS).flatMap((top) =>
    range(0, width, PATCH_PIXELS).map((left) =>
      commonBox([left, top, left + PATCH_PIXELS, top + PATCH_PIXELS], [0, 0, width, height]),
    ),
  );
  const sheet = sheetOf(gdal, path, input, info, patches);
  return sheet ? [sheet] : [];
}

export async function surveyGeoTiff(gdal: Gdal, path: string): Promise<Sheet[]> {
  try {
    return surveyPicture(gdal, path, { path: gdal.pathOf(path), drivers: ['GTiff'] });
  } catch (error) {
    if (!PACKED_WITH.test(messageOf(error))) throw error;
    const sheets = surveyPicture(gdal, path, await surveyPacked(path));
    return sheets.map((sheet) => ({ ...sheet, isPacked: true }));
  }
}

/** Each level gives a zoom, since a topographic map is drawn anew for each scale. */
export function surveyGeoPackage(gdal: Gdal, path: string): Sheet[] {
  const sheets = readLevels(path).flatMap(({ openOptions, patches }) => {
    const input = { path: gdal.pathOf(path), drivers: ['GPKG'], openOptions };
    const info = infoOf(gdal, input);
    const [left, across, , top, , down] = info.geoTransform;
    const pixels = patches
      .map(([west, south, east, north]): Box => [
        (west - left) / across,
        (north - top) / down,
        (east - left) / across,
        (south - top) / down,
      ])
      .map((box) => commonBox(box, [0, 0, ...info.size]))
      .filter((box) => box[0] < box[2] && box[1] < box[3]);
    return sheetOf(gdal, path, input, info, pixels) ?? [];
  });
  return uniqBy(sheets, 'zoom');
}
