import { StorageError } from './storage-error';

const LOCK = 'forestry-database';
/** A reloaded page lets go of the lock within moments; only a longer wait means another tab. */
const PATIENCE_MS = 1000;
const KEEP_ALIVE_MS = 60_000;

/**
 * Chromium closes its index of an origin's files after ten minutes without a lookup. In a private
 * window that index is only in memory, so the database and its queue would go with it.
 */
async function keepFilesAlive(): Promise<void> {
  await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
}

/** Waits until no other tab has the database, then keeps it for the life of this page. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) throw new StorageError('insecure', 'Not an HTTPS address');
  // Safari's and Firefox's private windows have no file system.
  await navigator.storage.getDirectory().catch((error: Error) => {
    throw new StorageError('refused', error.message);
  });
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((claimed) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(waiting);
      claimed();
      setInterval(() => keepFilesAlive().catch(console.warn), KEEP_ALIVE_MS);
      return new Promise<never>(() => undefined);
    });
  });
}
