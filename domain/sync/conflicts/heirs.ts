import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { areaM2 } from '@/domain/geometry/area';
import { boxOf } from '@/domain/geometry/box';
import { overlapM2 } from '@/domain/geometry/overlap';
import { deletedWith } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { measureProductiveHa, readProductiveHa } from '@/domain/rules/productive-area';
import type { Payload } from '@/domain/schema/entities';
import type { LandUseArea } from '@/domain/schema/land-use';
import { STAND_FIELDS, type Stand, type StandFieldSpec } from '@/domain/schema/stand';

/** The stand that holds the ground of one that a colleague has deleted. */
export interface Heir {
  readonly gone: Stand;
  readonly stand: Stand;
  /** It holds all of that ground and more, as after a merge. */
  readonly isMerged: boolean;
  /** How much of its productive forest came from the stand that is gone, from 0 to 1. */
  readonly share: number;
}

function measureShare(records: PlanRecords, gone: Stand, heir: Stand, commonM2: number): number {
  const goneRows = records
    .childEntries(gone.id)
    .filter(({ entity, record }) => entity === 'landUseArea' && deletedWith(record) === gone.id)
    .map(({ record }) => record as LandUseArea);
  const goneHa = (measureProductiveHa(gone, goneRows) * commonM2) / areaM2(gone.geometry);
  const heirHa = readProductiveHa(records, heir);
  return heirHa > 0 ? Math.min(goneHa / heirHa, 1) : 0;
}

/** Undefined if most of the ground is free, so that the stand can simply come back. */
export function findHeir(records: PlanRecords, standId: string): Heir | undefined {
  const gone = records.getEvenIfDeleted('stand', standId);
  // At version 0 it was not deleted by anyone, but lost by a restored server.
  if (!gone?.deleted || gone.version === 0) return undefined;
  const holders = records
    .standsIn(boxOf(gone.geometry))
    .map((stand) => ({ stand, commonM2: overlapM2(gone.geometry, stand.geometry) }));
  const goneM2 = areaM2(gone.geometry);
  const largest = maxBy(holders, 'commonM2');
  if (!largest || sumBy(holders, 'commonM2') < goneM2 / 2) return undefined;
  const { stand, commonM2 } = largest;
  const isMerged = commonM2 > 0.99 * goneM2 && areaM2(stand.geometry) > 1.01 * goneM2;
  return { gone, stand, isMerged, share: measureShare(records, gone, stand, commonM2) };
}

function recalculate(
  { gone, stand }: Heir,
  calculate: (name: string, heirValue: number, goneValue: number) => number | undefined,
): Payload {
  const figures = Object.entries<StandFieldSpec>(STAND_FIELDS).flatMap(([name, spec]) => {
    const [heirValue, goneValue] = [stand, gone].map((each: Payload) => each[name]);
    if (spec.kind !== 'number' || spec.onMerge !== 'mean') return [];
    if (typeof heirValue !== 'number' || typeof goneValue !== 'number') return [];
    const value = calculate(name, heirValue, goneValue);
    if (value === undefined) return [];
    return [[name, round(clamp(value, spec.min, spec.max), spec.decimals ?? 1)]];
  });
  return Object.fromEntries(figures);
}

/** The heir's figures, had the merge been made with these values for the stand that is gone. */
export function weighIn(heir: Heir, values: Payload): Payload {
  if (!heir.isMerged) return {};
  return recalculate(heir, (name, heirValue, goneValue) => {
    const value = values[name];
    return typeof value === 'number' ? heirValue + (value - goneValue) * heir.share : undefined;
  });
}

/** The heir's figures without the stand that it took over. */
export function weighOut(heir: Heir): Payload {
  const { isMerged, share } = heir;
  if (!isMerged || share > 0.99) return {};
  return recalculate(heir, (_, mean, part) => (mean - part * share) / (1 - share));
}
