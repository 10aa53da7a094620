import { ClipType } from 'clipper2-ts';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { clip, withoutSpecks } from './clip';
import { innerPoint } from './inner-point';
import { isCrumb, ringsOf } from './pieces';

/** What each stand that changes is left with, the largest piece first. */
export type PiecesById = Readonly<Record<string, readonly Polygon[]>>;

export interface CoverRefusal {
  readonly type: 'notTaken';
  readonly reason: 'coversStand';
  readonly at: Position;
}

export interface GivenWay {
  readonly type: 'givenWay';
  readonly taker: Polygon[];
  readonly pieces: PiecesById;
}

export interface Giver {
  readonly id: string;
  readonly outline: Polygon;
  /** The ground that it is left with. */
  readonly left: readonly Polygon[];
}

/** Crumbs that were cut off from their stands go to the taker. No stand may vanish. */
export function settleGround(
  taker: readonly Ring[],
  givers: readonly Giver[],
): GivenWay | CoverRefusal {
  const pieces: Record<string, Polygon[]> = {};
  const crumbs: Polygon[] = [];
  for (const { id, outline, left } of givers) {
    const [largest, ...others] = left;
    pieces[id] = withoutSpecks(
      largest ? [largest, ...others.filter((piece) => !isCrumb(piece))] : [],
    );
    if (pieces[id].length === 0)
      return { type: 'notTaken', reason: 'coversStand', at: innerPoint(outline) };
    crumbs.push(...others.filter(isCrumb));
  }
  const taken = clip(ClipType.Union, taker, ringsOf(crumbs));
  return { type: 'givenWay', taker: taken, pieces };
}
