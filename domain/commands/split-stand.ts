import { splitPolygon, type SplitRefusal } from '@/domain/geometry/split-polygon';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { nextStandNumber } from '@/domain/rules/next-stand-number';
import type { Polygon, Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { splitBelongings } from './belongings';
import { copy, propose, upsert, type Command, type RuleRefusal } from './command';
import { standGone } from './stand-gone';

export interface Part {
  readonly id: string;
  readonly geometry: Polygon;
}

/** New stands on these outlines, with the next free numbers and the values of `stand`. */
export function copyStand(records: PlanRecords, stand: Stand, parts: readonly Part[]): Change[] {
  const firstNumber = Number(nextStandNumber(records.all('stand')));
  const status = stand.status === 'needsReview' ? stand.status : 'inProgress';
  return parts.map(({ id, geometry }, index) =>
    copy('stand', stand, id, { number: String(firstNumber + index), geometry, status }),
  );
}

/** The first outline keeps the stand's id and number. The others become copies of it. */
export function divideStand(
  records: PlanRecords,
  stand: Stand,
  outlines: readonly Polygon[],
  newId: () => string,
): Change[] {
  const parts = outlines.map((geometry, index) => ({
    id: index === 0 ? stand.id : newId(),
    geometry,
  }));
  return [
    upsert('stand', stand.id, { geometry: outlines[0] }),
    ...copyStand(records, stand, parts.slice(1)),
    ...splitBelongings({ records, stand, parts, newId }),
  ];
}

/** The largest part stays the stand. */
export function splitStand(
  standId: string,
  line: readonly Position[],
): Command<SplitRefusal | RuleRefusal> {
  return (records, { newId }) => {
    const stand = records.get('stand', standId);
    if (!stand) return standGone(standId);
    const split = splitPolygon(stand.geometry, line);
    if (split.type === 'notSplit') return split;
    return propose('split', divideStand(records, stand, split.parts, newId));
  };
}
