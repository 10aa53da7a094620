import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';

import { remove } from '@/domain/commands/command';
import { standAt } from '@/domain/geometry/stand-at';
import type { Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type Entry } from '@/domain/schema/entities';
import type { Treatment } from '@/domain/schema/treatment';
import { handTo, markForReview } from '@/domain/sync/crossed-work';
import { shareOfPart } from '@/domain/sync/keep-hectares';
import { findHeir, weighIn, weighOut, type Heir } from './heirs';
import type { ResolutionDraft } from './resolution-draft';

// What "Keep mine" does with my work on records that a colleague has deleted or merged away.

function inheritFigures(draft: ResolutionDraft, heir: Heir, { payload }: Change): void {
  const { gone, stand } = heir;
  const figures = weighIn(heir, payload ?? {});
  const values = omit(payload, Object.keys(figures));
  draft.add([remove('stand', gone.id)]);
  draft.tell({ type: 'staysIn', entity: 'stand', id: gone.id, standId: stand.id });
  draft.set('stand', stand, figures);
  if (isEmpty(values)) return;
  draft.tell({ type: 'loseMine', entity: 'stand', id: gone.id, values });
  draft.adjust(markForReview(stand));
}

/** Restores each deleted record that I changed, unless it is a stand whose ground another holds. */
export function reviveDeleted(draft: ResolutionDraft, createdIds: ReadonlySet<string>): void {
  for (const change of draft.changes) {
    const { entity, entityId, op, payload } = change;
    const isDeleted = op === 'upsert' && draft.base.getEvenIfDeleted(entity, entityId)?.deleted;
    // A new record of mine that only an undone choice has deleted comes back unremarked.
    if (!isDeleted || (createdIds.has(entityId) && payload?.deleted === false)) continue;
    const found = entity === 'stand' ? findHeir(draft.base, entityId) : undefined;
    const holder = found && draft.result().get('stand', found.stand.id);
    const heir = found && holder && { ...found, stand: holder };
    if (heir && !payload?.geometry && payload?.deleted !== false) {
      inheritFigures(draft, heir, change);
      continue;
    }
    draft.restore(entity, entityId);
    if (heir) {
      draft.set('stand', heir.stand, weighOut(heir));
      draft.adjust(markForReview(heir.stand));
    }
  }
}

/** A treatment keeps its hectares, which are a smaller share of the heir. */
function inheritTreatment(draft: ResolutionDraft, heir: Heir, treatment: Treatment): void {
  const areaSharePct = shareOfPart(treatment, heir.share);
  if (treatment.category === 'noAction') draft.drop('treatment', treatment.id);
  else {
    draft.adjust([handTo(heir.stand, { entity: 'treatment', entityId: treatment.id })]);
    draft.set('treatment', treatment, { areaSharePct });
  }
  draft.adjust(markForReview(heir.stand));
}

/** Hands a record of the stand that is gone to the stand that holds its ground. */
export function inheritRecord(
  draft: ResolutionDraft,
  result: PlanRecords,
  heir: Heir,
  { entity, record }: Entry,
): void {
  if (entity === 'treatment') return inheritTreatment(draft, heir, record as Treatment);
  if (ENTITIES[entity].inStand?.onMerge !== 'move') return draft.drop(entity, record.id);
  const holder = 'lon' in record ? standAt(result, [record.lon, record.lat]) : undefined;
  draft.adjust([handTo(holder ?? heir.stand, { entity, entityId: record.id })]);
}
