import truncate from 'lodash/truncate';

import type { LandUseArea } from '@/domain/schema/land-use';
import type { Species } from '@/domain/schema/species';
import { STAND_FIELDS, type StandFields } from '@/domain/schema/stand';

import { CELLS, isEmptyCell } from './cells';
import { GARBLED, IS_GARBLED, isSpecies, type ColumnUse, type Field } from './columns';
import { DOUBTS, type Doubt } from './doubts';
import { isProposalField, type ProposalField } from './proposal-columns';
import type { Properties } from './source';

export interface Share {
  readonly column: string;
  readonly species: Species;
  /** On the file's own scale. */
  readonly amount: number;
}

/** One row of a GIS table. */
export interface Row {
  readonly properties: Properties;
  readonly values: Partial<StandFields> & { landUse?: LandUseArea['class'] };
  readonly proposal: {
    readonly [Name in ProposalField]?: Name extends `removalPct${string}` ? number : string;
  };
  readonly shares: readonly Share[];
  readonly problems: readonly string[];
  readonly doubts: readonly Doubt[];
}

/** A class that is not known can wait for the planner. A column called STATUS may mean anything. */
function doubtAbout(field: Exclude<Field, Species>, cell: string): Doubt | undefined {
  if (isProposalField(field)) return undefined;
  if (field === 'landUse') return DOUBTS.unknownLandUse(cell);
  const isClass = STAND_FIELDS[field].kind === 'choice' && field !== 'status';
  return isClass ? DOUBTS.unknownClass(cell) : undefined;
}

export function readCells(properties: Properties, uses: readonly ColumnUse[]): Row {
  const [values, proposal]: Record<string, unknown>[] = [{}, {}];
  const [shares, problems, doubts]: [Share[], string[], Doubt[]] = [[], [], []];
  for (const { column, field } of uses) {
    if (isEmptyCell(properties[column])) continue;
    const { data, error } = CELLS[field].safeParse(properties[column]);
    if (!error) {
      if (isSpecies(field)) shares.push({ column, species: field, amount: data as number });
      else (isProposalField(field) ? proposal : values)[field] = data;
      continue;
    }
    const cell = `${column} ${truncate(JSON.stringify(properties[column]), { length: 80 })}`;
    const doubt = isSpecies(field) ? undefined : doubtAbout(field, cell);
    if (GARBLED.test(cell)) problems.push(`${cell} ${IS_GARBLED}`);
    else if (doubt) doubts.push(doubt);
    else problems.push(`${cell} ${error.issues[0].message}`);
  }
  return { properties, values, proposal, shares, problems, doubts };
}
