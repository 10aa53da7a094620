import type { UserItems } from './user-items';

/** By storage key, the values that are on their way to the database. Null is a removal. */
const unwritten = new Map<string, Map<string, unknown>>();

addEventListener('pagehide', () => {
  for (const [name, values] of unwritten)
    if (values.size > 0) localStorage.setItem(name, JSON.stringify([...values]));
});
// A page that comes back from the browser's cache finishes its own writes.
addEventListener('pageshow', ({ persisted }) => {
  if (persisted) for (const name of unwritten.keys()) localStorage.removeItem(name);
});

/**
 * A page that is reloaded or closed takes its unfinished writes with it, and 12.5 would come back
 * as 12. They go to `localStorage`, which is written at once, and the next page finishes them.
 */
export function outlastPage<Value>(items: UserItems<Value>, name: string): UserItems<Value> {
  const values = unwritten.get(name) ?? new Map<string, unknown>();
  unwritten.set(name, values);

  async function write(key: string, value: Value | null): Promise<void> {
    values.set(key, value);
    try {
      await (value === null ? items.remove(key) : items.put(key, value));
    } finally {
      if (values.get(key) === value) values.delete(key);
    }
  }

  return {
    put: write,
    remove: (key) => write(key, null),
    async all() {
      const left: [string, Value | null][] = JSON.parse(localStorage.getItem(name) ?? '[]');
      const writes = left.map(([key, value]) => write(key, value));
      localStorage.removeItem(name);
      // A full disk must not keep the app from opening.
      await Promise.allSettled(writes);
      return items.all();
    },
  };
}
