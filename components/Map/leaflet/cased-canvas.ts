import L from 'leaflet';

import type { PathLook } from '@/components/Map/scene/path-look';

export type CasedOptions = L.PathOptions & Pick<PathLook, 'casing'>;

/** Leaflet's own step, which paints the path that it has just laid out. */
const { _fillStroke } = L.Canvas.prototype as unknown as Pick<CasedCanvas, '_fillStroke'>;

/** Strokes a path once more, beneath itself. A second path would be projected and clipped anew. */
export class CasedCanvas extends L.Canvas {
  _fillStroke(context: CanvasRenderingContext2D, path: { options: CasedOptions }): void {
    const { casing } = path.options;
    if (casing) {
      context.setLineDash([]);
      Object.assign(context, { strokeStyle: casing.stroke, lineWidth: casing.width });
      context.stroke();
    }
    _fillStroke.call(this, context, path);
  }
}
