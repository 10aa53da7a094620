import isEqual from 'lodash/isEqual';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { Entry, Payload } from '@/domain/schema/entities';
import type { HistoryChange } from '@/domain/schema/history';
import { SET_BY_SERVER } from '@/domain/schema/payload';
import type { WireChange } from '@/domain/schema/wire';
import type { HistoryWrite } from './sync-storage';

function valuesOf(record: object, fields: readonly string[]): Payload {
  return Object.fromEntries(fields.map((field) => [field, (record as Payload)[field] ?? null]));
}

const fieldsOf = (record: object): string[] =>
  Object.keys(record).filter((field) => !SET_BY_SERVER.has(field));
const wholeOf = (record: object): Payload =>
  valuesOf(
    record,
    fieldsOf(record).filter((field) => field !== 'deleted'),
  );

interface Sent {
  readonly id?: string;
  readonly payload: Payload;
  readonly isSentAgain: boolean;
}

function changeOf({ entity, record }: Entry, old: object | undefined, sent: Sent): HistoryChange {
  const about = { id: sent.id, entity, entityId: record.id };
  if (record.deleted)
    return {
      ...about,
      op: 'delete',
      before: wholeOf(old ?? record),
      after: null,
      version: record.version,
    };
  if (!old) return { ...about, op: 'upsert', before: null, after: wholeOf(record) };

  const [from, to] = [old, record] as Payload[];
  // After a restore, a value that stays the same must still outrank those that came before it.
  const fields = fieldsOf(record).filter(
    (field) =>
      (sent.isSentAgain && field in sent.payload) ||
      !isEqual(from[field] ?? null, to[field] ?? null),
  );
  const derived = fields.filter((field) => !(field in sent.payload));
  return {
    ...about,
    op: 'upsert',
    before: valuesOf(old, fields),
    after: valuesOf(record, fields),
    derived: derived.length > 0 ? derived : undefined,
  };
}

function standIdsOf({ entity, record }: Entry, records: PlanRecords): string[] {
  return [{ entity, record }, ...records.ancestors(entity, record.id)]
    .filter((each) => each.entity === 'stand')
    .map((each) => each.record.id);
}

/** What history keeps of an applied action. `after` is its layer over `before`. */
export function historyOf(
  action: readonly WireChange[],
  before: PlanRecords,
  after: PlanRecords,
): Pick<HistoryWrite, 'action' | 'standIds'> {
  const { kind, madeAt, origin } = action[0];
  const isSentAgain = !!origin;
  const sent = new Map<string, Sent>();
  for (const { id, entityId, payload } of action) {
    sent.set(entityId, {
      id,
      isSentAgain,
      payload: { ...sent.get(entityId)?.payload, ...payload },
    });
  }
  const entries = after.ownEntries();
  const changes = entries.map((entry) =>
    changeOf(
      entry,
      before.getEvenIfDeleted(entry.entity, entry.record.id),
      sent.get(entry.record.id) ?? { isSentAgain, payload: {} },
    ),
  );
  const standIds = entries.flatMap((entry) => [
    ...standIdsOf(entry, before),
    ...standIdsOf(entry, after),
  ]);
  return { action: { kind, madeAt, origin, changes }, standIds: [...new Set(standIds)] };
}
