import findLastIndex from 'lodash/findLastIndex';
import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import { upsert } from '@/domain/commands/command';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { readProductiveHa } from '@/domain/rules/productive-area';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment } from '@/domain/schema/treatment';

import { markForReview, SAME_GROUND_WITHIN, type Adjustment } from './crossed-work';
import { changesOf, type QueuedAction, type SentAction } from './queued-action';

// A treatment is a share of its stand. If one planner proposes it while another makes the stand
// larger, the same share would fell ground that nobody has proposed to fell.

interface Size {
  readonly areaHa: number;
  readonly productiveHa: number;
}

/** A stand as its planner had it when they proposed a treatment in it or changed its outline. */
export interface SeenStand extends Size {
  readonly treatments: readonly Pick<Treatment, 'id' | 'category' | 'areaSharePct'>[];
}

const isProposal = ({ entity, payload }: Change): boolean =>
  entity === 'treatment' && !!(payload?.category ?? payload?.areaSharePct);
const isOutline = ({ entity, payload }: Change): boolean =>
  entity === 'stand' && !!payload?.geometry;

function measure(records: PlanRecords, stand: Stand): Size {
  const productiveHa = readProductiveHa(records, stand);
  return { areaHa: stand.areaHa, productiveHa };
}

/** The sizes are those `before` the changes, and the treatments those `after`. */
export function noteSeenStands(
  changes: readonly Change[],
  before: PlanRecords,
  after: PlanRecords,
): Record<string, SeenStand> | undefined {
  const standIds = [
    ...changes.filter(isOutline).map(({ entityId }) => entityId),
    ...changes.filter(isProposal).map(({ entityId }) => after.get('treatment', entityId)?.standId),
  ];
  const seen = standIds
    .flatMap((id) => before.get('stand', id ?? '') ?? [])
    .map((stand) => {
      const treatments = after
        .children('treatment', stand.id)
        .map((each) => pick(each, 'id', 'category', 'areaSharePct'));
      return [stand.id, { ...measure(before, stand), treatments }];
    });
  return isEmpty(seen) ? undefined : Object.fromEntries(seen);
}

/** The share that a treatment has of a stand, when its own ground is this `part` of that. */
export function shareOfPart({ areaSharePct }: Treatment, part: number): number {
  return Math.max(roundCleanly(areaSharePct * part, 0), 1);
}

function lowerShare(records: PlanRecords, treatment: Treatment, meantFor: Size): Adjustment[] {
  const stand = records.get('stand', treatment.standId);
  if (!stand || stand.areaHa <= meantFor.areaHa * (1 + SAME_GROUND_WITHIN)) return [];
  const { id, category, areaSharePct } = treatment;
  const part = meantFor.productiveHa / measure(records, stand).productiveHa;
  const to = { areaSharePct: shareOfPart(treatment, part) };
  if (category === 'noAction' || !(to.areaSharePct < areaSharePct)) return [];
  const consequence = { type: 'set', entity: 'treatment', id, from: { areaSharePct }, to } as const;
  return [{ change: upsert('treatment', id, to), consequence }, ...markForReview(stand)];
}

const isAsSeen = (treatment: Treatment, { treatments }: SeenStand): boolean =>
  treatments.some((each) => isMatch(treatment, each));

/** My proposals, in stands that a colleague has made larger. */
function fitMyProposals(records: PlanRecords, actions: readonly QueuedAction[]): Adjustment[] {
  const proposedIn = new Map<string, number>();
  actions.forEach(({ changes }, index) =>
    changes.filter(isProposal).forEach(({ entityId }) => proposedIn.set(entityId, index)),
  );
  return [...proposedIn].flatMap(([id, index]) => {
    const treatment = records.get('treatment', id);
    const seen = treatment && actions[index].seenStands?.[treatment.standId];
    if (!seen || !isAsSeen(treatment, seen)) return [];
    const lastRedrawn = findLastIndex(actions, ({ changes }) =>
      changes.some((change) => change.entityId === treatment.standId && isOutline(change)),
    );
    return lastRedrawn < index ? lowerShare(records, treatment, seen) : [];
  });
}

/**
 * A colleague's proposals, in stands that I made larger without having seen them. One that reached
 * the server after my outline may have been meant for it, which only their device can tell.
 */
function fitTheirProposals(
  records: PlanRecords,
  actions: readonly (QueuedAction & Partial<SentAction>)[],
  base?: PlanRecords,
): Adjustment[] {
  const doneIds = new Set(changesOf(actions).map(({ entityId }) => entityId));
  return actions.flatMap(({ changes, seenStands, applied }) =>
    changes.filter(isOutline).flatMap(({ entityId }) => {
      const seen = seenStands?.[entityId];
      const theirStand = base?.get('stand', entityId);
      return records.children('treatment', entityId).flatMap((treatment) => {
        const isLater = applied && treatment.updatedAt > applied.at;
        if (!seen || isLater || doneIds.has(treatment.id) || isAsSeen(treatment, seen)) return [];
        doneIds.add(treatment.id);
        return lowerShare(
          records,
          treatment,
          base && theirStand ? measure(base, theirStand) : seen,
        );
      });
    }),
  );
}

/**
 * Lowers the share of each proposal that has crossed its stand's growth, so that it keeps its
 * hectares. `records` hold both sides' work, and `base`, where it is known, only the colleague's.
 */
export function keepHectares(
  records: PlanRecords,
  actions: readonly QueuedAction[],
  base?: PlanRecords,
): Adjustment[] {
  return [...fitMyProposals(records, actions), ...fitTheirProposals(records, actions, base)];
}
