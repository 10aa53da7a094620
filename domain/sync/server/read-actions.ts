import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

import type { Payload } from '@/domain/schema/entities';
import { LIMITS } from '@/domain/schema/limits';
import { describeIssues } from '@/domain/schema/payload';
import { wireChangeSchema, type WireChange } from '@/domain/schema/wire';
import type { Pace } from './pace';

/** One item of a request: a change, or the reason why it is not one. */
export interface ReceivedChange {
  readonly index: number;
  readonly id?: string;
  readonly change?: WireChange;
  readonly problem?: string;
}

const textOf = (value: unknown): string | undefined =>
  typeof value === 'string' ? value : undefined;

/** More than any record can have, so there is no need to read them. */
const MOST_FIELDS = 200;
const ID_FIELDS = ['planId', 'standId', 'targetId'];

/** Reads a change as other languages write it: null for an absent field, and UUIDs in either case. */
function normalised(raw: unknown): unknown {
  if (!isPlainObject(raw)) return raw;
  const change = { ...(raw as Payload) };
  for (const field in change) change[field] ??= undefined;
  if (typeof change.entityId === 'string') change.entityId = change.entityId.toLowerCase();
  if (isPlainObject(change.payload)) {
    change.payload = mapValues(change.payload as Payload, (value, field) =>
      typeof value === 'string' && ID_FIELDS.includes(field) ? value.toLowerCase() : value,
    );
  }
  return change;
}

/** The places in the request of each action's changes. A malformed one still counts. */
export function groupIntoActions(body: readonly unknown[]): number[][] {
  const actions = new Map<string | number, number[]>();
  body.forEach((raw, index) => {
    const key = textOf((raw as Payload | null)?.groupId) ?? index;
    if (actions.has(key)) actions.get(key)?.push(index);
    else actions.set(key, [index]);
  });
  return [...actions.values()];
}

function readChange(raw: unknown, index: number): ReceivedChange {
  const { id, payload } = (raw ?? {}) as Payload;
  if (
    [raw, payload].some(
      (each) => isPlainObject(each) && Object.keys(each as Payload).length > MOST_FIELDS,
    )
  ) {
    const problem = `A record may hold at most ${LIMITS.unknownFields} unknown fields`;
    return { index, id: textOf(id), problem };
  }
  const parsed = wireChangeSchema.safeParse(normalised(raw));
  return parsed.success
    ? { index, id: parsed.data.id, change: parsed.data }
    : { index, id: textOf(id), problem: describeIssues(parsed.error) };
}

export async function readActions(
  body: readonly unknown[],
  { giveWay }: Pace,
): Promise<ReceivedChange[][]> {
  const received: ReceivedChange[] = [];
  for (const raw of body) {
    received.push(readChange(raw, received.length));
    await giveWay();
  }
  return groupIntoActions(body).map((indexes) => indexes.map((index) => received[index]));
}
