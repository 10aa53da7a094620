import { spacing } from '@/constants/theme';
import type { Texts } from '@/constants/translations/catalogue';
import type { ReviewedStand, ReviewFlag } from '@/domain/stand-list/review-stands';
import { describeConcernsBriefly } from '@/utils/describe-concerns';
import { describeUrgent } from '@/utils/describe-listed';

import type { SizedRow } from './useListPlace';

export const CARD = { paddingX: 12, paddingY: 8, border: 2, gap: 3, below: spacing.tight } as const;
const TITLE_HEIGHT = 28;
const LINE_HEIGHT = 17;
/** A little over the mean of the small type, so that a line is seldom cut short. */
const LETTER_WIDTH = 7;
const FACTS_LENGTH = 42;
/** The treatment's dot, in letters. */
const DOT_LENGTH = 3;

export interface CardRow extends SizedRow {
  readonly listed: ReviewedStand;
  readonly concerns: string;
  /** How many lines each text gets; 0 leaves it out. */
  readonly lines: Readonly<Record<'facts' | 'treatment' | 'concerns' | 'change', number>>;
}

interface Room {
  readonly width: number;
  readonly fontScale: number;
}

/** A card also says what the review filter asked about. */
export function layOutCards(
  found: readonly ReviewedStand[],
  flags: readonly ReviewFlag[],
  { width, fontScale }: Room,
  texts: Texts,
): CardRow[] {
  const textWidth = width - 2 * (spacing.formGutter + CARD.paddingX + CARD.border);
  const countLines = (length: number): number =>
    Math.ceil((length * LETTER_WIDTH * fontScale) / textWidth);
  const change = flags.some((flag) => flag !== 'attention') ? Math.ceil(fontScale) : 0;
  return found.map((listed) => {
    const concerns = flags.includes('attention')
      ? describeConcernsBriefly(listed.concerns, texts)
      : '';
    const lines = {
      facts: countLines(FACTS_LENGTH),
      treatment: countLines(describeUrgent(listed, texts).length + DOT_LENGTH),
      concerns: countLines(concerns.length),
      change,
    };
    const textHeight = Object.values(lines).reduce(
      (sum, count) => sum + (count && CARD.gap + count * LINE_HEIGHT * fontScale),
      TITLE_HEIGHT * fontScale,
    );
    const height = Math.ceil(textHeight) + 2 * (CARD.paddingY + CARD.border) + CARD.below;
    return { id: listed.stand.id, listed, concerns, lines, height };
  });
}
