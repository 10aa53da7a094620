import { createHash } from 'node:crypto';

import range from 'lodash/range';
import round from 'lodash/round';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { boxAroundBoxes, type Box } from '@/domain/geometry/box';
import type { MapPackage, PackageLayer } from '@/domain/schema/map-package';
import { ancestorOf, boxOfTile, pathOf } from '@/domain/tiles/tile-grid';
import { entryLength, packEntry, pathIn, TAR_END_BYTES } from '@/domain/tiles/tile-tar';

import { giveWay } from '@/server/give-way';
import { folderOfLayer } from './layer-files';
import { boxesOf, stripsOf, type TileArea } from './tile-area';
import type { ListedTile, TileSource } from './tile-source';

/** All the tiles of one zoom. */
interface Level {
  readonly source: TileSource;
  readonly z: number;
  readonly tiles: readonly ListedTile[];
}

interface Entry {
  readonly offset: number;
  readonly source: TileSource;
  readonly tile: ListedTile;
}

/** An archive that is never written out: only its table of contents is kept. */
export interface TilePackage {
  readonly listing: MapPackage;
  /** Both ends are included, as in a Range header. */
  read(start: number, end: number): AsyncGenerator<Uint8Array>;
}

const rounded = (box: Box, decimals: number): Box =>
  box.map((degrees) => round(degrees, decimals)) as Box;

const folderOf = ({ name }: TileSource): string | undefined => name && folderOfLayer(name);

async function levelsOf(area: TileArea, sources: readonly TileSource[]): Promise<Level[]> {
  const levels: Level[] = [];
  for (const source of sources) {
    for (const z of range(source.minZoom, Math.min(source.maxZoom, area.maxZoom) + 1, 1)) {
      const tiles: ListedTile[] = [];
      for (const strip of stripsOf(area, z)) {
        tiles.push(...(await source.list(strip)));
        await giveWay();
      }
      if (tiles.length > 0) levels.push({ source, z, tiles });
    }
  }
  return levels;
}

/**
 * Whether a source has ground in the area. A tile that only sums up deeper ones does not count:
 * at zoom 9 it is 40 km wide, and its sheet may lie anywhere in it.
 */
export async function hasGroundIn(area: TileArea, source: TileSource): Promise<boolean> {
  const deepest = (await levelsOf(area, [source])).at(-1);
  if (!deepest) return false;
  if (deepest.z === area.maxZoom) return true;
  for (const { z, x, y } of deepest.tiles) {
    const strips = [0, 1].map((half) => ({
      z: z + 1,
      x: 2 * x + half,
      top: 2 * y,
      bottom: 2 * y + 1,
    }));
    if ((await Promise.all(strips.map(source.list))).flat().length === 0) return true;
  }
  return false;
}

/** A layer ends where the next zoom covers less ground, so that the rest is shown enlarged. */
function layersOf(levels: readonly Level[]): PackageLayer[] {
  const layers: PackageLayer[] = [];
  levels.forEach(({ source, z, tiles }, index) => {
    const above: Level | undefined = levels[index - 1];
    const continues =
      above?.source === source &&
      above.z === z - 1 &&
      new Set(tiles.map((tile) => pathOf(ancestorOf(tile, above.z)))).size >= above.tiles.length;
    layers.push({
      minZoom: (continues ? layers.pop()?.minZoom : undefined) ?? z,
      maxZoom: z,
      bbox: rounded(boxAroundBoxes(tiles.map(boxOfTile)), 6),
      attribution: source.attribution,
      name: source.name,
      folder: folderOf(source),
      isDark: source.isDark,
    });
  });
  return layers;
}

async function* readEntries(
  entries: readonly Entry[],
  start: number,
  end: number,
): AsyncGenerator<Uint8Array> {
  let position = start;
  const first = sortedLastIndexBy<{ offset: number }>(entries, { offset: start }, 'offset') - 1;
  for (const { offset, source, tile } of entries.slice(first)) {
    if (position > end) return;
    const path = pathIn(folderOf(source), pathOf(tile));
    const entry = packEntry({ path, bytes: await source.read(tile) });
    const part = entry.subarray(position - offset, end + 1 - offset);
    position += part.length;
    yield part;
    // A fast client never fills the socket, and other requests would wait for the whole package.
    await giveWay();
  }
  if (position <= end) yield new Uint8Array(end + 1 - position);
}

/** Sources of one name must have no zoom in common. Undefined if none has a tile in the area. */
export async function makePackage(
  identity: Pick<MapPackage, 'id' | 'name' | 'planId'>,
  area: TileArea,
  sources: readonly TileSource[],
): Promise<TilePackage | undefined> {
  const levels = await levelsOf(area, sources);
  if (levels.length === 0) return undefined;

  const layers = layersOf(levels);
  const coverage = boxesOf(area).map((box) => rounded(box, 4));
  const hash = createHash('sha256').update(JSON.stringify([layers, coverage]));
  const entries: Entry[] = [];
  let offset = 0;
  for (const { source, tiles } of levels) {
    hash.update(JSON.stringify(tiles));
    for (const tile of tiles) {
      entries.push({ offset, source, tile });
      offset += entryLength(tile.size);
    }
  }
  const sizeBytes = offset + TAR_END_BYTES;
  return {
    listing: {
      ...identity,
      bbox: boxAroundBoxes(coverage),
      sizeMb: Math.ceil(sizeBytes / 1e6),
      sizeBytes,
      revision: hash.digest('hex').slice(0, 16),
      coverage,
      layers,
    },
    read: (start, end) => readEntries(entries, start, end),
  };
}
