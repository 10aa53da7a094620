import sortBy from 'lodash/sortBy';

import type { PlanRecords } from '@/domain/records/plan-records';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import { TREATMENT_CATEGORIES, type Treatment } from '@/domain/schema/treatment';

import type { Violation } from './violation';

export function byLatestWork(work: readonly CompletedTreatment[]): CompletedTreatment[] {
  // Within a year, the categories' order is mostly the order of the work.
  const order = ({ category }: CompletedTreatment): number =>
    TREATMENT_CATEGORIES.indexOf(category);
  return sortBy(work, ['year', order, 'id']).reverse();
}

/**
 * Names the step that a treatment now proposes. A treatment keeps its id from step to step, and
 * may hold one category twice, so the key counts those that the stand has had.
 */
export function buildProposalKey(records: PlanRecords, treatment: Treatment): string {
  const held = records.children('completedTreatment', treatment.standId);
  for (let count = 1; ; count++) {
    const key = `${treatment.id} ${treatment.category} ${count}`;
    if (!held.some(({ proposalKey }) => proposalKey === key)) return key;
  }
}

/** The id of the treatment that proposed the work; empty if none did. */
export function readProposalId({ proposalKey }: CompletedTreatment): string {
  return proposalKey?.split(' ')[0] ?? '';
}

/** A new record of work that its stand holds already, because a colleague marked it first. */
export function findRepeatedWork(before: PlanRecords, after: PlanRecords): Violation | undefined {
  for (const work of after.own('completedTreatment')) {
    if (!work.proposalKey || before.get('completedTreatment', work.id)) continue;
    const twin = before
      .children('completedTreatment', work.standId)
      .find(
        ({ id, proposalKey }) =>
          proposalKey === work.proposalKey && after.get('completedTreatment', id),
      );
    if (twin) return { rule: 'recordedTwice', entityId: work.id, otherId: twin.id };
  }
  return undefined;
}
