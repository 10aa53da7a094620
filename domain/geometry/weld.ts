import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import RBush, { type BBox } from 'rbush';

import type { Polygon, Position, Ring } from '@/domain/schema/polygon';
import { boundsOf } from './box';
import { edgesOf, nearestEdge, pathAlong, type Edge } from './edges';
import { insideOnTheLeft } from './ring';
import { BORDER_TOLERANCE_M, rulerAt, type Ruler } from './ruler';
import { keyOf } from './segment';

type IndexedEdge = Edge & BBox & { readonly owner: number };

function indexedEdges(ring: Ring, owner: number, ruler: Ruler): IndexedEdge[] {
  return edgesOf(ring).map((edge) => ({
    ...edge,
    ...boundsOf(ruler.boxNear([edge.from, edge.to], BORDER_TOLERANCE_M)),
    owner,
  }));
}

function edgesNear(index: RBush<IndexedEdge>, [lon, lat]: Position): IndexedEdge[] {
  return index.search(boundsOf([lon, lat, lon, lat]));
}

/** Moves corners onto the indexed corners that they nearly coincide with. */
function snapped(rings: readonly Ring[], index: RBush<IndexedEdge>, ruler: Ruler): Ring[] {
  const own = new Set(rings.flat().map(keyOf));
  const snap = (corner: Position): Position => {
    const corners = edgesNear(index, corner).map(({ from }) => from);
    const nearest = minBy(corners, (other) => ruler.distanceM(corner, other));
    const isTwin =
      nearest && !own.has(keyOf(nearest)) && ruler.distanceM(corner, nearest) <= BORDER_TOLERANCE_M;
    return isTwin ? nearest : corner;
  };
  return rings.map((ring) => ring.map(snap));
}

/**
 * The polygons' rings, inside on the left, with the same corners on both sides of every shared
 * border, so that clipping leaves no hairlines. Of two near corners the earlier polygon's stays.
 */
export function weld(polygons: readonly Polygon[]): Ring[][] {
  const ruler = rulerAt(polygons[0].coordinates[0][0]);
  const index = new RBush<IndexedEdge>();
  const outlines = polygons.map((polygon, owner) => {
    const rings = snapped(insideOnTheLeft(polygon), index, ruler);
    const edges = rings.map((ring) => indexedEdges(ring, owner, ruler));
    index.load(edges.flat());
    return { edges, corners: new Set(rings.flat().map(keyOf)) };
  });

  for (const { from: corner } of index.all()) {
    const key = keyOf(corner);
    const foreign = edgesNear(index, corner).filter(
      ({ owner }) => !outlines[owner].corners.has(key),
    );
    for (const edges of Object.values(groupBy(foreign, 'owner'))) {
      const near = nearestEdge(edges, corner, BORDER_TOLERANCE_M, ruler);
      if (near && near.foot.fraction > 0 && near.foot.fraction < 1) near.edge.inserted.push(corner);
    }
  }
  return outlines.map(({ edges }) => edges.map((ring) => pathAlong(ring, ruler)));
}
