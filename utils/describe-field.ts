import startCase from 'lodash/startCase';
import uniq from 'lodash/uniq';

import { nameOf } from '@/constants/translations/bilingual';
import type { Texts } from '@/constants/translations/catalogue';
import { areaM2 } from '@/domain/geometry/area';
import { lengthM } from '@/domain/geometry/line';
import type { ChoiceSpec, FieldSpec, RowsSpec } from '@/domain/schema/field-spec';
import { findFieldSpec, type ValueNames } from '@/domain/schema/field-tables';
import type { LineString } from '@/domain/schema/plan-line';
import type { Polygon } from '@/domain/schema/polygon';
import { listRows, pickUnknownKeys } from '@/domain/schema/unknown-values';

import { UNKNOWN, type Format } from './create-format';

/** The fields as a planner counts them: latitude and longitude are one position. */
export function listShownFields(names: readonly string[]): string[] {
  const shown = names.filter(
    (name) => name !== 'deleted' && findFieldSpec(name)?.kind !== 'hidden',
  );
  return uniq(
    shown.map((name) => (findFieldSpec(name)?.kind === 'coordinate' ? 'position' : name)),
  );
}

/** With the record, a line's geometry is told from a stand's. */
export function nameField(name: string, { terms, lines }: Texts, record?: object): string {
  const { geometry } = (record ?? {}) as { geometry?: Polygon | LineString };
  if (name === 'geometry' && geometry?.type === 'LineString') return lines.course;
  if (findFieldSpec(name)?.kind === 'link') return terms.entities.stand;
  return name in terms.fields ? nameOf(terms.fields, name) : startCase(name);
}

export function nameUnit(spec: FieldSpec | undefined, { terms }: Texts): string | undefined {
  return spec?.kind === 'number' && spec.unit ? terms.units[spec.unit] : undefined;
}

/** "Age (years)" */
export function addUnit(label: string, spec: FieldSpec | undefined, texts: Texts): string {
  const unit = nameUnit(spec, texts);
  return unit ? `${label} (${unit})` : label;
}

export function nameValue({ names }: ChoiceSpec, value: unknown, { terms }: Texts): string {
  return nameOf(names ? terms[names as keyof ValueNames] : {}, String(value));
}

function describeRows({ row }: RowsSpec, value: unknown, texts: Texts, format: Format): string {
  const describeRow = (each: Record<string, unknown>): string[] => [
    ...Object.keys(row).map((key) => describeValue(row[key], each[key], texts, format)),
    ...Object.entries(pickUnknownKeys(row, each)).map(
      ([key, inner]) => `(${startCase(key)} ${describeValue(undefined, inner, texts, format)})`,
    ),
  ];
  return listRows(value)
    .map((each) => describeRow(each).join(' '))
    .join(' · ');
}

function describeGeometry(geometry: Polygon | LineString, format: Format): string {
  return geometry.type === 'Polygon'
    ? format.area(areaM2(geometry))
    : format.length(lengthM(geometry.coordinates));
}

/** A value in words, without its unit. One of an unknown field is shown as it came. */
export function describeValue(
  spec: FieldSpec | undefined,
  value: unknown,
  texts: Texts,
  format: Format,
): string {
  if (value === null || value === undefined || value === '') return UNKNOWN;
  if (spec?.kind === 'outline') return describeGeometry(value as Polygon | LineString, format);
  if (spec?.kind === 'date') return format.date(value as string);
  if (spec?.kind === 'choice') return nameValue(spec, value, texts);
  if (spec?.kind === 'rows') return describeRows(spec, value, texts, format) || UNKNOWN;
  if (typeof value === 'number')
    return format.number(value, spec?.kind === 'number' ? spec.shownDecimals : undefined);
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** "45 years" */
export function describeFigure(name: string, value: unknown, texts: Texts, format: Format): string {
  const spec = findFieldSpec(name);
  return `${describeValue(spec, value, texts, format)} ${nameUnit(spec, texts) ?? ''}`.trim();
}
