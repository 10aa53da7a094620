import type { PlanRecords } from '@/domain/records/plan-records';
import {
  forecastFigures,
  hasOldFigures,
  type Forecast,
  type Given,
} from '@/domain/rules/figures-this-year';
import { readProductiveHa } from '@/domain/rules/productive-area';
import type { Stand } from '@/domain/schema/stand';

import { propose, upsert, type Command } from './command';

export interface OldStand extends Forecast {
  readonly stand: Stand;
  readonly productiveHa: number;
}

/** Those of the stands whose figures are from an earlier year, each with its forecast. */
export function listOldStands(
  records: PlanRecords,
  standIds: readonly string[],
  thisYear: number,
  given?: Given,
): OldStand[] {
  return standIds.flatMap((id) => {
    const stand = records.get('stand', id);
    if (!stand || !hasOldFigures(stand, thisYear)) return [];
    const productiveHa = readProductiveHa(records, stand);
    return { stand, productiveHa, ...forecastFigures(stand, productiveHa, thisYear, given) };
  });
}

/** Skips the stands whose growth is unknown. Nobody has visited them for this, so each status stays. */
export function bringForward(standIds: readonly string[], given?: Given): Command {
  return (records, { now }) => {
    const old = listOldStands(records, standIds, new Date(now()).getFullYear(), given);
    const growth = typeof given?.growthM3ha === 'number' && { growthM3ha: given.growthM3ha };
    const changes = old
      .filter(({ lacksGrowth }) => !lacksGrowth)
      .map(({ stand: { id, status }, figures }) =>
        upsert('stand', id, { ...figures, ...growth, status }),
      );
    return propose('bringForward', changes);
  };
}
