import { randomUUID } from 'node:crypto';

import times from 'lodash/times';

import { polygonOf } from '@/domain/geometry/ring';
import { square } from '@/domain/testing/fixtures';

// prettier-ignore
export const MOST_OF_SWEDEN = polygonOf([[[13.5, 56], [16, 57], [16, 62], [21, 66.3], [20.2, 67.8], [14.5, 62], [13.5, 56]]]);

export const newStand = (planId, geometry, more = {}) => ({
  id: randomUUID(),
  entity: 'stand',
  entityId: randomUUID(),
  op: 'upsert',
  baseVersion: 0,
  payload: { planId, number: '1', geometry },
  ...more,
});

/** Squares of a hectare in rows of a hundred, north of the fixtures' own. */
export const newStands = (planId, count, more?, apartM = 100) =>
  times(count, (n) =>
    newStand(planId, square((n % 100) * apartM, 1000 + Math.floor(n / 100) * apartM), more),
  );

export const edits = (entityId, count, baseVersion, payloadOf = (_n) => ({ ageYears: 50 })) =>
  times(count, (n) => ({
    id: randomUUID(),
    entity: 'stand',
    entityId,
    op: 'upsert',
    baseVersion,
    payload: payloadOf(n),
  }));

export const unknownKeys = (count, prefix = 'k') =>
  Object.fromEntries(times(count, (n) => [prefix + n.toString(36), 0]));

export const zeros = (count) => polygonOf([Array(count).fill(0)]);
