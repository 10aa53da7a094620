import { z } from 'zod';

import { ENTITY_NAMES } from '@/domain/schema/entities';
import { planSchema, type LocalPlan } from '@/domain/schema/plan';
import { pointSchema } from '@/domain/schema/standing';
import { wireChangeSchema } from '@/domain/schema/wire';
import type { CopyEntry, LocalView } from './local-view';
import { changesOf, type QueuedAction, type SentAction } from './queued-action';

export const WORK_FILE_FORMAT = 'forestry-unsynced-work';

/** What a device holds of one plan, and the server may not. */
export interface PlanWork {
  readonly local: LocalPlan;
  readonly queue: readonly QueuedAction[];
  /** In case the server has been restored. */
  readonly sent: readonly SentAction[];
  /** The records that the queue changes; every record if the server has lost the plan. */
  readonly copy: readonly CopyEntry[];
}

/** A planner's unsynced work, carried to the operator by hand. It holds no token or password. */
export interface WorkFile {
  readonly format: typeof WORK_FILE_FORMAT;
  readonly version: 1;
  readonly email: string;
  readonly savedAt: string;
  readonly plans: readonly PlanWork[];
}

export function planWorkOf(held: Omit<PlanWork, 'copy'>, view: LocalView): PlanWork {
  const changedIds = new Set(changesOf(held.queue).map(({ entityId }) => entityId));
  const copy = view.copy
    .everyEntry()
    .filter(({ record }) => held.local.isLost || changedIds.has(record.id))
    .map((entry) => ({ ...entry, foreignVersion: view.foreignVersionOf(entry.record.id) }));
  return { ...held, copy };
}

const actionSchema = z.object({
  id: z.string(),
  seq: z.number(),
  createdAt: z.string(),
  state: z.string(),
  changes: z.array(wireChangeSchema.required({ id: true })).min(1),
});
const copyEntrySchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  record: z.object({ id: z.string(), version: z.number(), deleted: z.boolean() }),
  foreignVersion: z.number(),
});

/** The frame only. The changes in it are judged as any that a device sends. */
export const workFileSchema = z.object({
  format: z.literal(WORK_FILE_FORMAT),
  version: z.literal(1),
  email: z.string(),
  plans: z.array(
    z.object({
      local: z.object({
        plan: planSchema,
        cursor: pointSchema.extend({ epoch: z.string() }).nullable(),
        reached: pointSchema.optional(),
      }),
      queue: z.array(actionSchema),
      sent: z.array(
        actionSchema.extend({ applied: z.object({ at: z.string(), epoch: z.string() }) }),
      ),
      copy: z.array(copyEntrySchema),
    }),
  ),
});
