import type { Box } from '@/domain/geometry/box';
import { OVERVIEW_MAX_ZOOM } from '@/domain/schema/map-package';

// Apart from the overview itself, so that an import loads none of its data.

/** Sweden with its surroundings: all that the overview's data holds. */
export const SWEDEN_BOX: Box = [9, 54.8, 25.5, 69.5];

/** The zooms that packages take from imported maps. */
export const MIN_IMPORT_ZOOM = OVERVIEW_MAX_ZOOM + 1;
export const MAX_IMPORT_ZOOM = 18;
