import deburr from 'lodash/deburr';
import mapValues from 'lodash/mapValues';

import { SPECIES, type Species } from '@/domain/schema/species';
import { STAND_FIELD_NAMES, STAND_FIELDS, type StandFieldWith } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

import { PROPOSAL_NAMES } from './proposal-columns';

type ImportedStandField = StandFieldWith<{ importNames: readonly string[] }>;
const IMPORTED_STAND_FIELDS = STAND_FIELD_NAMES.filter(
  (name): name is ImportedStandField => STAND_FIELDS[name].importNames !== null,
);
const STAND_NAMES = Object.fromEntries(
  IMPORTED_STAND_FIELDS.map((name) => [name, STAND_FIELDS[name].importNames as readonly string[]]),
) as Record<ImportedStandField, readonly string[]>;

// prettier-ignore
const SPECIES_NAMES: Record<Species, readonly string[]> = {
  pine: ['TALL'],
  spruce: ['GRAN'],
  birch: ['BJÖRK', 'VÅRTBJÖRK', 'GLASBJÖRK'],
  oak: ['EK'],
  beech: ['BOK'],
  otherDeciduous: [
    'LÖV', 'ÖVRIGT_LÖV', 'ÖVR_LÖV', 'LÖVTRÄD', 'ÖVRIGA_LÖVTRÄD', 'ANNAT_LÖV', 'ÄDELLÖV', 'TRIVIALLÖV',
    'ASP', 'HYBRIDASP', 'POPPEL', 'AL', 'GRÅAL', 'KLIBBAL', 'ASK', 'ALM', 'LIND', 'LÖNN', 'AVENBOK',
    'RÖNN', 'SÄLG', 'FÅGELBÄR', 'deciduous', 'aspen',
  ],
  contorta: ['CONTORTATALL'],
  larch: ['LÄRK', 'HYBRIDLÄRK'],
};

const asShares = (names: readonly string[]): string[] =>
  names.flatMap((name) => [
    name,
    `ANDEL_${name}`,
    `${name}_ANDEL`,
    `${name}_PROC`,
    `${name}_PROCENT`,
  ]);

/** Each field that a column can fill, and the names that it goes by besides its own. */
const OTHER_NAMES = {
  ...STAND_NAMES,
  landUse: ['ÄGOSLAG'],
  ...mapValues(SPECIES_NAMES, asShares),
  ...PROPOSAL_NAMES,
};

export type Field = keyof typeof OTHER_NAMES;
export const FIELDS = Object.keys(OTHER_NAMES) as Field[];
/** A column and the field that it fills. Only a species may have several, which are added up. */
export interface ColumnUse {
  readonly column: string;
  readonly field: Field;
}

export const isSpecies = (field: Field): field is Species => SPECIES.includes(field as Species);

const SHAPEFILE_NAME_LENGTH = 10;
/** What å, ä and ö turn into when they are read in the wrong encoding. */
export const GARBLED = /[\uFFFDÃ†„™Ž]/;
export const IS_GARBLED =
  "is garbled. Name the file's encoding: --encoding utf-8, windows-1252 or cp850";

/** A name without what varies between tools: case, accents, spaces and punctuation. */
export const plain = (name: string): string =>
  deburr(name)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** A name as it is, and as a Shapefile cuts it: at ten letters, or at ten bytes of UTF-8. */
export function spellingsOf(name: string): string[] {
  const { read } = new TextEncoder().encodeInto(name, new Uint8Array(SHAPEFILE_NAME_LENGTH));
  return [name, name.slice(0, SHAPEFILE_NAME_LENGTH), name.slice(0, read)].map(plain);
}

function columnsNamedFor(field: Field, columns: readonly string[]): string[] {
  const names = [field, ...OTHER_NAMES[field]].flatMap(spellingsOf);
  const candidates = columns.filter((column) => names.includes(plain(column)));
  // Beside VOLYM_HA, VOLYM is the stand's total.
  const perHectare = candidates.filter((column) => plain(column).endsWith('ha'));
  return perHectare.length > 0 ? perHectare : candidates;
}

/** Reads a `field=COLUMN` option. With nothing after the sign, the field is left out. */
function readChoice(choice: string, columns: readonly string[]): { field: Field; column?: string } {
  const [, fieldName = '', name] = choice.match(/^([^=]*)=(.*)$/) ?? [];
  const field = FIELDS.find((each) => plain(each) === plain(fieldName));
  if (!field) {
    throw new UserError(`--column ${choice}: write field=COLUMN, with one of ${FIELDS.join(', ')}`);
  }
  if (!name) return { field };
  const column = columns.includes(name)
    ? name
    : columns.find((each) => plain(each) === plain(name));
  if (column) return { field, column };
  throw new UserError(`--column ${choice}: the file's columns are ${columns.join(', ')}`);
}

export function matchColumns(columns: readonly string[], choices: readonly string[]): ColumnUse[] {
  const garbled = columns.find((column) => GARBLED.test(column));
  if (garbled) throw new UserError(`The column name ${garbled} ${IS_GARBLED}`);

  const chosen = choices.map((choice) => readChoice(choice, columns));
  const free = columns.filter((column) => !chosen.some((use) => use.column === column));
  return FIELDS.flatMap((field) => {
    const own = chosen.filter((use) => use.field === field);
    const candidates =
      own.length > 0 ? own.flatMap(({ column }) => column ?? []) : columnsNamedFor(field, free);
    if (field === 'number' && own.length + candidates.length === 0) {
      // KML has no other place for it.
      candidates.push(...free.filter((column) => plain(column) === 'name').slice(0, 1));
      if (candidates.length === 0 && columns.length > 0) {
        throw new UserError(
          `No column holds the stand number. Name it with --column number=COLUMN, or have the stands numbered with --column number=. The file's columns: ${columns.join(', ')}`,
        );
      }
    }
    if (candidates.length > 1 && !isSpecies(field)) {
      throw new UserError(
        `The columns ${candidates.join(' and ')} could each be ${field}. Choose with --column ${field}=${candidates[0]}`,
      );
    }
    return candidates.map((column) => ({ column, field }));
  });
}
