import lowerFirst from 'lodash/lowerFirst';
import startCase from 'lodash/startCase';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { areaHa } from '@/domain/geometry/area';
import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type Entity, type Entry, type Payload } from '@/domain/schema/entities';
import type { Polygon } from '@/domain/schema/polygon';
import type { QueuedAction, QueuedChange } from '@/domain/sync/queued-action';

import { UNKNOWN, type Format } from './create-format';

export interface Wording {
  readonly texts: Texts;
  readonly format: Format;
  readonly records: PlanRecords;
}

const SHORT_TEXT = { length: 40, omission: '…' };
const PARENT_FIELDS = ['standId', 'targetId'];
const UNSHOWN_FIELDS = ['planId', 'targetType', 'templateId', 'createdAt', 'deleted'];

/** The fields as a planner counts them: latitude and longitude are one position. */
export function shownFields(fields: readonly string[]): string[] {
  const shown = fields.filter((field) => !UNSHOWN_FIELDS.includes(field));
  return uniq(shown.map((field) => (field === 'lat' || field === 'lon' ? 'position' : field)));
}

export function fieldName(field: string, { texts: { terms } }: Wording): string {
  if (PARENT_FIELDS.includes(field)) return terms.entities.stand;
  return field in terms.fields ? nameOf(terms.fields, field) : startCase(field);
}

export function wordValue(
  field: string,
  record: object,
  { texts, format, records }: Wording,
): string {
  const { terms } = texts;
  const { [field]: value, lat, lon } = record as Payload;
  if (field === 'position') return [lat, lon].map((each) => Number(each).toFixed(5)).join(', ');
  if (value === null || value === undefined || value === '') return UNKNOWN;
  if (field === 'geometry') return format.hectares(areaHa(value as Polygon));
  if (field === 'areaHa') return format.hectares(value as number);
  if (field === 'takenAt') return format.date(value as string);
  if (PARENT_FIELDS.includes(field))
    return records.getEvenIfDeleted('stand', String(value))?.number ?? UNKNOWN;
  if (typeof value === 'number') return format.number(value);
  if (field === 'speciesMix' || field === 'basalAreas') {
    const rows = value as { species: string; percent?: number; basalAreaM2?: number }[];
    const words = rows.map(
      (row) =>
        `${nameOf(terms.species, row.species)} ${format.number(row.percent ?? row.basalAreaM2)}`,
    );
    return words.join(' · ') || UNKNOWN;
  }
  if (typeof value !== 'string') return JSON.stringify(value);
  const names: Record<string, Record<string, string>> = {
    status: terms.statuses,
    class: terms.landUse,
    category: terms.categories,
    season: terms.seasons,
    type: terms.markerTypes,
    symbolCode: texts.points.symbols,
  };
  return nameOf(names[field] ?? {}, value);
}

function whichOne(entity: Entity, record: object, wording: Wording): string {
  return truncate(wordValue(ENTITIES[entity].namedBy, record, wording), SHORT_TEXT);
}

/** "Treatment: Thinning", for a list whose stand is known. */
export function wordEntry({ entity, record }: Entry, wording: Wording): string {
  return `${wording.texts.terms.entities[entity]}: ${whichOne(entity, record, wording)}`;
}

/** "Stand 12", or "Stand 12, treatment (Thinning)". */
export function recordName(entity: Entity, id: string, wording: Wording): string {
  const { terms } = wording.texts;
  const { records } = wording;
  if (entity === 'stand')
    return terms.standNamed(records.getEvenIfDeleted(entity, id)?.number ?? UNKNOWN);
  const record = records.getEvenIfDeleted(entity, id) ?? {};
  const name = `${terms.entities[entity]} (${whichOne(entity, record, wording)})`;
  const stand = records.ancestors(entity, id).find((above) => above.entity === 'stand');
  return stand ? `${recordName('stand', stand.record.id, wording)}, ${lowerFirst(name)}` : name;
}

/** "age 45 → 50, mean height 12 → 14". */
export function wordDifferences(
  fields: readonly string[],
  [from, to]: readonly [object, object],
  wording: Wording,
): string {
  const value = (field: string, side: object): string =>
    truncate(wordValue(field, side, wording), SHORT_TEXT);
  return shownFields(fields)
    .map(
      (field) =>
        `${lowerFirst(fieldName(field, wording))} ${value(field, from)} → ${value(field, to)}`,
    )
    .join(', ');
}

function wordChange(
  { entity, entityId, op, payload, before }: QueuedChange,
  wording: Wording,
): string[] {
  const { verbs } = wording.texts.sync;
  const name = recordName(entity, entityId, wording);
  if (op === 'delete') return [`${name}: ${verbs.deleted}`];
  if (!before) return [`${name}: ${verbs.added}`];
  if (payload?.deleted === false) return [`${name}: ${verbs.restored}`];
  const record = wording.records.getEvenIfDeleted(entity, entityId);
  const fields = Object.keys(payload ?? {}).filter((field) => payload?.[field] !== before[field]);
  const sides = [
    { ...record, ...before },
    { ...record, ...payload },
  ] as const;
  return fields.length > 0 ? [`${name}: ${wordDifferences(fields, sides, wording)}`] : [];
}

/** One line for each thing that the user would say the action did. */
export function wordAction({ kind, changes }: QueuedAction, wording: Wording): string[] {
  const { splitOff, mergedWith } = wording.texts.sync;
  const stands = changes.filter((change) => change.entity === 'stand');
  const kept = stands.find((change) => change.before && change.op === 'upsert');
  const other = stands.find((change) => !change.before || change.op === 'delete');
  if (kept && other && (kind === 'split' || kind === 'merge')) {
    const number = wording.records.getEvenIfDeleted('stand', other.entityId)?.number ?? UNKNOWN;
    const what = kind === 'split' ? splitOff(number) : mergedWith(number);
    return [`${recordName('stand', kept.entityId, wording)}: ${what}`];
  }
  // Land use and the like only follow an outline or a deletion.
  const followed = stands.length > 0 && ['draw', 'reshape', 'delete'].includes(kind);
  return (followed ? stands : changes).flatMap((change) => wordChange(change, wording));
}

export function firstLines(lines: readonly string[], count: number, { sync }: Texts): string[] {
  return lines.length <= count + 1
    ? [...lines]
    : [...lines.slice(0, count), sync.more(lines.length - count)];
}
