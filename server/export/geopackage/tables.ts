import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Texts } from '@/constants/translations/catalogue';
import { ENTITIES, ENTITY_NAMES, type Entity, type Payload } from '@/domain/schema/entities';
import { field, type FieldSpec } from '@/domain/schema/field-spec';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { LAND_USE_FIELDS } from '@/domain/schema/land-use';
import { DERIVED_COLUMNS, type DerivedColumn } from '@/server/export/derived-columns';
import { BOOKKEEPING, placeOf, PLAN_FIELDS } from '@/server/export/layout';
import { listLegend } from '@/server/export/legend';
import type { LoadedPlan } from '@/server/export/load-plan';
import { nameField } from '@/utils/describe-field';

import { writeLayerStyle, type Column } from './layer-style';

const SHAPES = { polygon: 'POLYGON', line: 'LINESTRING', point: 'POINT' };
const NOT_COLUMNS = [...BOOKKEEPING, 'geometry', 'lon', 'lat'];
/** The columns that a planner looks for first. */
const LEADING = ['number', 'standNumber', 'areaHa', 'productiveHa'];

export interface Table {
  readonly name: string;
  /** OGR's name for its geometry, if it has one. */
  readonly shape?: string;
  /** A value of each column's type, so that a column is typed also where it is empty. */
  readonly sample: Payload;
  readonly rows: readonly { readonly properties: Payload; readonly geometry?: unknown }[];
}

function sampleOf(spec: FieldSpec): unknown {
  if (spec.kind === 'number') return spec.decimals === 0 ? 0 : 0.5;
  return spec.kind === 'choice' ? spec.values[0] : '';
}

const asCell = (value: unknown): unknown =>
  value !== null && typeof value === 'object' ? JSON.stringify(value) : value;

const derivedOf = (entity: Entity): readonly DerivedColumn[] => DERIVED_COLUMNS[entity];

function listColumns(entity: Entity, texts: Texts): Column[] {
  const own = Object.entries<FieldSpec>({
    ...omit(FIELD_TABLES[entity], NOT_COLUMNS),
    ...(entity === 'stand' && { areaHa: LAND_USE_FIELDS.areaHa }),
    ...{ id: field.link, updatedAt: field.link, entity: field.link },
  }).map(([name, spec]) => ({
    name,
    spec,
    label: ['link', 'hidden'].includes(spec.kind) ? undefined : nameField(name, texts),
    isDerived: entity === 'stand' && name === 'areaHa',
  }));
  const derived = derivedOf(entity).map(({ name, spec, label }) => ({
    name,
    spec,
    label: label?.(texts),
    isDerived: true,
  }));
  return sortBy(
    [...own, ...derived],
    [
      ({ name }) => (LEADING.includes(name) ? LEADING.indexOf(name) : LEADING.length),
      ({ label }) => !label,
      ({ spec }) => spec.kind === 'rows',
    ],
  );
}

function tableOf(
  entity: Entity,
  columns: readonly Column[],
  { records, stands }: LoadedPlan,
): Table {
  const { bundleKey: name, geometry: shape } = ENTITIES[entity];
  return {
    name,
    shape: shape ? SHAPES[shape] : undefined,
    sample: Object.fromEntries(columns.map((column) => [column.name, sampleOf(column.spec)])),
    rows: (entity === 'stand' ? stands : records.all(entity)).map((record) => ({
      properties: {
        ...mapValues(omit(record, NOT_COLUMNS), asCell),
        ...Object.fromEntries(
          derivedOf(entity).map((column) => [column.name, column.cellOf(record, records, entity)]),
        ),
        entity,
      },
      geometry: placeOf(entity, record),
    })),
  };
}

/** A row of the table in which QGIS looks for a layer's style. */
const styleRowOf = ({ name, shape }: Table, styleQML: string): Payload => ({
  f_table_catalog: '',
  f_table_schema: '',
  f_table_name: name,
  f_geometry_column: shape ? 'geom' : '',
  styleName: name,
  styleQML,
  styleSLD: '',
  useAsDefault: true,
  description: '',
  owner: '',
  ui: '',
  update_time: new Date().toISOString(),
});

const plainTable = (name: string, rows: readonly Payload[]): Table => ({
  name,
  sample: rows[0],
  rows: rows.map((properties) => ({ properties })),
});

/** One for each entity, one for the plan itself and one for the styles. */
export function listTables(loaded: LoadedPlan, texts: Texts): Table[] {
  const legend = listLegend(loaded, texts);
  const styled = ENTITY_NAMES.map((entity) => {
    const columns = listColumns(entity, texts);
    const table = tableOf(entity, columns, loaded);
    return { table, style: styleRowOf(table, writeLayerStyle(entity, columns, legend, texts)) };
  });
  return [
    ...styled.map(({ table }) => table),
    plainTable('plan', [{ ...pick(loaded.plan, 'id', PLAN_FIELDS), entity: 'plan' }]),
    plainTable(
      'layer_styles',
      styled.map(({ style }) => style),
    ),
  ];
}
