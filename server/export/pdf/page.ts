import type { Content, CustomTableLayout } from 'pdfmake/interfaces';

import { colors } from '@/constants/theme';
import type { ListedStand } from '@/domain/stand-list/listed-stand';
import type { LoadedPlan } from '@/server/export/load-plan';
import type { Wording } from '@/utils/word-changes';

/** A4 on its side, in points. */
export const MARGIN = 36;
export const PAGE_WIDTH = 842 - 2 * MARGIN;
const CELL_PADDING = 3;

/** What every chapter is written from. */
export interface Printing extends Wording, LoadedPlan {
  readonly listed: readonly ListedStand[];
  /** As 2027-01-06. */
  readonly today: string;
}

export function startChapter(text: string): Content {
  return { text, fontSize: 15, bold: true, marginBottom: 8, pageBreak: 'before' };
}

export const quietly = (text: string): Content => ({
  text,
  fontSize: 7.5,
  color: colors.mutedText,
});

export const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: (line) => (line === 1 ? colors.text : colors.border),
  vLineWidth: () => 0,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 2,
  paddingBottom: () => 2,
};

/** The width that columns of these widths leave for one more. */
export function measureRest(widths: readonly number[], total = PAGE_WIDTH): number {
  return widths.reduce((rest, width) => rest - width - 2 * CELL_PADDING, total - 2 * CELL_PADDING);
}
