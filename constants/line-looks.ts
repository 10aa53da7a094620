import type { LineKind } from '@/domain/schema/plan-line';

import { colors } from './theme';

/** Widths and dashes are in points. The casing is a wider, unbroken line beneath the stroke. */
export interface LineLook {
  readonly stroke: string;
  readonly width: number;
  readonly dashes: number[] | undefined;
  readonly casing: { readonly stroke: string; readonly width: number };
}

const WATER = '#0E7490';

const onWhite = (stroke: string, width: number, dashes?: number[]): LineLook => ({
  stroke,
  width,
  dashes,
  casing: { stroke: colors.card, width: width + 2.5 },
});

/** Each differs from the rest in more than colour, and its casing sets it off from stand borders. */
const LINE_LOOKS: Record<LineKind, LineLook> = {
  road: {
    stroke: colors.card,
    width: 3,
    dashes: undefined,
    casing: { stroke: colors.text, width: 6.5 },
  },
  track: onWhite(colors.text, 2.5, [9, 8]),
  ditch: onWhite(WATER, 2.5, [4, 6]),
  stream: onWhite(WATER, 3),
  powerLine: {
    stroke: colors.text,
    width: 3,
    dashes: [0.5, 7],
    casing: { stroke: '#FDBA74', width: 5 },
  },
  propertyBoundary: onWhite('#A21CAF', 3, [16, 7, 0.5, 7]),
};

/** A kind from a newer release is plain grey. */
export function lookOfLine(kind: string): LineLook {
  return Object.hasOwn(LINE_LOOKS, kind)
    ? LINE_LOOKS[kind as LineKind]
    : onWhite(colors.mutedText, 2);
}

/** A sample of the line, as a complete SVG picture that is `length` wide and 24 high. */
export function lineSvg(kind: string, length: number): string {
  const { casing, ...line } = lookOfLine(kind);
  const paths = [{ ...casing, dashes: undefined }, line].map(
    ({ stroke, width, dashes }) =>
      `<path d="M0 12H${length}" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"${dashes ? ` stroke-dasharray="${dashes.join(' ')}"` : ''}/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${length} 24">${paths.join('')}</svg>`;
}
