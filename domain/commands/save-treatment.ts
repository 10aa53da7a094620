import { excludedBy, shareTotal, withSettledShare } from '@/domain/rules/treatment-rules';
import { makeRoom, type Fit, type Shares } from '@/domain/rules/treatment-shares';
import type { Treatment, TreatmentCategory, TreatmentFields } from '@/domain/schema/treatment';
import { propose, remove, upsert, type Command } from './command';

/** A new treatment with all its fields, or an existing one with those that changed. */
export type TreatmentInput = (
  | { readonly id?: undefined; readonly values: TreatmentFields }
  | { readonly id: string; readonly values: Partial<TreatmentFields> }
) & {
  /** The treatments that the user agreed to remove. No other is ever removed. */
  readonly mayRemove?: readonly string[];
  /** New shares for the stand's other treatments. */
  readonly otherShares?: Shares;
};

export type TreatmentQuestion =
  /** Answered by saving again with their ids in `mayRemove`. */
  | {
      readonly type: 'removeOthers';
      readonly category: TreatmentCategory;
      readonly others: readonly Treatment[];
    }
  /** Answered by saving again with the shares of `fit`. */
  | {
      readonly type: 'lowerShares';
      readonly totalPct: number;
      readonly others: readonly Treatment[];
      readonly fit: Fit;
    };

export function saveTreatment(input: TreatmentInput): Command<TreatmentQuestion> {
  const { values, mayRemove = [], otherShares = {} } = input;
  return (records, { newId }) => {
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

    const isNoAction = next.category === 'noAction';
    const kept = others.filter((other) => !excluded.includes(other));
    const reshared = kept.map((other) => ({
      ...other,
      areaSharePct: otherShares[other.id] ?? other.areaSharePct,
    }));
    const totalPct = next.areaSharePct + shareTotal(reshared);
    const overflows = !isNoAction && totalPct > Math.max(100, shareTotal(onStand));
    const fit = overflows && makeRoom(next.areaSharePct, reshared);
    if (fit) return { type: 'lowerShares', totalPct, others: kept, fit };

    return propose('edit', [
      upsert('treatment', id, withSettledShare(values)),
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
