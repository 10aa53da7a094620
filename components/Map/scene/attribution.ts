import { boxesMeet } from '@/domain/geometry/box';
import type { TileLayer } from '@/types/map-scene.types';

import type { Viewport } from './viewport';

/** The sources of the layers in view, each once, as plain text. */
export function attributionOf(layers: readonly TileLayer[], viewport: Viewport): string {
  const shown = layers.filter((layer) => layer.attribution && boxesMeet(layer.bbox, viewport.box));
  return [...new Set(shown.map((layer) => layer.attribution))].join(' · ');
}
