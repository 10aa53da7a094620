import type { StorageFault } from '@/types/storage.types';

export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    message: string,
  ) {
    super(message);
  }
}

export function faultOf(error: Error): StorageFault {
  if (error instanceof StorageError) return error.fault;
  if (/newer version/.test(error.message)) return 'newerApp';
  // SQLite's words, and the browser's. Neither's code survives the way from the database.
  return /disk is full|quota/i.test(error.message) ? 'full' : 'unknown';
}
