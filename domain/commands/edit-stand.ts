import isEmpty from 'lodash/isEmpty';

import type { LandUseRow } from '@/domain/forms/land-use-form';
import { readChanges, type StandFormValues } from '@/domain/forms/stand-form';
import { needsForest } from '@/domain/rules/forest-figures';
import type { LandUseFields } from '@/domain/schema/land-use';
import type { StandFields, StandStatus } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';

import { changedFields, propose, remove, upsert, type Command } from './command';
import { removeSteps } from './remove-steps';

export type StandValues = Omit<StandFields, 'planId' | 'geometry'>;

export function editStand(standId: string, values: Partial<StandValues>): Command {
  return () => propose('edit', [upsert('stand', standId, values)]);
}

export function setStandStatus(standId: string, status: StandStatus): Command {
  return editStand(standId, { status });
}

export function saveStandForm(
  standId: string,
  shown: StandFormValues,
  values: StandFormValues,
): Command {
  return editStand(standId, readChanges(shown, values));
}

/** What goes from a stand that has no forest left, once the planner has agreed. */
export interface ForestLoss {
  readonly figures?: Partial<StandValues>;
  readonly treatments?: readonly Treatment[];
}

/** Adds, changes and removes rows as one action. A row that the form never showed is left alone. */
export function saveLandUse(
  standId: string,
  shown: readonly LandUseRow[],
  rows: readonly LandUseRow[],
  { figures = {}, treatments = [] }: ForestLoss = {},
): Command {
  return (_, { newId }) => {
    const removals = shown.flatMap(({ recordId }) =>
      !recordId || rows.some((row) => row.recordId === recordId)
        ? []
        : [remove('landUseArea', recordId)],
    );
    const upserts = rows.flatMap(({ recordId, ...typed }) => {
      const fields = typed as Omit<LandUseFields, 'standId'>;
      if (!recordId) return [upsert('landUseArea', newId(), { standId, ...fields })];
      const changed = changedFields(shown.find((row) => row.recordId === recordId) ?? {}, fields);
      return isEmpty(changed) ? [] : [upsert('landUseArea', recordId, changed)];
    });
    const ofStand = isEmpty(figures) ? [] : [upsert('stand', standId, figures)];
    const ofWork = treatments.map((treatment) => removeSteps(treatment, needsForest));
    return propose('edit', [...removals, ...upserts, ...ofStand, ...ofWork]);
  };
}
