import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Polygon, Ring } from '@/domain/schema/polygon';
import { flatAreaM2 } from './area';
import { assemblePolygons } from './assemble';
import { edgesOf, type Edge } from './edges';
import { walkFaces } from './faces';
import { keyOf } from './segment';

/** A by-product smaller than this, 0.01 ha, is not worth a stand of its own. */
const SMALLEST_PIECE_M2 = 100;

export const isCrumb = (piece: Polygon): boolean => flatAreaM2(piece) < SMALLEST_PIECE_M2;
export const ringsOf = (pieces: readonly Polygon[]): Ring[] =>
  pieces.flatMap((piece) => piece.coordinates);
export const totalM2 = (pieces: readonly Polygon[]): number => sumBy(pieces, flatAreaM2);

export function largestFirst(pieces: readonly Polygon[]): Polygon[] {
  return sortBy(pieces, (piece) => -flatAreaM2(piece));
}

/** The polygons to the left of the rings, joined wherever two rings share an edge exactly. */
export function dissolve(rings: readonly Ring[]): Polygon[] {
  const unshared = new Map<string, Edge>();
  for (const edge of rings.flatMap(edgesOf)) {
    const [from, to] = [keyOf(edge.from), keyOf(edge.to)];
    if (from !== to && !unshared.delete(`${to} ${from}`)) unshared.set(`${from} ${to}`, edge);
  }
  return assemblePolygons(walkFaces([...unshared.values()]));
}

/** Joins each crumb to the largest part beside it, but leaves at least two parts. */
export function withoutCrumbs(parts: readonly Polygon[]): readonly Polygon[] {
  const crumb = parts[parts.length - 1];
  if (parts.length <= 2 || !isCrumb(crumb)) return parts;
  const others = parts.slice(0, -1);
  for (const other of others) {
    const joined = dissolve(ringsOf([other, crumb]));
    if (joined.length === 1)
      return withoutCrumbs(largestFirst([...others.filter((part) => part !== other), ...joined]));
  }
  return parts;
}
