import type { PlanRecords } from '@/domain/records/plan-records';
import type { RecordOf } from '@/domain/schema/entities';
import { propose, remove, upsert, type Command } from './command';

export interface StandBelongings {
  readonly landUseAreas: RecordOf<'landUseArea'>[];
  readonly treatments: RecordOf<'treatment'>[];
  readonly samplePlots: RecordOf<'samplePlot'>[];
  readonly notes: RecordOf<'note'>[];
  /** These stay on the map, with their notes, and only lose their stand. */
  readonly markers: RecordOf<'marker'>[];
}

export function whatGoesWith(records: PlanRecords, standId: string): StandBelongings {
  return {
    landUseAreas: records.children('landUseArea', standId),
    treatments: records.children('treatment', standId),
    samplePlots: records.children('samplePlot', standId),
    notes: records.children('note', standId),
    markers: records.children('marker', standId),
  };
}

export function deleteStand(standId: string): Command {
  return (records) =>
    propose('delete', [
      ...records
        .childrenOfAnyKind(standId)
        .map(({ entity, record }) =>
          entity === 'marker'
            ? upsert(entity, record.id, { standId: null })
            : remove(entity, record.id),
        ),
      remove('stand', standId),
    ]);
}
