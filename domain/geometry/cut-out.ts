import { ClipType } from 'clipper2-ts';
import maxBy from 'lodash/maxBy';

import type { Polygon } from '@/domain/schema/polygon';
import { overlay } from './clip';
import { edgesOf, pathAlong } from './edges';
import { settleGround, type CoverRefusal, type PiecesById } from './give-way';
import { joinLine, ontoBorder } from './line-on-border';
import { findOutlineFault } from './outline-fault';
import { overlapM2 } from './overlap';
import { ringsOf } from './pieces';
import { polygonOf } from './ring';
import { rulerAt } from './ruler';
import type { OutlinesById } from './shared-border';
import { weld } from './weld';

/** A stand that the patch only grazes by less than this is not edited for it. */
const GRAZE_M2 = 0.05;

export interface Cut {
  readonly type: 'cut';
  readonly patch: Polygon;
  readonly pieces: PiecesById;
  /** The stand that gave the most ground. */
  readonly giverId: string;
}

/** Takes an outline out of every stand under it. Undefined if there is none, or if it is faulty. */
export function cutOut(patch: Polygon, stands: OutlinesById): Cut | CoverRefusal | undefined {
  if (findOutlineFault(patch)) return undefined;
  const covered = Object.entries(stands).filter(
    ([, outline]) => overlapM2(patch, outline) > GRAZE_M2,
  );
  const [giverId] = maxBy(covered, ([, outline]) => overlapM2(patch, outline)) ?? [];
  if (!giverId) return undefined;
  const ruler = rulerAt(patch.coordinates[0][0]);
  const outlines = covered.map(([, outline]) => outline);
  // A corner that only just misses a border goes onto it, so that the border need not bend.
  const border = ringsOf(outlines).flatMap(edgesOf);
  const fitted = polygonOf(
    patch.coordinates.map((ring) => ring.map((corner) => ontoBorder(corner, border, ruler))),
  );
  // Last, so that it is the patch that gives way where corners nearly coincide.
  const edges = weld([...outlines, fitted]).map((rings) => rings.map(edgesOf));
  joinLine(edges[covered.length].flat(), edges.slice(0, -1).flat(2), ruler);
  const rings = edges.map((outline) => outline.map((ring) => pathAlong(ring, ruler)));
  const taker = rings[covered.length];
  const settled = settleGround(
    taker,
    covered.map(([id, outline], index) => ({
      id,
      outline,
      left: overlay(ClipType.Difference, rings[index], taker),
    })),
  );
  if (settled.type === 'notTaken') return settled;
  return { type: 'cut', patch: settled.taker[0], pieces: settled.pieces, giverId };
}
