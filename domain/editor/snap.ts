import minBy from 'lodash/minBy';

import { boxesMeet, boxOf, type Box } from '@/domain/geometry/box';
import { findLinesNear } from '@/domain/geometry/lines-near';
import { rulerAt } from '@/domain/geometry/ruler';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Position } from '@/domain/schema/polygon';

import { nearestCorner, nearestOnEdge, pathsOfPolygon } from './paths';

const REACH_PX = 16;
/** Zoomed far out, a fingertip covers whole stands. */
const LONGEST_REACH_M = 25;
/** A GPS position only snaps to what it cannot be told apart from. */
export const GPS_REACH_M = 3;

/** A position, and how far from it something still counts as meant. */
export interface Aim {
  readonly position: Position;
  readonly reachM: number;
  /** The map's scale, which tells what corners are hidden around a handle that is sent here. */
  readonly metresPerPixel?: number;
}

export function aimByEye(position: Position, metresPerPixel: number): Aim {
  return { position, reachM: Math.min(REACH_PX * metresPerPixel, LONGEST_REACH_M), metresPerPixel };
}

/** The stands that reach into a box, with a tool's unsaved outlines in place of the saved ones. */
export function outlinesIn(box: Box, records: PlanRecords, unsaved?: OutlinesById): OutlinesById {
  const saved = records.standsIn(box).map(({ id, geometry }) => [id, geometry]);
  return { ...Object.fromEntries(saved), ...unsaved };
}

interface SnapOptions {
  readonly unsaved?: OutlinesById;
  readonly exceptIds?: readonly string[];
}

/** The nearest corner of a stand or line within reach, else the nearest edge, else the position. */
export function snap(
  { position, reachM }: Aim,
  records: PlanRecords,
  { unsaved, exceptIds = [] }: SnapOptions = {},
): Position {
  const box = rulerAt(position).boxNear([position], reachM);
  const paths = Object.entries(outlinesIn(box, records, unsaved))
    .filter(([standId, outline]) => !exceptIds.includes(standId) && boxesMeet(box, boxOf(outline)))
    .flatMap(([, outline]) => pathsOfPolygon(outline));
  const lines = findLinesNear(records, position, reachM).filter(
    ({ line }) => !exceptIds.includes(line.id),
  );
  const linePaths = lines.map(({ line }) => line.geometry.coordinates);
  const corner = nearestCorner([...paths, ...linePaths], position);
  if (corner && corner.distanceM <= reachM) return corner.position;
  const edge = minBy([nearestOnEdge(paths, position), lines[0]?.foot], 'distanceM');
  return edge && edge.distanceM <= reachM ? edge.position : position;
}
