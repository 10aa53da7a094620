import maxBy from 'lodash/maxBy';

import type { LocalView } from './local-view';

export interface LastChange {
  readonly at: string;
  /** An e-mail address; null for this planner's own work that has not been synced. */
  readonly by: string | null;
}

/** Who last changed a stand or anything in it. Undefined if nobody has since history began. */
export function lastChangeOf(standId: string, view: LocalView): LastChange | undefined {
  const { records } = view;
  const stand = records.getEvenIfDeleted('stand', standId);
  const all = [
    ...(stand ? [stand] : []),
    ...records.childEntries(standId).map(({ record }) => record),
  ];
  const unsynced = maxBy(
    all.filter(({ id }) => view.lastChangeTo(id)),
    'updatedAt',
  );
  if (unsynced) return { at: unsynced.updatedAt, by: null };
  const latest = maxBy(
    all.filter(({ updatedBy }) => updatedBy),
    'updatedAt',
  );
  return latest && { at: latest.updatedAt, by: latest.updatedBy ?? null };
}
