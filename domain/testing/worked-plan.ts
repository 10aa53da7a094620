import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { applyChanges } from '@/domain/records/apply-changes';
import { PlanRecords } from '@/domain/records/plan-records';

import { NOW, polygon, treatment } from './fixtures';

const mix = (shares) => Object.entries(shares).map(([species, percent]) => ({ species, percent }));

// prettier-ignore
const STANDS = [
  { number: '1', ha: 4, landUse: { productiveForest: 3.5, mire: 0.5 }, siteIndex: 'G28', ageYears: 95, volumeM3ha: 300, growthM3ha: 6,
    cuttingClass: 'S2', goalClass: 'PG', parcel: '1', speciesMix: mix({ pine: 30, spruce: 70 }),
    treatments: [{ category: 'finalFelling', plannedYear: 2040, removalPct: 90, followUps: [
      { category: 'soilScarification', yearsAfter: 1, season: 'any' }, { category: 'planting', yearsAfter: 2, season: 'any' }] }] },
  { number: '2', ha: 3, landUse: { productiveForest: 3 }, siteIndex: 'T24', ageYears: 40, volumeM3ha: 160, growthM3ha: 8,
    cuttingClass: 'G1', goalClass: 'PG', parcel: '1', speciesMix: mix({ pine: 80, birch: 20 }),
    treatments: [{ category: 'thinning', plannedYear: 2040, areaSharePct: 50, removalPct: 30 }] },
  { number: '3', ha: 1, landUse: { productiveForest: 1 }, siteIndex: 'T20', ageYears: 140, volumeM3ha: 250, growthM3ha: 2,
    cuttingClass: 'S3', goalClass: 'NO', parcel: '2', speciesMix: mix({ pine: 100 }), treatments: [{ category: 'noAction' }] },
  { number: '4', ha: 2, landUse: { productiveForest: 1.5, rock: 0.5 }, siteIndex: 'G26', ageYears: 0, volumeM3ha: 0, growthM3ha: 0,
    cuttingClass: 'K1', goalClass: 'PF', parcel: '2', treatments: [{ category: 'planting', plannedYear: 2041 }] },
  // No land use, and no figures.
  { number: '5', ha: 2, landUse: {}, treatments: [{ category: 'thinning', removalPct: 30 }] },
  // No mix, growth or proposal.
  { number: '6', ha: 1, landUse: { productiveForest: 1 }, siteIndex: 'B22', ageYears: 49, volumeM3ha: 120, cuttingClass: 'G1', goalClass: 'NS', treatments: [] },
  { number: '7', ha: 2, landUse: { mire: 2 }, treatments: [] },
];

/**
 * The plan's figures, worked out on paper. Rows are [key, ha, %, m³sk], or [key, m³sk, %].
 * Volume: 3.5 × 300 + 3 × 160 + 250 + 0 + 120 = 1900 on the 10 ha where it is known.
 * Growth: 3.5 × 6 + 3 × 8 + 2 + 0 = 47 on 9 ha. Removal: 1050 × 0.9 + 1.5 × 160 × 0.3 = 945 + 72.
 */
// prettier-ignore
export const WORKED = {
  areaHa: 15,
  productiveHa: 12,
  landUse: [['productiveForest', 12, 80], ['mire', 2.5, 16.7], ['rock', 0.5, 3.3]],
  volume: { total: 1900, perHa: 190, knownHa: 10 },
  growth: { total: 47, perHa: 47 / 9, knownHa: 9 },
  species: [['pine', 949, 49.9], ['spruce', 735, 38.7], ['birch', 96, 5.1], [null, 120, 6.3]],
  ageClasses: [['bare', 1.5, 12.5, 0], [40, 4, 33.3, 600], [90, 3.5, 29.2, 1050], [120, 1, 8.3, 250], [null, 2, 16.7, null]],
  cuttingClasses: [['K1', 1.5, 12.5, 0], ['G1', 4, 33.3, 600], ['S2', 3.5, 29.2, 1050], ['S3', 1, 8.3, 250], [null, 2, 16.7, null]],
  goalClasses: [['PG', 6.5, 54.2, 1530], ['PF', 1.5, 12.5, 0], ['NS', 1, 8.3, 120], ['NO', 1, 8.3, 250], [null, 2, 16.7, null]],
  setAside: { amount: 2, pct: 16.7 },
  work: { areaHa: 15.5, removedM3: 1017 },
  workByCategory: [['thinning', 3.5, 72], ['finalFelling', 3.5, 945], ['soilScarification', 3.5, null], ['planting', 5, null]],
  workByYear: [[2040, 5, 1017], [2041, 5, null], [2042, 3.5, null], [null, 2, null]],
};

/** Seven stands in a row, 100 m deep, in the form that a test server's `addPlan` takes. */
export function workedPlan() {
  const id = randomUUID();
  const standIds = STANDS.map(() => randomUUID());
  let east = 0;
  const changes = STANDS.flatMap(({ ha, landUse, treatments, ...fields }, index) => {
    const [standId, west] = [standIds[index], east];
    east += ha * 100;
    // prettier-ignore
    const geometry = polygon([[west, 0], [east, 0], [east, 100], [west, 100]]);
    return [
      upsert('stand', standId, { planId: id, geometry, status: 'unvisited', ...fields }),
      ...Object.entries(landUse).map(([kind, areaHa]) =>
        upsert('landUseArea', randomUUID(), { standId, class: kind, areaHa }),
      ),
      ...treatments.map((each) => upsert('treatment', randomUUID(), treatment(standId, each))),
    ];
  });
  const records = applyChanges(new PlanRecords(id), changes, NOW);
  const names = { name: 'Räkneby', propertyDesignation: 'Räkneby 1:7', ownerRef: '' };
  return { id, ...names, standIds, records, entries: records.ownEntries() };
}
