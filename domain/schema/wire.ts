import { z } from 'zod';

import type { Violation } from '@/domain/rules/violation';
import { idSchema } from './common';
import {
  ENTITIES,
  ENTITY_NAMES,
  type AnyRecord,
  type BundleKey,
  type Entity,
  type RecordOf,
} from './entities';
import { originSchema } from './history';
import { planSchema, type Plan } from './plan';
import { pointSchema } from './standing';

const changeIdSchema = z.string().min(1).max(100);

export const wireChangeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z.record(z.string(), z.unknown()).nullish(),
  baseVersion: z.number().int().min(0),
  id: changeIdSchema.optional(),
  groupId: changeIdSchema.optional(),
  after: z.array(changeIdSchema).max(100).optional(),
  // For the history, and read from an action's first change only.
  kind: z.string().max(40).optional(),
  madeAt: z.string().max(40).optional(),
  origin: originSchema.optional(),
});
export type WireChange = z.infer<typeof wireChangeSchema>;

/** Loose on purpose: fields and values from a newer server pass through untouched. */
const serverRecordSchema = z.looseObject({
  id: z.string(),
  version: z.number(),
  deleted: z.boolean(),
});

export type RefusalReason = 'stale' | 'rule' | 'blocked' | 'invalid' | 'forbidden';

export interface Refusal {
  readonly reason: RefusalReason;
  /** In English, for programs and their logs. The app words `violation` itself. */
  readonly message: string;
  readonly violation?: Violation;
}

/** Where the plan stands after a request, and whom its changes were put down to. */
const answeredSchema = pointSchema.extend({ epoch: z.string(), by: z.string() });
export type Answered = z.infer<typeof answeredSchema>;

export const changeResultSchema = z.looseObject({
  id: z.string().optional(),
  status: z.enum(['ok', 'conflict']),
  serverVersion: z.number(),
  serverRecord: serverRecordSchema.nullable(),
  at: z.string().optional(),
  plan: answeredSchema.optional(),
  reason: z.string().optional(),
  message: z.string().optional(),
  violation: z.looseObject({ rule: z.string() }).optional(),
});

export type ChangeResult = {
  readonly id?: string;
  /** For `ok`, the version that the change made; otherwise the current one. */
  readonly serverVersion: number;
  readonly serverRecord: AnyRecord | null;
  /** For `ok`, when it was applied. */
  readonly at?: string;
  /** On the first result of a request that named the point reached. */
  readonly plan?: Answered;
} & ({ readonly status: 'ok' } | ({ readonly status: 'conflict' } & Refusal));

/** A server leaves out the lists of entities that it does not know. */
const recordListSchema = z.array(serverRecordSchema).optional();

const recordListsShape = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [ENTITIES[entity].bundleKey, recordListSchema]),
) as Record<BundleKey, typeof recordListSchema>;

export const bundleSchema = z.looseObject({ plan: planSchema, ...recordListsShape });

export type Bundle = { plan: Plan } & {
  [E in Entity as (typeof ENTITIES)[E]['bundleKey']]: RecordOf<E>[];
};
