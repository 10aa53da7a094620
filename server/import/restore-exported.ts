import inRange from 'lodash/inRange';
import sumBy from 'lodash/sumBy';

import { ENTITIES, type Entity } from '@/domain/schema/entities';
import type { FieldSpec, FieldTable } from '@/domain/schema/field-spec';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { listRows } from '@/domain/schema/unknown-values';
import { DERIVED_NAMES, ROW_COUNT } from '@/server/export/derived-columns';
import { NESTED, PLACED } from '@/server/export/layout';
import { UserError } from '@/server/user-error';

import { parsedOrAsItIs } from './cells';
import { plain, spellingsOf } from './columns';
import { DOUBTS, type Doubt } from './doubts';
import type { Properties } from './source';

// What a GIS does to an exported plan, undone: it cuts names, gives every feature every column,
// and turns lists and dates into text.

const LISTS: readonly string[] = NESTED.map((entity) => ENTITIES[entity].bundleKey);
const COMMON_NAMES = ['entity', 'id', 'updatedAt', 'areaHa', ...LISTS];
const NAMES = [
  ...new Set([
    ...COMMON_NAMES,
    ROW_COUNT.name,
    ...PLACED.flatMap((entity) => Object.keys(FIELD_TABLES[entity])),
  ]),
];
/** How GDAL writes a list that is empty in every row. */
const EMPTY_LIST = '(0:)';

/** The name that the export gave each of these columns, where it wrote them. */
export function matchExportedColumns(columns: readonly string[]): Map<string, string> {
  const names = new Map<string, string>();
  const lost = NAMES.filter((name) => !columns.includes(name));
  for (const column of columns) {
    const fits = NAMES.includes(column)
      ? [column]
      : lost.filter((name) => spellingsOf(name).includes(plain(column)));
    if (fits.length > 1) {
      throw new UserError(
        `The column ${column} could be ${fits.join(' or ')}. Save the plan as a GeoPackage, which keeps whole names`,
      );
    }
    if (fits.length === 1) names.set(column, fits[0]);
  }
  return names;
}

/** A Shapefile keeps only the day, or leaves out that the time is UTC. */
function restoreDate(text: string): string {
  const date = new Date(text.replaceAll('/', '-').replace(/ [\d:.]+$/, '$&Z'));
  return Number.isNaN(date.getTime()) ? text : date.toISOString();
}

function restoreValue(spec: FieldSpec, value: unknown): unknown {
  if (spec.kind === 'date' && typeof value === 'string') return restoreDate(value);
  if (spec.schema.safeParse(value).success) return value;
  if (value === null) return undefined;
  if (spec.kind === 'text') return String(value);
  return value === EMPTY_LIST ? [] : parsedOrAsItIs(value);
}

/** The records that end before the cut, of a list that a Shapefile cut at 254 bytes. */
function wholeRecordsIn(text: string): unknown[] {
  for (let end = text.lastIndexOf('}'); end > 0; end = text.lastIndexOf('}', end - 1)) {
    const list = parsedOrAsItIs(`${text.slice(0, end + 1)}]`);
    if (Array.isArray(list)) return list;
  }
  return [];
}

/** A Shapefile cuts a text at 254 bytes of its own encoding, less half a letter or a last space. */
const mayBeCut = (value: unknown): boolean =>
  typeof value === 'string' &&
  [value.length, Buffer.byteLength(value)].some((size) => inRange(size, 251, 255));

const isCutList = (value: unknown): value is string =>
  typeof value === 'string' && value.startsWith('[');

function restoreField(name: string, spec: FieldSpec, cell: unknown, doubts: Doubt[]): unknown {
  const value = restoreValue(spec, cell);
  if (spec.kind !== 'rows' || !isCutList(value)) return value;
  // Some of a plot's or a mix's species would pass for all of them.
  doubts.push(DOUBTS.cutList(name, 0));
  return [];
}

function restoreList(name: string, cell: unknown, doubts: Doubt[]): unknown {
  const list = parsedOrAsItIs(cell ?? undefined);
  if (!isCutList(list)) return list;
  const records = wholeRecordsIn(list);
  doubts.push(DOUBTS.cutList(name, records.length));
  return records;
}

/** Fields of a newer release are kept only if the file `isWhole`, and so still is the export. */
export function restoreProperties(
  entity: Entity,
  saved: Properties,
  { names, isWhole }: { names: ReadonlyMap<string, string>; isWhole: boolean },
): { properties: Properties; doubts: Doubt[] } {
  const table: FieldTable = FIELD_TABLES[entity];
  const properties: Record<string, unknown> = {};
  const doubts: Doubt[] = [];
  let rowCount = 0;
  for (const [column, cell] of Object.entries(saved)) {
    const name = names.get(column) ?? column;
    const value = cell === '' && !isWhole ? null : cell;
    let restored: unknown;
    if (name === ROW_COUNT.name) {
      rowCount = Number(value);
    } else if (Object.hasOwn(table, name)) {
      restored = restoreField(name, table[name], value, doubts);
      if (!isWhole && table[name].kind === 'text' && mayBeCut(value))
        doubts.push(DOUBTS.cutText(name));
    } else if (name === 'updatedAt' && typeof value === 'string') {
      restored = restoreDate(value);
    } else if (LISTS.includes(name)) {
      restored = restoreList(name, value, doubts);
    } else if (COMMON_NAMES.includes(name) || (isWhole && !DERIVED_NAMES.includes(name))) {
      restored = value ?? undefined;
    }
    if (restored !== undefined) properties[name] = restored;
  }
  const missing = rowCount - sumBy(LISTS, (name) => listRows(properties[name]).length);
  if (!isWhole && missing > 0) doubts.push(DOUBTS.missingRows(missing));
  return { properties, doubts };
}
