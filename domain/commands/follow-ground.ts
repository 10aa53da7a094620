import { boxAround, boxHolds, boxOf } from '@/domain/geometry/box';
import { contains } from '@/domain/geometry/contains';
import type { OutlinesById } from '@/domain/geometry/shared-border';
import { standAt } from '@/domain/geometry/stand-at';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, ENTITY_NAMES, type Entity } from '@/domain/schema/entities';
import type { Polygon, Position } from '@/domain/schema/polygon';

import { moveToStand, release } from './command';

interface Placed {
  readonly id: string;
  readonly standId?: string | null;
  readonly lon: number;
  readonly lat: number;
}

const FOLLOWERS = ENTITY_NAMES.filter(
  (entity) => ENTITIES[entity].inStand?.onSplit === 'followGround',
);

function holds(outline: Polygon | undefined, position: Position): boolean {
  return !!outline && boxHolds(boxOf(outline), position) && contains(outline, position);
}

function follow(
  records: PlanRecords,
  outlines: OutlinesById,
  entity: Entity,
  { id, standId, lon, lat }: Placed,
): Change | undefined {
  const position: Position = [lon, lat];
  const own = standId ? records.get('stand', standId) : undefined;
  if (own && holds(outlines[own.id] ?? own.geometry, position)) return undefined;
  const gainerId = Object.keys(outlines).find((each) => holds(outlines[each], position));
  if (!holds(own?.geometry, position)) {
    // The planner was warned that it lay in a neighbour, and chose its stand all the same.
    const wasChosen = gainerId && own && standAt(records, position);
    return gainerId && !wasChosen ? moveToStand(entity, id, gainerId) : undefined;
  }
  const holderId =
    gainerId ??
    records
      .standsIn(boxAround([position]))
      .find((stand) => !outlines[stand.id] && holds(stand.geometry, position))?.id;
  if (holderId) return moveToStand(entity, id, holderId);
  return ENTITIES[entity].inStand?.onDelete === 'release' ? release(entity, id) : undefined;
}

/**
 * Hands plots and markers to the stand that holds their ground once these stands, old or new,
 * have these outlines. A plot that is left on free ground keeps its stand, since it needs one.
 */
export function followGround(
  records: PlanRecords,
  outlines: OutlinesById,
  entities: readonly Entity[] = FOLLOWERS,
): Change[] {
  const boxes = Object.entries(outlines)
    .flatMap(([id, outline]) => [outline, records.get('stand', id)?.geometry ?? outline])
    .map(boxOf);
  return entities.flatMap((entity) =>
    (records.all(entity) as Placed[])
      .filter(({ lon, lat }) => boxes.some((box) => boxHolds(box, [lon, lat])))
      .flatMap((record) => follow(records, outlines, entity, record) ?? []),
  );
}
