import { z } from 'zod';

import { LIMITS } from './limits';

export const idSchema = z.guid();
export const timestampSchema = z.iso.datetime({ offset: true });
export const labelSchema = z.string().trim().max(LIMITS.labelLength);
export const textSchema = z.string().max(LIMITS.textLength);

/** What the server sets on every synced record. */
export type RecordMeta = {
  id: string;
  version: number;
  deleted: boolean;
  updatedAt: string;
  /** The e-mail address of the planner who made this version. Absent on an imported record. */
  updatedBy?: string;
};
