import type { Box } from '@/domain/geometry/box';

// Apart from the overview itself, so that an import loads neither its data nor a canvas.

/** Sweden with its surroundings: all that the overview's data holds. */
export const SWEDEN_BOX: Box = [9, 54.8, 25.5, 69.5];

/** The data can be a kilometre off, which at this zoom is three pixels. */
export const OVERVIEW_MAX_ZOOM = 8;
