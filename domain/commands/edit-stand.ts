import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { needsForest } from '@/domain/rules/forest-figures';
import { speciesMixOf } from '@/domain/rules/species-mix';
import type { LandUseFields } from '@/domain/schema/land-use';
import type { LandUseRow } from '@/domain/schema/land-use-form';
import type { StandFields, StandStatus } from '@/domain/schema/stand';
import { sharesIn, type StandFormValues } from '@/domain/schema/stand-form';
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

/** Saves what differs from what the form first showed. A changed mix is scaled to total 100. */
export function saveStandForm(
  standId: string,
  { percents: shownPercents, ...shown }: StandFormValues,
  { percents, ...values }: StandFormValues,
): Command {
  const typed = mapValues(values, (value) => (value === '' ? null : value));
  const changed = changedFields(shown, typed) as Partial<StandValues>;
  if (!isEqual(sharesIn(shownPercents), sharesIn(percents)))
    changed.speciesMix = speciesMixOf(sharesIn(percents));
  return editStand(standId, changed);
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
