import { ClipType } from 'clipper2-ts';

import type { Polygon } from '@/domain/schema/polygon';
import { clip } from './clip';
import { weld } from './weld';

/** One outline round both; undefined unless they share a stretch of border. */
export function mergePolygons(a: Polygon, b: Polygon): Polygon | undefined {
  const [first, second] = weld([a, b]);
  const pieces = clip(ClipType.Union, first, second);
  return pieces.length === 1 ? pieces[0] : undefined;
}
