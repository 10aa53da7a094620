import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { bringForward } from '@/domain/commands/bring-forward';
import { changedFields, type Environment } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { GROWING_FIGURES } from '@/domain/rules/figures-this-year';
import { STAND_FIELD_NAMES, STAND_FIELDS } from '@/domain/schema/stand';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';

/** What describes the site, such as its index and goal class, and so is the same after any work. */
const SITE_FIELDS = STAND_FIELD_NAMES.filter(
  (name) => STAND_FIELDS[name].onMerge === 'first' && name !== 'cuttingClass',
);

/**
 * `split` is the action redone as a plain split. The part's forest stays as I saved it, with my
 * record in place of its share of a colleague's record of the same work.
 */
export function redoWorkInPart({ changes }: QueuedAction, split: readonly Change[]): Change[] {
  const work = changes[changes.length - 1];
  const { standId: partId, proposalKey } = work.payload ?? {};
  const isOwn = ({ entity, entityId, payload }: Change): boolean =>
    entityId === partId || (entity === 'treatment' && payload?.standId === partId);
  const isRepeated = ({ payload }: Change): boolean =>
    !!proposalKey && payload?.standId === partId && payload?.proposalKey === proposalKey;
  const site = pick(split.find(({ entityId }) => entityId === partId)?.payload, SITE_FIELDS);
  const withSite = (change: Change): Change =>
    change.entityId === partId ? { ...change, payload: { ...change.payload, ...site } } : change;
  return [
    ...changes.filter(isOwn).map(withSite),
    ...split.filter((change) => !isOwn(change) && !isRepeated(change)),
    work,
  ];
}

/**
 * Of many stands, one whose figures a colleague has changed since is left as they left it, unless
 * I went on to give it a figure for this year.
 */
export function redoBringForward(
  { changes }: QueuedAction,
  records: PlanRecords,
  environment: Environment,
  later: readonly QueuedAction[],
): readonly Change[] {
  if (changes.length === 1) {
    const [change] = changes;
    const status = records.getEvenIfDeleted('stand', change.entityId)?.status;
    return [{ ...change, payload: { ...change.payload, status } }];
  }
  const remeasured = new Set(
    changesOf(later)
      .filter(({ payload }) => GROWING_FIGURES.some((name) => payload?.[name] !== undefined))
      .map(({ entityId }) => entityId),
  );
  const standIds = changes
    .filter(
      ({ entityId, before }) =>
        remeasured.has(entityId) ||
        isEmpty(changedFields(records.get('stand', entityId) ?? {}, omit(before, 'status'))),
    )
    .map(({ entityId }) => entityId);
  return bringForward(standIds)(records, environment).changes;
}
