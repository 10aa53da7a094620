import type { Generated, Kysely } from 'kysely';

import type { Entity } from '@/domain/schema/entities';

/** Stored as a number so that the same queries run on every database. */
type Flag = 0 | 1;

export interface Tables {
  /** One row. */
  server: {
    epoch: string;
    version_floor: number;
    /** Set in a backup until it is first opened. */
    is_backup: Generated<Flag>;
  };
  account: { id: string; email: string; password_hash: string; disabled: Generated<Flag> };
  token: {
    hash: string;
    kind: 'access' | 'refresh';
    sign_in_id: string;
    account_id: string;
    /** The refresh token that this one was issued for. */
    parent_hash: string | null;
    issued_at: number;
  };
  plan: {
    id: string;
    name: string;
    property_designation: string;
    owner_ref: string;
    version: number;
    /** When `version` was made; null before the first action in `history`. */
    changed_at: string | null;
    /** Set while its records are being written. Until then the plan is shown to nobody. */
    unfinished_since: number | null;
  };
  /** An ended assignment stays, so that its planner is told so rather than "no such record". */
  assignment: { account_id: string; plan_id: string; active: Flag };
  record: {
    id: string;
    plan_id: string;
    entity: Entity;
    parent_id: string;
    stamp: number;
    deleted: Flag;
    west: number | null;
    south: number | null;
    east: number | null;
    north: number | null;
    /** JSON, without the geometry. */
    fields: string;
  };
  geometry: { id: string; plan_id: string; json: string };
  receipt: {
    account_id: string;
    change_id: string;
    entity: Entity;
    entity_id: string;
    version: number;
    at: string | null;
    refusal: string | null;
  };
  /** Every applied action, under the plan version that it made. */
  history: {
    plan_id: string;
    version: number;
    at: string;
    epoch: string;
    account_id: string;
    json: string;
  };
  stand_history: { plan_id: string; stand_id: string; version: number };
}

export type Database = Kysely<Tables>;
