import type { PackageLayer } from '@/domain/schema/map-package';
import type { Tile } from '@/domain/tiles/tile-grid';

/** Part of one column of tiles, both ends included. */
export interface Strip {
  readonly z: number;
  readonly x: number;
  readonly top: number;
  readonly bottom: number;
}

export interface ListedTile extends Tile {
  readonly size: number;
  readonly crc: number;
}

export type LayerFacts = Pick<PackageLayer, 'attribution' | 'name' | 'isDark'>;

/** Where a package's tiles come from. What it has listed, it goes on giving unchanged. */
export interface TileSource extends Readonly<LayerFacts> {
  readonly minZoom: number;
  readonly maxZoom: number;
  /** The tiles that it has, from the top down. */
  list(strip: Strip): Promise<ListedTile[]>;
  read(tile: Tile): Promise<Uint8Array>;
}
