import type { PlanRecords } from '@/domain/records/plan-records';
import type { Position } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { boxAround } from './box';
import { contains } from './contains';

export function standAt(records: PlanRecords, position: Position): Stand | undefined {
  return records
    .standsIn(boxAround([position]))
    .find((stand) => contains(stand.geometry, position));
}
