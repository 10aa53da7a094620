import { joinChains, type Order } from '@/domain/rules/join-chains';
import { excludedBy, shareTotal, withSettledShare } from '@/domain/rules/treatment-rules';
import { makeRoom, type Fit, type Shares } from '@/domain/rules/treatment-shares';
import { hasCut } from '@/domain/rules/treatment-steps';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import type { Stand } from '@/domain/schema/stand';
import type { Treatment, TreatmentCategory, TreatmentFields } from '@/domain/schema/treatment';
import { propose, remove, upsert, type Action, type Command } from './command';

/** A new treatment with all its fields, or an existing one with those that changed. */
export type TreatmentInput = (
  | { readonly id?: undefined; readonly values: TreatmentFields }
  | { readonly id: string; readonly values: Partial<TreatmentFields> }
) & {
  /** The treatments that the user agreed to remove. No other is ever removed. */
  readonly mayRemove?: readonly string[];
  /** New shares for the stand's other treatments. */
  readonly otherShares?: Shares;
  /** Where a new treatment goes if the stand's share is used up. */
  readonly placement?: 'apart' | Pick<Placement, 'order' | 'heldId'>;
  /** What an NO stand becomes, so that it can be cut. */
  readonly goalClass?: Exclude<Stand['goalClass'], 'NO'>;
};

/** A way to put a new treatment on the ground of one that the stand holds. */
export interface Placement {
  readonly order: Order;
  readonly heldId: string;
  readonly joined: NonNullable<ReturnType<typeof joinChains>>;
}

export type TreatmentQuestion =
  /** Answered by saving again with their ids in `mayRemove`. */
  | {
      readonly type: 'removeOthers';
      readonly category: TreatmentCategory;
      readonly others: readonly Treatment[];
    }
  /** Answered by saving again with a `goalClass`. */
  | { readonly type: 'leaveNo' }
  /** Answered by saving again with a `placement`: one of these, or apart. */
  | {
      readonly type: 'choosePlacement';
      readonly others: readonly Treatment[];
      readonly placements: readonly Placement[];
    }
  /** Answered by saving again with the shares of `fit`. */
  | {
      readonly type: 'lowerShares';
      readonly totalPct: number;
      readonly others: readonly Treatment[];
      readonly fit: Fit;
    };

function listPlacements(
  added: TreatmentFields,
  others: readonly Treatment[],
  thisYear: number,
): Placement[] {
  return (['after', 'before'] as const).flatMap((order) =>
    others.flatMap((held) => {
      const joined = joinChains(held, added, order, thisYear);
      return joined ? { order, heldId: held.id, joined } : [];
    }),
  );
}

export function saveTreatment(input: TreatmentInput): Command<TreatmentQuestion> {
  const { values, mayRemove = [], otherShares = {}, placement, goalClass } = input;
  return (records, { newId, now }) => {
    const id = input.id ?? newId();
    const next = { ...records.getEvenIfDeleted('treatment', id), ...values } as TreatmentFields;
    const onStand = records.children('treatment', next.standId);
    const others = onStand.filter((other) => other.id !== id);

    // A clash that came with an import does not stand in the way of editing a comment.
    const keepsCategory = onStand.some((each) => each.id === id && each.category === next.category);
    const excluded = keepsCategory ? [] : excludedBy(next.category, others);
    if (excluded.some((other) => !mayRemove.includes(other.id))) {
      return { type: 'removeOthers', category: next.category, others: excluded };
    }

    const hadCut = onStand.some((each) => each.id === id && hasCut(each));
    const cutsInNo =
      records.get('stand', next.standId)?.goalClass === 'NO' && hasCut(next) && !hadCut;
    if (cutsInNo && !goalClass) return { type: 'leaveNo' };
    const save = (changes: Action['changes']): Action =>
      propose(
        'edit',
        cutsInNo ? [...changes, upsert('stand', next.standId, { goalClass })] : changes,
      );

    const isNoAction = next.category === 'noAction';
    const kept = others.filter((other) => !excluded.includes(other));
    const reshared = kept.map((other) => ({
      ...other,
      areaSharePct: otherShares[other.id] ?? other.areaSharePct,
    }));
    const totalPct = next.areaSharePct + shareTotal(reshared);
    const overflows = !isNoAction && totalPct > Math.max(100, shareTotal(onStand));
    if (overflows && !input.id && shareTotal(kept) >= 100 && placement !== 'apart') {
      const placements = listPlacements(next, byUrgency(kept), new Date(now()).getFullYear());
      const chosen = placements.find(
        ({ order, heldId }) => order === placement?.order && heldId === placement.heldId,
      );
      if (chosen) return save([upsert('treatment', chosen.heldId, chosen.joined)]);
      return { type: 'choosePlacement', others: byUrgency(kept), placements };
    }
    const fit = overflows && makeRoom(next.areaSharePct, reshared);
    if (fit) return { type: 'lowerShares', totalPct, others: kept, fit };

    const emptied = isNoAction && next.followUps?.length ? { followUps: [] } : {};
    return save([
      upsert('treatment', id, { ...withSettledShare(values), ...emptied }),
      ...excluded.map((other) => remove('treatment', other.id)),
      ...reshared
        .filter((other) => other.id in otherShares)
        .map((other) => upsert('treatment', other.id, { areaSharePct: other.areaSharePct })),
    ]);
  };
}

export function deleteTreatment(id: string): Command {
  return () => propose('delete', [remove('treatment', id)]);
}
