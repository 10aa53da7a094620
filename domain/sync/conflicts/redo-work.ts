import pick from 'lodash/pick';

import { bringForward } from '@/domain/commands/bring-forward';
import { upsert, type Environment } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import type { Given } from '@/domain/rules/figures-this-year';
import { STAND_FIELD_NAMES, STAND_FIELDS } from '@/domain/schema/stand';
import { type QueuedAction } from '@/domain/sync/queued-action';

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
 * A forecast is made again from what the stand holds now, so it never replaces a colleague's
 * measurement or felling. The height that I ended with serves where no curve holds.
 */
export function redoBringForward(
  { changes }: QueuedAction,
  records: PlanRecords,
  environment: Environment,
): readonly Change[] {
  return changes.flatMap(({ entityId, payload }) => {
    const given = pick(payload, 'growthM3ha', 'meanHeightM') as Given;
    const redone = bringForward([entityId], given)(records, environment).changes;
    const { growthM3ha } = given;
    const status = records.get('stand', entityId)?.status;
    // The growth was typed, and stays mine even with nothing left to bring forward.
    const isGrowthLeft = redone.length === 0 && growthM3ha !== undefined && status;
    return isGrowthLeft ? upsert('stand', entityId, { growthM3ha, status }) : redone;
  });
}
