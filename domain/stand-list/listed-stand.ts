import groupBy from 'lodash/groupBy';

import type { PlanRecords } from '@/domain/records/plan-records';
import { measureProductiveHa } from '@/domain/rules/productive-area';
import { listSteps } from '@/domain/rules/treatment-steps';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';

import { byStandNumber } from './stand-number';

export interface ListedStand {
  readonly stand: Stand;
  readonly landUse: readonly LandUseArea[];
  readonly productiveHa: number;
  /** The most urgent first. */
  readonly treatments: readonly Treatment[];
}

export function listStands(
  stands: readonly Stand[],
  treatments: readonly Treatment[],
  landUse: readonly LandUseArea[],
): ListedStand[] {
  const byStand = groupBy(byUrgency(treatments), 'standId');
  const rowsByStand = groupBy(landUse, 'standId');
  return byStandNumber(stands).map((stand) => ({
    stand,
    landUse: rowsByStand[stand.id] ?? [],
    productiveHa: measureProductiveHa(stand, rowsByStand[stand.id] ?? []),
    treatments: byStand[stand.id] ?? [],
  }));
}

export function listStandsOf(records: PlanRecords): ListedStand[] {
  return listStands(records.all('stand'), records.all('treatment'), records.all('landUseArea'));
}

/** Each step as a treatment of its own, on the same share of the stand. */
export function unfoldSteps(treatments: readonly Treatment[]): Treatment[] {
  return treatments.flatMap((treatment) =>
    treatment.followUps?.length
      ? listSteps(treatment).map(({ category, season, year: plannedYear, removalPct }) => ({
          ...treatment,
          ...{ category, season, plannedYear, removalPct, followUps: [] },
        }))
      : treatment,
  );
}
