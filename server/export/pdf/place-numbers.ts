import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import range from 'lodash/range';
import RBush, { type BBox } from 'rbush';

import { boundsOf, boxHolds, boxOf, centreOf, commonBox, type Box } from '@/domain/geometry/box';
import { contains } from '@/domain/geometry/contains';
import type { Polygon, Position } from '@/domain/schema/polygon';

export const NUMBER_SIZE = 7;
/** Of the size: a digit's width with a little air, and a letter's at its widest. */
const [DIGIT_WIDTH, LETTER_WIDTH] = [0.6, 0.9];
const LEADER_LENGTHS = [11, 16, 22, 30, 40, 55, 75];
const LEADER_ANGLES = range(12).map((step) => (step * Math.PI) / 6);

export interface Numbered {
  readonly number: string;
  readonly outline: Polygon;
  /** A point well inside the outline. */
  readonly middle: Position;
}

export interface PlacedNumber {
  readonly number: string;
  readonly at: Position;
  readonly box: Box;
  readonly isInside: boolean;
  /** Where its line points, if it had to stand aside. */
  readonly pointsAt?: Position;
}

function boxAt(number: string, [x, y]: Position): Box {
  const digits = number.replace(/\D/g, '').length;
  const width = NUMBER_SIZE * (digits * DIGIT_WIDTH + (number.length - digits) * LETTER_WIDTH) + 2;
  return [x - width / 2, y - NUMBER_SIZE / 2 - 0.5, x + width / 2, y + NUMBER_SIZE / 2 + 0.5];
}

function fitsInside({ number, outline }: Numbered, [x, y]: Position): boolean {
  const [left, top, right, bottom] = boxAt(number, [x, y]);
  const tips: Position[] = [
    [left + 1, y],
    [right - 1, y],
    [x, top + 1],
    [x, bottom - 1],
  ];
  return tips.every((tip) => contains(outline, tip));
}

/** For a stand whose middle is on another sheet: a place in the part that shows on this one. */
function findVisiblePlace(stand: Numbered, frame: Box): Position | undefined {
  const shown = commonBox(boxOf(stand.outline), frame);
  const [x, y] = centreOf(shown);
  const places = range(shown[0] + 8, shown[2] - 6, 8).flatMap((across) =>
    range(shown[1] + 6, shown[3] - 4, 8).map((down): Position => [across, down]),
  );
  return minBy(
    places.filter((place) => fitsInside(stand, place)),
    ([across, down]) => Math.hypot(across - x, down - y),
  );
}

/**
 * Numbers that touch neither each other nor the `taken` boxes, in points. One with no room in its
 * stand gets a line to it, and is left out only if there is no room for that either.
 */
export function placeNumbers(
  stands: readonly Numbered[],
  frame: Box,
  taken: readonly Box[],
): PlacedNumber[] {
  const occupied = new RBush<BBox>().load(taken.map(boundsOf));
  const placed: PlacedNumber[] = [];
  function place(stand: Numbered, at: Position, pointsAt?: Position): boolean {
    const { number } = stand;
    const box = boxAt(number, at);
    const isOnPaper = boxHolds(frame, [box[0], box[1]]) && boxHolds(frame, [box[2], box[3]]);
    if (!isOnPaper || occupied.collides(boundsOf(box))) return false;
    occupied.insert(boundsOf(box));
    const isInside = fitsInside(stand, at);
    placed.push({ number, at, box, isInside, pointsAt: isInside ? undefined : pointsAt });
    return true;
  }

  const [own, visiting] = partition(stands, ({ middle }) => boxHolds(frame, middle));
  const crowded = partition(own, (stand) => fitsInside(stand, stand.middle))
    .flat()
    .filter((stand) => !place(stand, stand.middle));
  for (const stand of crowded) {
    const [x, y] = stand.middle;
    LEADER_LENGTHS.some((length) =>
      LEADER_ANGLES.some((angle) =>
        place(stand, [x + length * Math.cos(angle), y + length * Math.sin(angle)], stand.middle),
      ),
    );
  }
  for (const stand of visiting) {
    const at = findVisiblePlace(stand, frame);
    if (at) place(stand, at);
  }
  return placed;
}
