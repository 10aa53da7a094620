import isNull from 'lodash/isNull';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';

import type { Payload } from '@/domain/schema/entities';
import { describeIssues } from '@/domain/schema/payload';
import { wireChangeSchema, type WireChange } from '@/domain/schema/wire';

/** One item of a request: a change, or the reason why it is not one. */
export interface ReceivedChange {
  readonly index: number;
  readonly id?: string;
  readonly change?: WireChange;
  readonly problem?: string;
}

const textOf = (value: unknown): string | undefined =>
  typeof value === 'string' ? value : undefined;

const ID_FIELDS = ['planId', 'standId', 'targetId'];

/** Reads a change as other languages write it: null for an absent field, and UUIDs in either case. */
function normalised(raw: unknown): unknown {
  if (!isPlainObject(raw)) return raw;
  const change: Payload = omitBy(raw as Payload, isNull);
  if (typeof change.entityId === 'string') change.entityId = change.entityId.toLowerCase();
  if (isPlainObject(change.payload)) {
    change.payload = mapValues(change.payload as Payload, (value, field) =>
      typeof value === 'string' && ID_FIELDS.includes(field) ? value.toLowerCase() : value,
    );
  }
  return change;
}

/** Gathers a request's changes into actions. A malformed one still counts as part of its own. */
export function readActions(body: readonly unknown[]): ReceivedChange[][] {
  const actions = new Map<string | number, ReceivedChange[]>();
  body.forEach((raw, index) => {
    const { id, groupId } = (raw ?? {}) as Record<string, unknown>;
    const parsed = wireChangeSchema.safeParse(normalised(raw));
    const received: ReceivedChange = parsed.success
      ? { index, id: parsed.data.id, change: parsed.data }
      : { index, id: textOf(id), problem: describeIssues(parsed.error) };
    const key = textOf(groupId) ?? index;
    if (actions.has(key)) actions.get(key)?.push(received);
    else actions.set(key, [received]);
  });
  return [...actions.values()];
}
