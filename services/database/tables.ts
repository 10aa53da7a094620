import type { Kysely } from 'kysely';

import type { Entity } from '@/domain/schema/entities';

/** Every row belongs to one user, and every query names that user. */
export interface Tables {
  plan: { user_id: string; id: string; json: string };
  /** The last server copy of each record. */
  record: {
    user_id: string;
    plan_id: string;
    entity: Entity;
    id: string;
    version: number;
    foreign_version: number;
    /** Every field but the geometry. */
    json: string;
  };
  geometry: { user_id: string; plan_id: string; id: string; json: string };
  /** The queue. */
  action: { user_id: string; seq: number; json: string };
  /** The highest key of an action that has left the queue, so that none is used again. */
  queue_counter: { user_id: string; last_seq: number };
  /** Actions that the server has acknowledged, by its time of applying them. */
  sent_action: { user_id: string; plan_id: string; at: string; seq: number; json: string };
  /** What is never synced, such as settings and drafts. */
  item: { user_id: string; kind: string; key: string; json: string };
}

export type Database = Kysely<Tables>;

/** Under half of SQLite's 32,766 parameters. In a browser, each statement is a trip to a worker. */
export const ROWS_PER_STATEMENT = 2000;
