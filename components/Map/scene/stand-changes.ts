import type { SceneStand } from '@/types/map-scene.types';

export interface StandChanges {
  readonly changed: readonly SceneStand[];
  readonly removedIds: readonly string[];
}

export const sameStand = (a: SceneStand, b: SceneStand): boolean =>
  a.geometry === b.geometry &&
  a.label === b.label &&
  a.color === b.color &&
  a.selected === b.selected &&
  a.flagged === b.flagged;

export function standChanges(
  before: readonly SceneStand[],
  after: readonly SceneStand[],
): StandChanges {
  const left = new Map(before.map((stand) => [stand.id, stand]));
  const changed = after.filter((stand) => {
    const old = left.get(stand.id);
    left.delete(stand.id);
    return !old || !sameStand(old, stand);
  });
  return { changed, removedIds: [...left.keys()] };
}

export function applyStandChanges(
  before: readonly SceneStand[],
  { changed, removedIds }: StandChanges,
): SceneStand[] {
  const byId = new Map([...before, ...changed].map((stand) => [stand.id, stand]));
  for (const id of removedIds) byId.delete(id);
  return [...byId.values()];
}
