import { ENTITIES, type Entity } from '@/domain/schema/entities';
import type { FieldSpec, FieldTable } from '@/domain/schema/field-spec';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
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
  ...new Set([...COMMON_NAMES, ...PLACED.flatMap((entity) => Object.keys(FIELD_TABLES[entity]))]),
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

/** A Shapefile keeps only the day. */
function restoreDate(text: string): string {
  const date = new Date(text.replaceAll('/', '-'));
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

export function restoreProperties(
  entity: Entity,
  saved: Properties,
  { names, keepsUnknown }: { names: ReadonlyMap<string, string>; keepsUnknown: boolean },
): { properties: Properties; doubts: Doubt[] } {
  const table: FieldTable = FIELD_TABLES[entity];
  const properties: Record<string, unknown> = {};
  const doubts: Doubt[] = [];
  for (const [column, cell] of Object.entries(saved)) {
    const name = names.get(column);
    const value = cell === '' && !keepsUnknown ? null : cell;
    let restored: unknown = value ?? undefined;
    if (name === undefined) {
      if (!keepsUnknown) continue;
    } else if (name in table) {
      restored = restoreValue(table[name], value);
    } else if (name === 'updatedAt' && typeof value === 'string') {
      restored = restoreDate(value);
    } else if (LISTS.includes(name)) {
      restored = parsedOrAsItIs(restored);
      if (typeof restored === 'string' && restored.startsWith('[')) {
        const records = wholeRecordsIn(restored);
        doubts.push(DOUBTS.cutList(name, records.length));
        restored = records;
      }
    } else if (!COMMON_NAMES.includes(name) && !keepsUnknown) {
      continue;
    }
    if (restored !== undefined) properties[name ?? column] = restored;
  }
  return { properties, doubts };
}
