/** A phone build holds its own code, so there is nothing to cache. */
export function cacheAppShell(): void {}
