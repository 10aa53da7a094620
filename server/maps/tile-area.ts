import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { boxAround, boxAroundBoxes, type Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import {
  ancestorOf,
  boxOfTile,
  gridRangeOf,
  pathOf,
  tilesIn,
  type Tile,
} from '@/domain/tiles/tile-grid';

import type { Strip } from './tile-source';

const METRES_PER_DEGREE = 111_200;
/** The county outlines are coarse and leave out small islands. */
const COUNTY = { cellZoom: 11, marginM: 5_000, maxZoom: 13 };
/** A plan goes as deep as it can with this many tiles in its last zoom. */
const PLAN = { cellZoom: 15, marginM: 1_000, tilesAtMaxZoom: 2_500 };
/** Past either count, such as for a stand the size of a county, a plan's cells get coarser. */
const MOST = { cells: 25_000, cellsWithRepeats: 2_000_000 };

/** The ground of a package, as tiles of one zoom: an edit within them changes nothing. */
export interface TileArea {
  readonly cells: readonly Tile[];
  readonly maxZoom: number;
}

function widened([west, south, east, north]: Box, metres: number): Box {
  const lat = metres / METRES_PER_DEGREE;
  const lon = lat / Math.cos((north * Math.PI) / 180);
  return [west - lon, south - lat, east + lon, north + lat];
}

export function countyArea(coordinates: Position[][][]): TileArea {
  const { cellZoom, marginM, maxZoom } = COUNTY;
  const corners = coordinates.flat(2);
  const alongBorder = corners.flatMap((corner) =>
    tilesIn(widened(boxAround([corner]), marginM), cellZoom),
  );
  const inside = tilesIn(boxAround(corners), cellZoom).filter((cell) => {
    const [west, south, east, north] = boxOfTile(cell);
    const isInside = (lon: number, lat: number): boolean =>
      booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates });
    return [west, east].some((lon) => isInside(lon, south) || isInside(lon, north));
  });
  return { cells: uniqBy([...alongBorder, ...inside], pathOf), maxZoom };
}

/** Undefined if they are too many. */
function cellsUnder(boxes: readonly Box[], z: number): Tile[] | undefined {
  const cells = new Map<number, Tile>();
  let visited = 0;
  for (const box of boxes) {
    const { left, top, right, bottom } = gridRangeOf(box, z);
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) cells.set(x * 2 ** z + y, { z, x, y });
      visited += bottom - top + 1;
      if (cells.size > MOST.cells || visited > MOST.cellsWithRepeats) return undefined;
    }
  }
  return [...cells.values()];
}

/** Around each stand, so that the land between distant parcels is left out. */
export function planArea(standBoxes: readonly Box[], z = PLAN.cellZoom): TileArea {
  const cells = cellsUnder(
    standBoxes.map((box) => widened(box, PLAN.marginM)),
    z,
  );
  if (!cells) return planArea(standBoxes, z - 1);
  const deeper = Math.floor(Math.log2(PLAN.tilesAtMaxZoom / cells.length) / 2);
  return { cells, maxZoom: z + Math.max(0, deeper) };
}

/** The area's tiles at a zoom, from west to east. */
export function stripsOf({ cells }: TileArea, z: number): Strip[] {
  const coarse = cells.map((cell) => ancestorOf(cell, Math.min(z, cell.z)));
  const strips: { z: number; x: number; top: number; bottom: number }[] = [];
  for (const cell of sortBy(uniqBy(coarse, pathOf), ['x', 'y'])) {
    const last = strips.at(-1);
    if (last?.x === cell.x && last.bottom === cell.y - 1) last.bottom = cell.y;
    else strips.push({ z: cell.z, x: cell.x, top: cell.y, bottom: cell.y });
  }
  return strips.flatMap((strip) => {
    const scale = 2 ** (z - strip.z);
    const [top, bottom] = [strip.top * scale, (strip.bottom + 1) * scale - 1];
    return range(strip.x * scale, (strip.x + 1) * scale).map((x) => ({ z, x, top, bottom }));
  });
}

export function boxesOf(area: TileArea): Box[] {
  return stripsOf(area, area.cells[0].z).map(({ z, x, top, bottom }) =>
    boxAroundBoxes([boxOfTile({ z, x, y: top }), boxOfTile({ z, x, y: bottom })]),
  );
}
