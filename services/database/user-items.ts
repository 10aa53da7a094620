import type { Database } from './tables';

/** One user's unsynced values of one kind, by key. */
export interface UserItems<Value> {
  all(): Promise<Record<string, Value>>;
  put(key: string, value: Value): Promise<void>;
  remove(key: string): Promise<void>;
}

export function userItems<Value>(db: Database, userId: string, kind: string): UserItems<Value> {
  const owner = { user_id: userId, kind };
  return {
    async all() {
      const rows = await db
        .selectFrom('item')
        .select(['key', 'json'])
        .where((eb) => eb.and(owner))
        .execute();
      return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.json)]));
    },
    async put(key, value) {
      await db
        .replaceInto('item')
        .values({ ...owner, key, json: JSON.stringify(value) })
        .execute();
    },
    async remove(key) {
      await db
        .deleteFrom('item')
        .where((eb) => eb.and({ ...owner, key }))
        .execute();
    },
  };
}
