import lowerFirst from 'lodash/lowerFirst';
import truncate from 'lodash/truncate';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { lengthM } from '@/domain/geometry/line';
import type { PastAction, PastChange } from '@/domain/history/past-action';
import type { PlanRecords } from '@/domain/records/plan-records';
import { readProductiveHa } from '@/domain/rules/productive-area';
import { listSteps, measureSteps } from '@/domain/rules/treatment-steps';
import { ENTITIES, type Entity, type Entry, type Payload } from '@/domain/schema/entities';
import { findFieldSpec } from '@/domain/schema/field-tables';
import type { Treatment } from '@/domain/schema/treatment';

import { UNKNOWN, type Format } from './create-format';
import { describeValue, listShownFields, nameField } from './describe-field';
import { describeStep, nameStep } from './describe-treatment';

export interface Wording {
  readonly texts: Texts;
  readonly format: Format;
  readonly records: PlanRecords;
}

const SHORT_TEXT = { length: 40, omission: '…' };

function wordFollowUps(treatment: Treatment, { texts, format, records }: Wording): string {
  const stand = records.getEvenIfDeleted('stand', treatment.standId);
  // A consequence holds only the fields that change.
  if (!stand) {
    const names = listSteps(treatment)
      .slice(1)
      .map((step) => nameStep(step, texts));
    return names.join('; ') || UNKNOWN;
  }
  const productiveHa = readProductiveHa(records, stand);
  const [, ...later] = measureSteps(treatment, stand, productiveHa);
  return later.map((step) => describeStep(step, texts, format)).join('; ') || UNKNOWN;
}

export function wordValue(field: string, record: object, wording: Wording): string {
  const { texts, format, records } = wording;
  const { [field]: value, lat, lon } = record as Payload;
  const spec = findFieldSpec(field);
  if (field === 'position') return [lat, lon].map((each) => Number(each).toFixed(5)).join(', ');
  if (field === 'followUps') return wordFollowUps(record as Treatment, wording);
  if (spec?.kind === 'link')
    return records.getEvenIfDeleted('stand', String(value))?.number ?? UNKNOWN;
  if (field === 'symbolCode' && value) return nameOf(texts.points.symbols, String(value));
  // Unrounded, so that two values that differ never read the same.
  if (typeof value === 'number')
    return field === 'areaHa' ? format.area(value * 10_000) : format.number(value);
  return describeValue(spec, value, texts, format);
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

/** Long texts are shown from just before the place where they differ. */
function shortenBoth(from: string, to: string): string[] {
  let same = 0;
  while (same < from.length && from[same] === to[same]) same += 1;
  const isInView =
    same < SHORT_TEXT.length / 2 || Math.max(from.length, to.length) <= SHORT_TEXT.length;
  if (isInView) return [from, to].map((text) => truncate(text, SHORT_TEXT));
  const lead = from.slice(same - SHORT_TEXT.length / 2, same).replace(/^\S*\s+(?=\S)/, '');
  return [from, to].map((text) => truncate(`…${lead}${text.slice(same)}`, SHORT_TEXT));
}

/** "moved 12 m", where both sides have a whole position. */
function wordMove(sides: readonly object[], { texts, format }: Wording): string | undefined {
  const movedM = lengthM((sides as Payload[]).map(({ lon, lat }) => [Number(lon), Number(lat)]));
  return Number.isFinite(movedM) ? texts.sync.moved(format.length(movedM)) : undefined;
}

/** "age 45 → 50, mean height 12 → 14". */
export function wordDifferences(
  fields: readonly string[],
  [from, to]: readonly [object, object],
  wording: Wording,
): string {
  const wordSides = (field: string): string =>
    shortenBoth(wordValue(field, from, wording), wordValue(field, to, wording)).join(' → ');
  return listShownFields(fields)
    .map(
      (field) =>
        (field === 'position' && wordMove([from, to], wording)) ||
        `${lowerFirst(nameField(field, wording.texts, to))} ${wordSides(field)}`,
    )
    .join(', ');
}

function wordChange(
  { entity, entityId, op, payload, before }: PastChange,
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
export function wordAction(
  { kind, changes }: Pick<PastAction, 'kind' | 'changes'>,
  wording: Wording,
): string[] {
  const { splitOff, mergedWith } = wording.texts.sync;
  const stands = changes.filter((change) => change.entity === 'stand');
  if (kind === 'bringForward' && stands.length > 1)
    return [
      wording.texts.work.broughtUpTo(stands.length, Number(stands[0].payload?.inventoryYear)),
    ];
  const kept = stands.find((change) => change.before && change.op === 'upsert');
  const others = stands.filter((change) => !change.before || change.op === 'delete');
  if (kept && others.length > 0 && ['split', 'splitOffWork', 'merge'].includes(kind)) {
    const number = others
      .map(({ entityId }) => wording.records.getEvenIfDeleted('stand', entityId)?.number ?? UNKNOWN)
      .join(', ');
    const what = kind === 'merge' ? mergedWith(number) : splitOff(number);
    const work = kind === 'splitOffWork' ? changes.slice(-1) : [];
    return [
      `${recordName('stand', kept.entityId, wording)}: ${what}`,
      ...work.flatMap((change) => wordChange(change, wording)),
    ];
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
