import type { TileLayer } from '@/types/map-scene.types';

import { MAX_ZOOM } from './viewport';

/** Higher lies on top. */
export const levelOf = ({ maxZoom, isOnTop }: TileLayer): number =>
  maxZoom + (isOnTop ? MAX_ZOOM : 0);

export const hasDarkLayer = (layers: readonly TileLayer[] = []): boolean =>
  layers.some((layer) => layer.isDark);
