import sumBy from 'lodash/sumBy';

import { flatAreaM2, MIN_AREA_M2 } from '@/domain/geometry/area';
import { findOutlineFault, type FoundFault } from '@/domain/geometry/outline-fault';
import { polygonOf, ringThrough, withoutRepeats } from '@/domain/geometry/ring';
import { samePosition } from '@/domain/geometry/segment';
import { describeViolation } from '@/domain/rules/violation';
import type { Polygon, Ring } from '@/domain/schema/polygon';
import { makeValid } from '@/server/gdal/make-valid';

import { DOUBTS, type Doubt } from './doubts';
import { isPosition, partsOf } from './geometry-parts';

/** What a feature covers. */
export interface Ground {
  /** Sound, and one per part. */
  readonly outlines: Polygon[];
  readonly remarks: string[];
  readonly doubts: Doubt[];
  readonly problems: string[];
}

interface Flaw {
  readonly ground: Ground;
  readonly polygon: Polygon;
  readonly found: FoundFault;
}

/** The step in which areas are shown. */
const SAME_AREA_M2 = 100;
/** Up to this share, a loop is a slip of the hand. Past it, nobody can tell what was meant. */
const MOST_CHANGE = 0.1;
const FEWEST_POSITIONS = 4;
const SLIVER = `A part under ${MIN_AREA_M2} m² was left out`;

const emptyGround = (): Ground => ({ outlines: [], remarks: [], doubts: [], problems: [] });
const isRing = (value: unknown): value is Ring => Array.isArray(value) && value.every(isPosition);

/** Closed, and without heights. It is copied only if it must be, which spares memory. */
function tidied(ring: Ring): Ring {
  const flat = ring.some((position) => position.length > 2)
    ? ring.map(([lon, lat]): Ring[number] => [lon, lat])
    : ring;
  return flat.length === 0 || samePosition(flat[0], flat.at(-1)!) ? flat : ringThrough(flat);
}

function describeFault(found: FoundFault): string {
  const hint =
    found.fault === 'outsideSweden' ? '. East must come before north, in the declared system' : '';
  return describeViolation({ rule: 'outline', entityId: '', ...found }) + hint;
}

/** Adds a part to its ground, or returns the flaw that a repair might mend. */
function addPart(ground: Ground, rings: unknown): Flaw | undefined {
  if (!Array.isArray(rings) || !rings.every(isRing)) {
    ground.problems.push('Its outline has coordinates that are not pairs of numbers');
    return undefined;
  }
  const polygon = polygonOf(rings.map(tidied));
  const found = findOutlineFault(polygon);
  const hasCorners = (ring: Ring = []): boolean => withoutRepeats(ring).length >= FEWEST_POSITIONS;
  if (!found) {
    ground.outlines.push(polygon);
  } else if (found.fault === 'tooSmall' || !hasCorners(polygon.coordinates[0])) {
    if (rings.length > 0) ground.remarks.push(SLIVER);
  } else if (['outsideSweden', 'tooManyCorners', 'tooWide'].includes(found.fault)) {
    ground.problems.push(describeFault(found));
  } else {
    return { ground, polygon: polygonOf(polygon.coordinates.filter(hasCorners)), found };
  }
  return undefined;
}

function addRepaired({ ground, polygon, found }: Flaw, valid: unknown): void {
  const repaired = emptyGround();
  const flaws = partsOf(valid, 'Polygon').filter((rings) => addPart(repaired, rings));
  const [before, after] = [flatAreaM2(polygon), sumBy(repaired.outlines, flatAreaM2)];
  const [from, to] = [Math.max(before, 0), after].map((area) => (area / 10_000).toFixed(2));
  const [change, fault] = [Math.abs(after - before), describeFault(found)];
  ground.outlines.push(...repaired.outlines);
  if (flaws.length > 0 || repaired.problems.length > 0) {
    ground.problems.push(fault);
  } else if (change <= SAME_AREA_M2) {
    ground.remarks.push(`${fault}. Repaired, with the same area`);
  } else if (change <= after * MOST_CHANGE) {
    ground.remarks.push(fault);
    ground.doubts.push(DOUBTS.repairedOutline(from, to));
  } else {
    ground.problems.push(`${fault}, and a repair would change its area from ${from} to ${to} ha`);
  }
}

/** The ground of each geometry, with flaws repaired where that keeps the area. */
export async function readGrounds(
  geometries: readonly unknown[],
  onStep: () => void,
): Promise<Ground[]> {
  const flaws: Flaw[] = [];
  const grounds = geometries.map((geometry) => {
    const ground = emptyGround();
    flaws.push(...partsOf(geometry, 'Polygon').flatMap((rings) => addPart(ground, rings) ?? []));
    onStep();
    return ground;
  });
  const valid = await makeValid(flaws.map(({ polygon }) => polygon));
  flaws.forEach((flaw, index) => addRepaired(flaw, valid[index]));
  return grounds;
}
