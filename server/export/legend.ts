import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { colorKeyOf, describeColorKey, PALETTES } from '@/utils/stand-look';

import type { LoadedPlan } from './load-plan';

export const FILL_OPACITY = 0.4;
/** The screen's line widths are for a map that is seen from further off. */
export const LINE_SCALE = 0.45;

export interface LegendEntry {
  readonly value: string;
  readonly label: string;
}

export interface Legend extends Record<
  'stands' | 'lines' | 'markers' | 'symbols',
  readonly LegendEntry[]
> {
  /** By cutting class, as Swedish forest maps are, or by treatment in a plan without any. */
  readonly colorBy: 'cuttingClass' | 'treatment';
}

/** What the maps of an exported plan show. Only what the plan has is listed. */
export function listLegend({ records, stands }: LoadedPlan, texts: Texts): Legend {
  const colorBy = stands.some(({ cuttingClass }) => cuttingClass) ? 'cuttingClass' : 'treatment';
  const keys = uniq(stands.map((stand) => colorKeyOf(stand, colorBy, records)));
  const named = (values: readonly string[], names: Record<string, string>): LegendEntry[] =>
    uniq(values).map((value) => ({ value, label: nameOf(names, value) }));
  return {
    colorBy,
    stands: uniq([...Object.keys(PALETTES[colorBy]), ...keys])
      .filter((key) => keys.includes(key))
      .map((value) => ({ value, label: describeColorKey(value, texts) })),
    lines: named(
      records.all('planLine').map(({ kind }) => kind),
      texts.terms.lineKinds,
    ),
    markers: named(
      records.all('marker').map(({ type }) => type),
      texts.terms.markerTypes,
    ),
    symbols: named(
      records.all('planSymbol').map(({ symbolCode }) => symbolCode),
      texts.points.symbols,
    ),
  };
}
