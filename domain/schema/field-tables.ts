import { COMPLETED_TREATMENT_FIELDS } from './completed-treatment';
import type { Entity } from './entities';
import type { ChoiceSpec, FieldSpec, FieldTable, NumberSpec, TextSpec } from './field-spec';
import { LAND_USE_FIELDS } from './land-use';
import { MARKER_FIELDS } from './marker';
import { NOTE_FIELDS } from './note';
import { PLAN_LINE_FIELDS } from './plan-line';
import { PLAN_SYMBOL_FIELDS } from './plan-symbol';
import { PLOT_FIELDS } from './sample-plot';
import { STAND_FIELDS } from './stand';
import { TREATMENT_FIELDS } from './treatment';

export const FIELD_TABLES = {
  stand: STAND_FIELDS,
  landUseArea: LAND_USE_FIELDS,
  treatment: TREATMENT_FIELDS,
  completedTreatment: COMPLETED_TREATMENT_FIELDS,
  samplePlot: PLOT_FIELDS,
  marker: MARKER_FIELDS,
  planSymbol: PLAN_SYMBOL_FIELDS,
  planLine: PLAN_LINE_FIELDS,
  note: NOTE_FIELDS,
} satisfies Record<Entity, FieldTable>;

type Tables = (typeof FIELD_TABLES)[Entity];
type Entries<Table> = Table extends unknown
  ? { [Name in keyof Table]: { name: Name; spec: Table[Name] } }[keyof Table]
  : never;
type Field = Entries<Tables>;

/** The fields that a planner knows by a name of their own. */
export type LabelledField = Exclude<
  Field,
  { spec: { kind: 'coordinate' | 'link' | 'hidden' } }
>['name'];

/** The fields that a plain input can edit. */
export type TypedField = Extract<Field, { spec: { kind: TypedSpec['kind'] } }>['name'];
type TypedSpec = NumberSpec | TextSpec | ChoiceSpec;

type RowField = Entries<Extract<Field['spec'], { kind: 'rows' }>['row']>;
type NamedChoice = Extract<(Field | RowField)['spec'], { names: string }>;

/** The lists of names that the tables' choices ask for. */
export type ValueNames = {
  [Choice in NamedChoice as Choice['names']]: Record<Choice['values'][number], string>;
};

const SPECS_BY_NAME = new Map<string, FieldSpec>(
  Object.values(FIELD_TABLES).flatMap((table) => Object.entries(table)),
);

/** A name means the same in every table, as its label does. Undefined for an unknown field. */
export function findFieldSpec(name: TypedField): TypedSpec;
export function findFieldSpec(name: string): FieldSpec | undefined;
export function findFieldSpec(name: string): FieldSpec | undefined {
  return SPECS_BY_NAME.get(name);
}
