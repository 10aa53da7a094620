import pick from 'lodash/pick';

import { areaM2 } from '@/domain/geometry/area';
import { overlapM2 } from '@/domain/geometry/overlap';
import type { PlanRecords } from '@/domain/records/plan-records';
import { readProposalId } from '@/domain/rules/completed-work';
import { readProductiveHa } from '@/domain/rules/productive-area';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { removesWood } from '@/domain/rules/treatment-steps';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import { markForReview } from '@/domain/sync/crossed-work';
import { changesOf, type QueuedAction } from '@/domain/sync/queued-action';

import type { ResolutionDraft } from './resolution-draft';

// Two planners may mark the same treatment as carried out. Its ground must be counted once.

/** By the id of my new record, the one that its stand already holds of the same work. */
export function findSameWork(
  actions: readonly QueuedAction[],
  records: PlanRecords,
): Map<string, CompletedTreatment> {
  const changes = changesOf(actions).filter(({ entity }) => entity === 'completedTreatment');
  const isTouched = (id: string, op?: string): boolean =>
    changes.some((each) => each.entityId === id && each.op === (op ?? each.op));
  const pairs = changes.flatMap(({ entityId, before, payload }) => {
    if (before || !payload?.proposalKey || isTouched(entityId, 'delete')) return [];
    const twin = records
      .children('completedTreatment', String(payload.standId))
      .find(({ id, proposalKey }) => proposalKey === payload.proposalKey && !isTouched(id));
    return twin ? [[entityId, twin] as const] : [];
  });
  return new Map(pairs);
}

/** Aims my values at the colleague's record, so that the card compares the two. */
export function adoptSameWork(actions: readonly QueuedAction[], base: PlanRecords): QueuedAction[] {
  const twins = findSameWork(actions, base);
  return actions.map((action) => ({
    ...action,
    changes: action.changes.map((change) => ({
      ...change,
      entityId: twins.get(change.entityId)?.id ?? change.entityId,
    })),
  }));
}

/** The records that I made, as against those that I only changed or moved. */
function listMyWork(draft: ResolutionDraft, result: PlanRecords): CompletedTreatment[] {
  return draft.changes
    .filter(({ entity, entityId }) => entity === 'completedTreatment' && draft.isMine(entityId))
    .filter(({ payload }) => payload?.recordedAt)
    .flatMap(({ entityId }) => result.get('completedTreatment', entityId) ?? []);
}

function isOnSameGround(result: PlanRecords, ...both: CompletedTreatment[]): boolean {
  const [one, other] = both.map(({ standId }) => result.get('stand', standId)?.geometry);
  if (!one || !other) return false;
  return one === other || overlapM2(one, other) > Math.min(areaM2(one), areaM2(other)) / 2;
}

/** A colleague who has also done the step that I would propose has the later word on the chain. */
function leaveChainIfBehind(draft: ResolutionDraft, twin: CompletedTreatment): void {
  const treatmentId = readProposalId(twin);
  const result = draft.result();
  const mine = result.get('treatment', treatmentId);
  const isDone = result.children('completedTreatment', twin.standId).some((work) => {
    const isNext = work.category === mine?.category && work.year >= twin.year;
    return isNext && !draft.isMine(work.id) && readProposalId(work) === treatmentId;
  });
  if (!mine || !isDone) return;
  const theirs = draft.base.get('treatment', treatmentId);
  const fields = ['category', 'season', 'plannedYear', 'removalPct', 'followUps'] as const;
  if (theirs) draft.set('treatment', mine, pick(theirs, fields));
  else draft.drop('treatment', treatmentId);
}

/** Drops the record of the side that yields. It runs while both sides' outlines are whole. */
export function dropRepeatedWork(draft: ResolutionDraft, yielding: 'mine' | 'theirs'): void {
  const result = draft.result();
  const myWork = listMyWork(draft, result);
  const pairs = myWork.flatMap((mine) =>
    draft.base
      .all('completedTreatment')
      .filter(({ proposalKey }) => !!proposalKey && proposalKey === mine.proposalKey)
      .flatMap(({ id }) => result.get('completedTreatment', id) ?? [])
      .filter((twin) => !draft.isMine(twin.id) && isOnSameGround(result, mine, twin))
      .map((twin) => ({ mine, twin })),
  );
  for (const { mine, twin } of pairs) {
    const { id, standId } = yielding === 'mine' ? mine : twin;
    draft.drop('completedTreatment', id);
    const stand = result.get('stand', standId);
    if (stand && mine.standId !== twin.standId) draft.adjust(markForReview(stand));
  }
  const adopted = myWork.flatMap(({ id }) => draft.base.get('completedTreatment', id) ?? []);
  for (const twin of [...adopted, ...pairs.map((pair) => pair.twin)])
    leaveChainIfBehind(draft, twin);
}

/** My work covers no more than its treatment now does, if a colleague has made the stand smaller. */
export function fitWorkToGround(draft: ResolutionDraft): void {
  const result = draft.result();
  for (const work of listMyWork(draft, result)) {
    const stand = result.get('stand', work.standId);
    const treatment = result.getEvenIfDeleted('treatment', readProposalId(work));
    if (!stand) continue;
    const sharePct = treatment?.standId === stand.id ? treatment.areaSharePct : 100;
    const productiveHa = readProductiveHa(result, stand);
    const areaHa = roundCleanly((productiveHa * sharePct) / 100, 2);
    // A single are is rounding.
    if (work.areaHa - areaHa < 0.015) continue;
    const removedM3 = work.removedM3 && roundCleanly((work.removedM3 * areaHa) / work.areaHa, 0);
    draft.set('completedTreatment', work, { areaHa, removedM3 });
  }
}

/** My figures and wood took no account of a cut that a colleague has recorded for the same year. */
export function markRivalCuts(draft: ResolutionDraft): void {
  const result = draft.result();
  for (const { standId, year, category } of listMyWork(draft, result)) {
    const stand = result.get('stand', standId);
    const hasRival = result
      .children('completedTreatment', standId)
      .some((work) => work.year === year && removesWood(work.category) && !draft.isMine(work.id));
    if (stand && hasRival && removesWood(category)) draft.adjust(markForReview(stand));
  }
}
