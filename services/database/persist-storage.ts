import type { StorageRisk } from '@/types/storage.types';

/** A phone never clears an app's documents. */
export async function persistStorage(): Promise<StorageRisk | null> {
  return null;
}
