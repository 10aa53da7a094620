import { FIXED_MESSAGES } from '@/domain/schema/fixed-messages';

const { diskFull, diskFails, readOnly, damaged, busy, unreachable } = FIXED_MESSAGES;

/** By SQLite's primary result code, the system's error name, or PostgreSQL's SQLSTATE. */
const FAULTS: Record<string, string | undefined> = {
  5: busy,
  8: readOnly,
  10: diskFails,
  11: damaged,
  13: diskFull,
  14: diskFails,
  ENOSPC: diskFull,
  EDQUOT: diskFull,
  EIO: diskFails,
  ECONNREFUSED: unreachable,
  25006: readOnly,
  53100: diskFull,
  53300: unreachable,
  58030: diskFails,
  '57P01': unreachable,
  '57P03': unreachable,
  XX001: damaged,
};

/** Words for a failure that is the storage's and not the request's. They hold nothing of a user's. */
export function findStorageFault(error: { code?: string; errcode?: number }): string | undefined {
  return FAULTS[error.errcode === undefined ? String(error.code) : error.errcode & 0xff];
}
