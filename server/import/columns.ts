import deburr from 'lodash/deburr';

import { STAND_FIELD_NAMES, STAND_FIELDS, type StandFieldWith } from '@/domain/schema/stand';
import { UserError } from '@/server/user-error';

export type ImportedStandField = StandFieldWith<{ importNames: readonly string[] }>;
export const IMPORTED_STAND_FIELDS = STAND_FIELD_NAMES.filter(
  (name): name is ImportedStandField => STAND_FIELDS[name].importNames !== null,
);
const STAND_NAMES = Object.fromEntries(
  IMPORTED_STAND_FIELDS.map((name) => [name, STAND_FIELDS[name].importNames as readonly string[]]),
) as Record<ImportedStandField, readonly string[]>;

/** Each field that a column can fill, and the names that it goes by besides its own. */
const OTHER_NAMES = {
  ...STAND_NAMES,
  landUse: ['ÄGOSLAG'],
  pine: ['TALL'],
  spruce: ['GRAN'],
  birch: ['BJÖRK'],
  oak: ['EK'],
  beech: ['BOK'],
  otherDeciduous: ['LÖV', 'ÖVRIGT_LÖV', 'ÖVR_LÖV'],
  contorta: [],
  larch: ['LÄRK'],
} as const;

export type Field = keyof typeof OTHER_NAMES;
export const FIELDS = Object.keys(OTHER_NAMES) as Field[];
/** The column that fills each field. */
export type Columns = Partial<Record<Field, string>>;

const SHAPEFILE_NAME_LENGTH = 10;
/** What å, ä and ö turn into when they are read in the wrong encoding. */
export const GARBLED = /[\uFFFDÃ]/;
export const IS_GARBLED = "is garbled. Name the file's encoding: --encoding utf-8 or windows-1252";

/** A name without what varies between tools: case, accents, spaces and punctuation. */
export const plain = (name: string): string =>
  deburr(name)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

function columnsNamedFor(field: Field, columns: readonly string[]): string[] {
  const names = [field, ...OTHER_NAMES[field]]
    .flatMap((name) => [name, name.slice(0, SHAPEFILE_NAME_LENGTH)])
    .map(plain);
  return columns.filter((column) => names.includes(plain(column)));
}

/** Reads `field=COLUMN` options. With nothing after the sign, the field is left out. */
function chosenColumns(choices: readonly string[], columns: readonly string[]): Columns {
  const chosen: Columns = {};
  for (const choice of choices) {
    const [, fieldName = '', name] = choice.match(/^([^=]*)=(.*)$/) ?? [];
    const field = FIELDS.find((each) => plain(each) === plain(fieldName));
    if (!field) {
      throw new UserError(
        `--column ${choice}: write field=COLUMN, with one of ${FIELDS.join(', ')}`,
      );
    }
    chosen[field] = columns.includes(name)
      ? name
      : columns.find((column) => name && plain(column) === plain(name));
    if (name && !chosen[field]) {
      throw new UserError(`--column ${choice}: the file's columns are ${columns.join(', ')}`);
    }
  }
  return chosen;
}

export function matchColumns(columns: readonly string[], choices: readonly string[]): Columns {
  const garbled = columns.find((column) => GARBLED.test(column));
  if (garbled) {
    throw new UserError(`The column name ${garbled} ${IS_GARBLED}`);
  }
  const matched = chosenColumns(choices, columns);
  const free = columns.filter((column) => !Object.values(matched).includes(column));
  for (const field of FIELDS.filter((each) => !(each in matched))) {
    const candidates = columnsNamedFor(field, free);
    if (candidates.length > 1) {
      throw new UserError(
        `The columns ${candidates.join(' and ')} could each be ${field}. Choose with --column ${field}=${candidates[0]}`,
      );
    }
    matched[field] = candidates[0];
  }
  if (!matched.number) {
    throw new UserError(
      `No column holds the stand number. Name it with --column number=COLUMN. The file's columns: ${columns.join(', ') || 'none'}`,
    );
  }
  return matched;
}
