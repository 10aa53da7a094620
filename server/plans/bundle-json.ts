import groupBy from 'lodash/groupBy';

import { joinedJson } from '@/domain/records/geometry-apart';
import { ENTITIES, ENTITY_NAMES } from '@/domain/schema/entities';
import { selectRecords } from '@/server/storage/records';
import type { Database } from '@/server/storage/tables';

import { findPlans } from './plans';

export interface BundleRequest {
  readonly planId: string;
  /** Whose access to check; absent for the operator. */
  readonly accountId?: string;
  readonly since?: number;
}

/** A plan's bundle from one snapshot, joined from the stored JSON without parsing it. */
export function readBundleJson(
  db: Database,
  { planId, accountId, since }: BundleRequest,
): Promise<string | undefined> {
  return db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const [plan] = await findPlans(trx, { planId, accountId });
      if (!plan) return undefined;
      const rows = await selectRecords(trx)
        .where('plan_id', '=', planId)
        .where((eb) => (since === undefined ? eb('deleted', '=', 0) : eb('stamp', '>', since)))
        .execute();
      const byEntity = groupBy(rows, 'entity');
      // Joined once, since each join copies the megabytes.
      const lists = ENTITY_NAMES.flatMap((entity) => [
        `,"${ENTITIES[entity].bundleKey}":[`,
        ...(byEntity[entity] ?? []).flatMap((row, index) => [
          index > 0 ? ',' : '',
          joinedJson(row.fields, row.geometry),
        ]),
        ']',
      ]);
      return [`{"plan":${JSON.stringify(plan)}`, ...lists, '}'].join('');
    });
}
