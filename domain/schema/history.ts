import { z } from 'zod';

import type { Entity, Payload } from './entities';

/** When a server applied an action, by its own clock, and in which of its epochs. */
const appliedSchema = z.object({
  at: z.string().max(40),
  epoch: z.string().max(100),
});
type Applied = z.infer<typeof appliedSchema>;

/** Where an action that is sent again belongs in the history that a restore cut short. */
export const originSchema = appliedSchema.extend({
  /** If so, `at` is when. If not, it is the time of the last action that its planner had got. */
  wasApplied: z.boolean(),
  /** Earlier times in that history, such as when the records that it built on were written. */
  follows: z.array(z.string().max(40)).optional(),
});
export type Origin = z.infer<typeof originSchema>;

/** What an action did to one record. */
export interface HistoryChange {
  /** The id that the change was sent with, if any. */
  readonly id?: string;
  readonly entity: Entity;
  readonly entityId: string;
  readonly op: 'upsert' | 'delete';
  /** The changed fields' old values. Null for a new record, and all fields for a deleted one. */
  readonly before: Payload | null;
  /** Their new values. All fields for a new record, and null for a deleted one. */
  readonly after: Payload | null;
  /** For a deletion, the version that it made, on which a restore builds. */
  readonly version?: number;
  /** Those of the fields that the server worked out itself, such as area and status. */
  readonly derived?: readonly string[];
}

export interface HistoryEntry extends Applied {
  /** The plan version that the action made. */
  readonly version: number;
  /** The planner's e-mail address. */
  readonly by: string;
  /** `split`, `merge` and so on, if the client named it. */
  readonly kind?: string;
  /** When the planner made it, by their device's clock. It is only ever shown. */
  readonly madeAt?: string;
  readonly origin?: Origin;
  readonly changes: readonly HistoryChange[];
}

const fieldsSchema = z.record(z.string(), z.unknown()).nullable();

export const historyEntrySchema = z.looseObject({
  version: z.number().int(),
  at: z.string(),
  epoch: z.string(),
  by: z.string(),
  kind: z.string().optional(),
  madeAt: z.string().optional(),
  origin: originSchema.optional(),
  changes: z.array(
    z.looseObject({
      id: z.string().optional(),
      entity: z.string(),
      entityId: z.string(),
      op: z.string(),
      before: fieldsSchema,
      after: fieldsSchema,
      version: z.number().int().optional(),
      derived: z.array(z.string()).optional(),
    }),
  ),
});

export const HISTORY_PAGE = { usual: 50, most: 500, bytes: 2 * 1024 * 1024 } as const;

export interface HistoryQuery {
  /** Only actions on this stand, or on something that belongs to it. */
  readonly standId?: string;
  /** The `version` of the last entry on the page before. An empty page is the end. */
  readonly before?: number;
  readonly limit?: number;
}
