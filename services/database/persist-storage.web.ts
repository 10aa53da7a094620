import type { StorageRisk } from '@/types/storage.types';

/** Asks the browser to keep the data for good, and answers with the risk that installing would lift. */
export async function persistStorage(): Promise<StorageRisk | null> {
  if (await navigator.storage.persist()) return null;
  if (matchMedia('(display-mode: standalone)').matches) return null;
  // Only Apple's browser engine has this property.
  return 'standalone' in navigator ? 'afterAWeek' : 'whenShortOfSpace';
}
