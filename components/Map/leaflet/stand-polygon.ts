import L from 'leaflet';

import { boxOf } from '@/domain/geometry/box';
import type { Polygon, Position } from '@/domain/schema/polygon';
import { toGrid } from '@/domain/tiles/tile-grid';

import { latLngOf } from './lat-lng';

/** Leaflet's own state of a polygon, in pixels. It replaces `_rings` at every zoom. */
interface Internals {
  _rings: L.Point[][];
  readonly _pxBounds: L.Bounds;
  readonly _renderer: { readonly _bounds: L.Bounds };
  _clipPoints(): void;
}

const { _clipPoints } = L.Polygon.prototype as unknown as Internals;

/** In whole pixels, as Leaflet draws. From afar, most corners share a pixel with the last. */
function projectRing(ring: readonly Position[], map: L.Map): L.Point[] {
  const worldWidth = L.CRS.EPSG3857.scale(map.getZoom());
  const origin = map.getPixelOrigin();
  const points: L.Point[] = [];
  let last: L.Point | undefined;
  for (const position of ring) {
    const place = toGrid(position, 0);
    const x = Math.round(place[0] * worldWidth) - origin.x;
    const y = Math.round(place[1] * worldWidth) - origin.y;
    if (x !== last?.x || y !== last.y) points.push((last = new L.Point(x, y)));
  }
  return points;
}

/**
 * Leaflet copies every corner of a polygon, and projects them all at every zoom. This gives it
 * only the box, and projects the outline when the box comes into view.
 */
export class StandPolygon extends L.Polygon {
  private projected?: L.Point[][];

  constructor(
    private readonly outline: Polygon,
    options: L.PolylineOptions,
  ) {
    const [west, south, east, north] = boxOf(outline);
    super([latLngOf([west, south]), latLngOf([east, north])], options);
  }

  _clipPoints(this: StandPolygon & Internals): void {
    if (
      this._rings !== this.projected &&
      this._renderer._bounds.pad(0.1).intersects(this._pxBounds)
    )
      this._rings = this.projected = this.outline.coordinates.map((ring) =>
        projectRing(ring, this._map),
      );
    _clipPoints.call(this);
  }
}
