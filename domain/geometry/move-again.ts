import { ClipType } from 'clipper2-ts';
import sumBy from 'lodash/sumBy';

import type { Polygon, Ring } from '@/domain/schema/polygon';
import { areaM2, MIN_AREA_M2 } from './area';
import { clip } from './clip';
import { contains } from './contains';
import { edgesOf, nearestEdge, type Edge } from './edges';
import type { PiecesById } from './give-way';
import { findOutlineFault } from './outline-fault';
import { overlapM2 } from './overlap';
import { ringsOf, totalM2 } from './pieces';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { keyOf, pointBetween } from './segment';
import { shareOut, type Across } from './share-out';
import type { OutlinesById } from './shared-border';
import { weld } from './weld';

/** What moving a border did to one stand. */
export interface Move {
  readonly old: Polygon;
  readonly pieces: readonly Polygon[];
}

interface Holder {
  readonly id: string;
  readonly outline: Polygon;
  readonly rings: Ring[];
  readonly border: Edge[];
  /** The moves whose stands it is, is a part of, or has taken over. */
  readonly moves: readonly Move[];
}

const overlapAllM2 = (pieces: readonly Polygon[], outline: Polygon): number =>
  sumBy(pieces, (piece) => overlapM2(piece, outline));

const isSameGround = (a: Polygon, b: Polygon): boolean =>
  overlapM2(a, b) > Math.min(areaM2(a), areaM2(b)) / 2;

/** Gained ground goes to whoever now lies behind the old border. Nobody does if that has moved. */
function acrossFinder(
  move: Move,
  holders: readonly Holder[],
  ruler: Ruler,
): (edge: Edge) => Across {
  const oldBorder = move.old.coordinates.flatMap(edgesOf);
  const heirs = holders.filter(({ moves }) => moves.includes(move));
  return ({ from, to }) => {
    const middle = pointBetween(from, to, 0.5);
    const isOn = (border: Edge[]): boolean =>
      !!nearestEdge(border, middle, BORDER_TOLERANCE_M, ruler);
    if (!isOn(oldBorder)) return { type: 'newBorder' };
    const heir =
      heirs.find(({ border }) => isOn(border)) ??
      heirs.find(({ moves, outline }) => moves.length > 1 && contains(outline, middle));
    return { type: 'heir', id: heir?.id ?? null };
  };
}

/**
 * Makes the same ground change hands among stands that have since been merged, split or redrawn
 * elsewhere. Undefined if the very stretch that was moved is another by now, or is gone.
 */
export function moveAgain(moves: readonly Move[], stands: OutlinesById): PiecesById | undefined {
  const drawn = moves.flatMap(({ old, pieces }) => [old, ...pieces]);
  // A stand that only borders on them is left out, or its corners would pull at theirs.
  const near = Object.entries(stands).filter(
    ([, outline]) =>
      moves.some(({ old }) => isSameGround(old, outline)) ||
      moves.some(
        ({ old, pieces }) => overlapAllM2(pieces, outline) - overlapM2(old, outline) >= MIN_AREA_M2,
      ),
  );
  // The present outlines come first, so that their corners stay.
  const welded = weld([...near.map(([, outline]) => outline), ...drawn]);
  const weldedOf = (outlines: readonly Polygon[]): Ring[] =>
    outlines.flatMap((outline) => welded[near.length + drawn.indexOf(outline)]);
  const holders = near.map(([id, outline], index) => ({
    id,
    outline,
    rings: welded[index],
    border: welded[index].flatMap(edgesOf),
    moves: moves.filter(({ old }) => isSameGround(old, outline)),
  }));

  const ruler = rulerAt(drawn[0].coordinates[0][0]);
  const shares = moves.flatMap((move) =>
    clip(ClipType.Difference, weldedOf(move.pieces), weldedOf([move.old])).flatMap((gained) =>
      shareOut(gained, acrossFinder(move, holders, ruler), ruler),
    ),
  );
  if (shares.some(({ heirId }) => heirId === null)) return undefined;
  const freed = clip(
    ClipType.Difference,
    weldedOf(moves.map(({ old }) => old)),
    weldedOf(moves.flatMap(({ pieces }) => pieces)),
  );

  // Away from the moved ground, a corner of an old outline must not bend a present border.
  const needed = [
    ...near.map(([, outline]) => outline),
    ...freed,
    ...shares.map(({ ground }) => ground),
  ];
  const neededKeys = new Set(ringsOf(needed).flat().map(keyOf));
  const changed = holders.flatMap(({ id, outline, rings: weldedRings }): [string, Polygon[]][] => {
    const gained = shares.flatMap(({ heirId, ground }) => (heirId === id ? ground : []));
    const lost = [
      ...freed,
      ...shares.flatMap(({ heirId, ground }) => (heirId === id ? [] : ground)),
    ];
    // Areas are measured in two ways, which differ by a little.
    const isGaining = overlapAllM2(gained, outline) < 0.99 * totalM2(gained);
    if (!isGaining && overlapAllM2(lost, outline) < MIN_AREA_M2) return [];
    const rings = weldedRings.map((ring) => ring.filter((corner) => neededKeys.has(keyOf(corner))));
    return [[id, clip(ClipType.Difference, [...rings, ...ringsOf(gained)], ringsOf(lost))]];
  });
  const results = changed.map(([, pieces]) => pieces);
  const countCutOff = (all: (readonly Polygon[])[]): number => all.flat().length - all.length;
  const isSound =
    results.length > 0 &&
    results.every((pieces) => pieces.length > 0 && !pieces.some(findOutlineFault)) &&
    countCutOff(results) <= countCutOff(moves.map(({ pieces }) => pieces));
  return isSound ? Object.fromEntries(changed) : undefined;
}
