import type { MarkerType } from '@/domain/schema/marker';

import { colors, markerColors, symbolInks } from './theme';

interface Drawing {
  /** Stroked, on a 48-unit square. */
  readonly line?: string;
  readonly dashed?: string;
  readonly solid?: string;
}

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
const SPRUCE = 'M24 14l7 15h-5.5v5h-3v-5H17Z';
const FRAME = 'M13 13h22v22H13Z';

/** Drawn after Swedish map habit; no public standard catalogue exists. */
const SYMBOLS = {
  ancientMonument: { ink: 'heritage', line: 'M18 36V12l12 6-12 6 13 12' },
  culturalRemain: { ink: 'heritage', line: `${FRAME}M20 18v12M29 18l-8 6 8 6` },
  charcoalHearth: { ink: 'heritage', line: ring(24, 24, 11) + ring(24, 24, 7.5) },
  foundation: { ink: 'heritage', dashed: FRAME },
  cairn: { ink: 'heritage', solid: ring(24, 17, 4) + ring(17, 29, 4) + ring(31, 29, 4) },
  boundaryMark: { ink: 'built', line: ring(24, 24, 11), solid: ring(24, 24, 3) },
  retentionTree: { ink: 'nature', line: ring(24, 24, 15), solid: SPRUCE },
  highStump: { ink: 'nature', line: 'M13 36h22', solid: 'M20 36V15l3 3 2-6 3 6v18Z' },
  nestTree: {
    ink: 'nature',
    line: 'M24 37V25M15 11l4 2 5 3 5-3 4-2',
    solid: 'M15 20h18a9 7 0 0 1-18 0Z',
  },
  retentionPatch: { ink: 'nature', line: `${FRAME}M13 24l11-11M13 35l22-22M24 35l11-11` },
  keyHabitat: {
    ink: 'nature',
    line: `${FRAME}M13 24l11-11M13 35l22-22M24 35l11-11M13 24l11 11M13 13l22 22M24 13l11 11`,
  },
  seedTrees: {
    ink: 'nature',
    line: 'M17 35V21M31 35V21',
    solid: ring(17, 18, 5) + ring(31, 18, 5),
  },
  windthrow: { ink: 'nature', line: 'M11 17v14M11 24h10', solid: 'M20 17l19 7-19 7Z' },
  spring: { ink: 'water', line: `${ring(19, 19, 6)}M23 24q1 6 6 5t6 6` },
  wetGround: { ink: 'water', line: 'M15 17h7M27 17h6M11 24h6M21 24h7M32 24h5M15 31h7M27 31h6' },
  ditch: { ink: 'water', line: 'M9 24h30M20 18l7 6-7 6' },
  outcrop: { ink: 'ground', line: 'M19 21l5-8 5 8M11 32l5-8 5 8M27 32l5-8 5 8' },
  steep: { ink: 'ground', line: 'M11 19h26M13 19v11M20 19v7M28 19v11M35 19v7' },
  landing: { ink: 'ground', line: ring(24, 18, 5) + ring(18, 28, 5) + ring(30, 28, 5) },
  turnaround: { ink: 'built', line: 'M24 38v-8c0-4-8-5-8-11a8 8 0 0 1 16 0c0 6-8 7-8 11' },
  extractionRoute: { ink: 'built', dashed: 'M24 39V18', solid: 'M24 9l7 10H17Z' },
  bridge: { ink: 'built', line: 'M12 15l5 5h14l5-5M12 33l5-5h14l5 5' },
  barrier: { ink: 'built', line: 'M15 35V17M15 21h22M34 21v6', solid: ring(15, 21, 4) },
  powerLine: { ink: 'built', line: 'M8 24h7M33 24h7', solid: 'M27 10L17 26h6l-2 12 10-16h-6Z' },
  huntingTower: {
    ink: 'built',
    line: 'M19 21l-4 16M29 21l4 16M18 26l14 8M30 26l-14 8',
    solid: 'M17 12h14v9H17Z',
  },
} as const satisfies Record<string, Drawing & { ink: keyof typeof symbolInks }>;

export type SymbolCode = keyof typeof SYMBOLS;
export const SYMBOL_CODES = Object.keys(SYMBOLS) as SymbolCode[];

const NEUTRAL_SIGN: Drawing = { line: 'M24 14l10 10-10 10-10-10Z' };

const MARKER_SIGNS: Record<MarkerType, Drawing> = {
  point: { solid: ring(24, 24, 7) },
  hazard: { line: 'M24 11l13 22H11ZM24 20v6M24 29.5v.1' },
  culturalSite: { line: 'M13 20l11-8 11 8ZM17 24v7M24 24v7M31 24v7M14 34h20' },
  road: { line: 'M18 13l-4 22M30 13l4 22', dashed: 'M24 13v22' },
  other: NEUTRAL_SIGN,
};

function disc({ line, dashed, solid }: Drawing, ink: string, ground: string, rim: string): string {
  const stroke = `fill="none" stroke="${ink}" stroke-width="2.5" stroke-linejoin="round"`;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">',
    `<circle cx="24" cy="24" r="22" fill="${ground}" stroke="${rim}" stroke-width="3"/>`,
    line && `<path d="${line}" ${stroke} stroke-linecap="round"/>`,
    dashed && `<path d="${dashed}" ${stroke} stroke-dasharray="5 3"/>`,
    solid && `<path d="${solid}" fill="${ink}"/>`,
    '</svg>',
  ].join('');
}

/** A code from another catalogue gets a neutral sign. */
export function symbolSvg(code: string): string {
  const symbol = Object.hasOwn(SYMBOLS, code) ? SYMBOLS[code as SymbolCode] : undefined;
  return disc(
    symbol ?? NEUTRAL_SIGN,
    symbolInks[symbol?.ink ?? 'built'],
    colors.card,
    colors.border,
  );
}

export function markerSvg(type: string): string {
  const known = Object.hasOwn(MARKER_SIGNS, type) ? (type as MarkerType) : 'other';
  return disc(MARKER_SIGNS[known], colors.onDark, markerColors[known], colors.card);
}
