import type { PlanLineFields } from '@/domain/schema/plan-line';

import { propose, remove, upsert, type Command } from './command';

export type LineValues = Omit<PlanLineFields, 'planId'>;

export function addLine(values: LineValues): Command {
  return ({ planId }, { newId }) =>
    propose('edit', [upsert('planLine', newId(), { planId, ...values })]);
}

export function editLine(lineId: string, values: Partial<LineValues>): Command {
  return () => propose('edit', [upsert('planLine', lineId, values)]);
}

export function deleteLine(lineId: string): Command {
  return () => propose('delete', [remove('planLine', lineId)]);
}
