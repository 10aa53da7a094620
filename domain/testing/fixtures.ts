import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { localPlaneAt } from '@/domain/geometry/local-plane';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';

export const NOW = '2027-05-03T08:00:00.000Z';
export const environment = { newId: randomUUID, now: () => NOW };

/** Test shapes are written in metres from a point in Bergslagen. */
export const at = (x, y) => localPlaneAt([15, 60]).toDegrees([x, y]);

export const polygon = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ring[0]].map(([x, y]) => at(x, y))),
});

// prettier-ignore
export const square = (x, y, side = 100) =>
  polygon([[x, y], [x + side, y], [x + side, y + side], [x, y + side]]);

export const treatment = (standId, fields = {}) => ({
  standId,
  category: 'thinning',
  season: 'any',
  priority: 2,
  areaSharePct: 100,
  ...fields,
});

/** A plan of one-hectare stands in a row, numbered from 1. */
export function rowOfStands(count = 3, newId = randomUUID) {
  const id = newId();
  const standIds = Array.from({ length: count }, () => newId());
  const changes = standIds.flatMap((standId, index) => [
    upsert('stand', standId, {
      planId: id,
      number: `${index + 1}`,
      geometry: square(index * 100, 0),
      ageYears: 45,
      status: 'unvisited',
    }),
    upsert('landUseArea', newId(), { standId, class: 'productiveForest', areaHa: 1 }),
  ]);
  const records = applyChanges(new PlanRecords(id), changes, NOW);
  return {
    id,
    name: 'Test plan',
    propertyDesignation: 'Test 1:1',
    ownerRef: '',
    standIds,
    records,
    entries: records.ownEntries(),
  };
}

/** A sample plot at a point given in metres. */
export function plotAt(standId, x = 50, y = 50) {
  const [lon, lat] = at(x, y);
  return { standId, lon, lat, radiusM: 10, takenAt: NOW, basalAreas: [] };
}
