import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { RuleRefusal, WriteFailed } from '@/domain/commands/command';
import { MAX_OVERLAP_M2 } from '@/domain/rules/overlap-rule';
import { sumOverlapHa, type Violation } from '@/domain/rules/violation';
import { byStandNumber } from '@/domain/stand-list/stand-number';

import type { Format } from './create-format';
import { wordProblem } from './word-problem';

export type SaveRefusal = RuleRefusal | WriteFailed;

const MOST_NAMED = 12;

export function wordOverlapArea(overlapHa: number, format: Format): string {
  // Just past the limit, rounding would make it read as the limit itself.
  return format.area(Math.max(overlapHa * 10_000, MAX_OVERLAP_M2 + 1), overlapHa < 0.015 ? 4 : 2);
}

export function wordViolation(violation: Violation, { refusals }: Texts, format: Format): string {
  switch (violation.rule) {
    case 'outline':
      return nameOf(refusals.outline, violation.fault);
    case 'overlap': {
      const area = wordOverlapArea(sumOverlapHa(violation), format);
      const limit = format.area(MAX_OVERLAP_M2);
      const { otherNumber, further = [] } = violation;
      if (further.length === 0) return refusals.overlap(otherNumber, area, limit);
      const numbers = byStandNumber(
        [{ number: otherNumber }, ...further].map(({ number }) => ({ id: number, number })),
      ).map(({ number }) => number);
      const named =
        numbers.slice(0, MOST_NAMED).join(', ') + (numbers.length > MOST_NAMED ? ' …' : '');
      return refusals.overlaps(numbers.length, named, area);
    }
    case 'shareTotal':
      return refusals.shareTotal(violation.totalPct);
    case 'noAction':
    case 'noActionFollowed':
    case 'recordedTwice':
    case 'outsideSweden':
    case 'parentMissing':
    case 'childrenRemain':
      return refusals[violation.rule];
    default:
      return refusals.otherRule;
  }
}

/** The reason in the user's words, or undefined if the outcome is not one of these refusals. */
export function describeRefusal(
  outcome: { type: string },
  texts: Texts,
  format: Format,
): string | undefined {
  const refusal = outcome as SaveRefusal;
  switch (refusal.type) {
    case 'violation':
      return wordViolation(refusal.violation, texts, format);
    case 'readOnly':
    case 'removed':
      return texts.refusals[refusal.type];
    case 'invalid':
      return texts.refusals.invalid(wordProblem(refusal.problem, texts));
    case 'writeFailed':
      return texts.refusals.writeFailed(refusal.problem);
    default:
      return undefined;
  }
}
