import { LIMITS } from '@/domain/schema/limits';
import type { Stand } from '@/domain/schema/stand';

/** As a Swedish plan writes them, since the text is stored and every reader gets the same. */
const NOTATION = {
  cuttingClass: '#',
  meanHeightM: '# m',
  meanDiameterCm: 'Ø # cm',
  basalAreaM2: '# m²/ha',
  stemsPerHa: '# st/ha',
  volumeM3ha: '# m³sk/ha',
} as const;

const NAMES = Object.keys(NOTATION) as (keyof typeof NOTATION)[];

type Cleared = Pick<Stand, keyof typeof NOTATION | 'earlierFigures'>;

/**
 * A figure that cannot follow the stand to a later inventory year is cleared, so that it does not
 * pass for that year's. This adds those to the stand's earlier figures, with their own year.
 */
export function withEarlierFigures<Figures extends Cleared>(
  stand: Stand,
  figures: Figures,
): Figures {
  const facts = NAMES.filter((name) => stand[name] && figures[name] === null).map((name) =>
    NOTATION[name].replace('#', String(stand[name]).replace('.', ',')),
  );
  if (facts.length === 0) return figures;
  const latest = `${stand.inventoryYear}: ${facts.join(' · ')}`;
  const all = stand.earlierFigures ? `${latest}; ${stand.earlierFigures}` : latest;
  return { ...figures, earlierFigures: all.slice(0, LIMITS.textLength) };
}
