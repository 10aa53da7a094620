import sortBy from 'lodash/sortBy';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { PlanLine } from '@/domain/schema/plan-line';
import type { Position } from '@/domain/schema/polygon';
import { boxesMeet, boxOf } from './box';
import { edgesOf, nearestEdge } from './edges';
import { rulerAt, type Foot } from './ruler';

/** The lines within reach of a position, the nearest first, each with its nearest place. */
export function findLinesNear(
  records: PlanRecords,
  position: Position,
  reachM: number,
): { line: PlanLine; foot: Foot }[] {
  const ruler = rulerAt(position);
  const box = ruler.boxNear([position], reachM);
  const near = records.all('planLine').flatMap((line) => {
    if (!boxesMeet(box, boxOf(line.geometry))) return [];
    const found = nearestEdge(edgesOf(line.geometry.coordinates), position, reachM, ruler);
    return found ? { line, foot: found.foot } : [];
  });
  return sortBy(near, 'foot.distanceM');
}
