export const DISK_FULL = "The server's disk is full";
const DISK_FAILS = "The server's disk cannot be read or written. It may be full";
const READ_ONLY = "The server's database is read-only";
const DAMAGED = "The server's database is damaged";
const BUSY = "The server's database is locked by another program";
const UNREACHABLE = "The server's database cannot be reached";

/** By SQLite's primary result code, the system's error name, or PostgreSQL's SQLSTATE. */
const FAULTS: Record<string, string | undefined> = {
  5: BUSY,
  8: READ_ONLY,
  10: DISK_FAILS,
  11: DAMAGED,
  13: DISK_FULL,
  14: DISK_FAILS,
  ENOSPC: DISK_FULL,
  EDQUOT: DISK_FULL,
  EIO: DISK_FAILS,
  ECONNREFUSED: UNREACHABLE,
  25006: READ_ONLY,
  53100: DISK_FULL,
  53300: UNREACHABLE,
  58030: DISK_FAILS,
  '57P01': UNREACHABLE,
  '57P03': UNREACHABLE,
  XX001: DAMAGED,
};

/** Words for a failure that is the storage's and not the request's. They hold nothing of a user's. */
export function findStorageFault(error: { code?: string; errcode?: number }): string | undefined {
  return FAULTS[error.errcode === undefined ? String(error.code) : error.errcode & 0xff];
}
