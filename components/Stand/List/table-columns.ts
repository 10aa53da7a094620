import sortBy from 'lodash/sortBy';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import type { ReviewFlag } from '@/domain/stand-list/review-stands';
import type { SortColumn } from '@/domain/stand-list/sort-stands';

export interface Column {
  readonly by: SortColumn;
  readonly width: number;
  /** A narrow table keeps the lowest. */
  readonly rank: number;
  readonly isNumber?: boolean;
  /** Takes a share of the room that is left over. */
  readonly grows?: boolean;
}

const COLUMNS: readonly Column[] = [
  { by: 'number', width: 70, rank: 0 },
  { by: 'status', width: 92, rank: 2 },
  { by: 'parcel', width: 68, rank: 11 },
  { by: 'areaHa', width: 72, rank: 4, isNumber: true },
  { by: 'ageYears', width: 76, rank: 5, isNumber: true },
  { by: 'meanHeightM', width: 76, rank: 12, isNumber: true },
  { by: 'volumeM3ha', width: 92, rank: 6, isNumber: true },
  { by: 'siteIndex', width: 56, rank: 9 },
  { by: 'cuttingClass', width: 64, rank: 8 },
  { by: 'goalClass', width: 60, rank: 7 },
  { by: 'treatment', width: 190, rank: 3, grows: true },
  { by: 'changed', width: 124, rank: 10 },
  { by: 'attention', width: 92, rank: 6 },
];
const REASONS_WIDTH = 250;

/** The columns that fit. What the table is sorted or reviewed by always does. */
export function chooseColumns(
  room: number,
  fontScale: number,
  flags: readonly ReviewFlag[],
  sortedBy: SortColumn,
): Column[] {
  const wanted = COLUMNS.map((column): Column => {
    if (column.by === 'attention' && flags.includes('attention'))
      return { ...column, width: REASONS_WIDTH, rank: 1, grows: true };
    const isAsked = column.by === 'changed' && flags.some((flag) => flag !== 'attention');
    return isAsked ? { ...column, rank: 1 } : column;
  }).map((column) => ({ ...column, width: column.width * fontScale }));
  let left = room;
  const fitting = sortBy(wanted, ({ by, rank }) => (by === sortedBy ? 0 : rank)).filter(
    ({ width }) => {
      const fits = width <= left;
      if (fits) left -= width;
      return fits;
    },
  );
  return wanted.filter((column) => fitting.includes(column));
}

export function nameColumn(by: SortColumn, { terms, review }: Texts): string {
  const { treatment } = terms.entities;
  const { changed } = review.columns;
  return { ...terms.fields, treatment, changed, attention: review.flags.attention }[by];
}

/** The short name, over its unit. */
export function nameHeading(by: SortColumn, texts: Texts): string {
  const { stands, review, terms } = texts;
  const { ha, years, m, m3PerHa } = terms.units;
  const units: Partial<Record<SortColumn, string>> = {
    areaHa: ha,
    ageYears: years,
    meanHeightM: m,
    volumeM3ha: m3PerHa,
  };
  const name = nameOf(
    { [by]: nameColumn(by, texts), ...stands.shortFigures, ...review.columns },
    by,
  );
  return units[by] ? `${name}\n${units[by]}` : name;
}
