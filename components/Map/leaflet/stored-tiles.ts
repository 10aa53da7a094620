import L from 'leaflet';

import { levelOf } from '@/components/Map/scene/tile-layers';
import { MAX_ZOOM } from '@/components/Map/scene/viewport';
import { TILE_PIXELS } from '@/domain/tiles/tile-grid';
import type { ReadTile, TileLayer } from '@/types/map-scene.types';

export class StoredTiles extends L.GridLayer {
  constructor(
    private readonly layer: TileLayer,
    private readonly readTile: ReadTile,
  ) {
    const [west, south, east, north] = layer.bbox;
    super({
      bounds: L.latLngBounds([south, west], [north, east]),
      minZoom: layer.minZoom,
      maxZoom: MAX_ZOOM,
      maxNativeZoom: layer.maxZoom,
      zIndex: levelOf(layer),
      noWrap: true,
    });
  }

  protected override createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const image = Object.assign(new Image(), { alt: '' });
    // Leaflet's own blending adds overlapping edges up to white seams.
    image.style.mixBlendMode = 'normal';
    // Between whole zooms, edges that only meet let a pale line through, which a photo shows up.
    image.style.minWidth = image.style.minHeight = `${TILE_PIXELS + 0.5}px`;
    // A tile that is missing or damaged stays hidden, and the layers below it show.
    const hide = (): void => done(new Error(`No tile at ${z}/${x}/${y}`), image);
    this.readTile(this.layer.id, z, x, y).then((url) => {
      if (!url) return hide();
      image.onload = image.onerror = (event) => {
        URL.revokeObjectURL(url);
        if ((event as Event).type === 'load') done(undefined, image);
        else hide();
      };
      image.src = url;
    }, hide);
    return image;
  }
}
