import sumBy from 'lodash/sumBy';

import type { Texts } from '@/constants/translations/catalogue';
import type { PlanRecords } from '@/domain/records/plan-records';
import { figuresOf } from '@/domain/plots/plot-figures';
import { measureVolumeM3, readProductiveHa } from '@/domain/rules/productive-area';
import { roundCleanly } from '@/domain/rules/round-cleanly';
import { percentOf } from '@/domain/rules/species-mix';
import { byUrgency } from '@/domain/rules/urgent-treatment';
import { COMPLETED_TREATMENT_FIELDS } from '@/domain/schema/completed-treatment';
import type { Entity, RecordOf } from '@/domain/schema/entities';
import { field, type FieldSpec } from '@/domain/schema/field-spec';
import { LAND_USE_FIELDS } from '@/domain/schema/land-use';
import { BASAL_AREA_FIELDS } from '@/domain/schema/sample-plot';
import { SPECIES } from '@/domain/schema/species';
import { SPECIES_SHARE_FIELDS, STAND_FIELDS } from '@/domain/schema/stand';
import { TREATMENT_FIELDS, type Treatment } from '@/domain/schema/treatment';

import { NESTED } from './layout';

/** What a GIS cannot easily work out from the records. The import does not take it for a field. */
export interface DerivedColumn<E extends Entity = Entity> {
  readonly name: string;
  readonly spec: FieldSpec;
  /** None for a column that is kept out of sight. */
  readonly label?: (texts: Texts) => string;
  cellOf(record: RecordOf<E>, records: PlanRecords, entity: Entity): unknown;
}

const standNumber: DerivedColumn = {
  name: 'standNumber',
  spec: STAND_FIELDS.number,
  label: ({ terms }) => terms.entities.stand,
  cellOf(record, records, entity) {
    const stand = records.ancestors(entity, record.id).find((each) => each.entity === 'stand');
    return stand && records.get('stand', stand.record.id)?.number;
  },
};

/** Tells the import what is missing from a layer that was saved without the tables. */
export const ROW_COUNT: DerivedColumn = {
  name: 'rowCount',
  spec: field.number({ min: 0, max: Infinity, decimals: 0, unit: null }),
  cellOf: ({ id }, records) => sumBy(NESTED, (entity) => records.children(entity, id).length),
};

const mostUrgent = (standId: string, records: PlanRecords): Treatment | undefined =>
  byUrgency(records.children('treatment', standId)).at(0);

const OF_STAND: readonly DerivedColumn<'stand'>[] = [
  {
    name: 'productiveHa',
    spec: LAND_USE_FIELDS.areaHa,
    label: ({ terms }) => terms.landUse.productiveForest,
    cellOf: (stand, records) => readProductiveHa(records, stand),
  },
  {
    name: 'volumeM3',
    spec: COMPLETED_TREATMENT_FIELDS.removedM3,
    label: ({ terms }) => terms.fields.volumeM3ha,
    cellOf(stand, records) {
      const volume = measureVolumeM3(stand, readProductiveHa(records, stand));
      return volume && roundCleanly(volume, 0);
    },
  },
  {
    name: 'nextTreatment',
    spec: TREATMENT_FIELDS.category,
    label: ({ terms }) => terms.entities.treatment,
    cellOf: ({ id }, records) => mostUrgent(id, records)?.category,
  },
  {
    name: 'nextYear',
    spec: TREATMENT_FIELDS.plannedYear,
    label: ({ terms }) => terms.fields.plannedYear,
    cellOf: ({ id }, records) => mostUrgent(id, records)?.plannedYear,
  },
  ...SPECIES.map((species): DerivedColumn<'stand'> => ({
    name: `${species}Pct`,
    spec: SPECIES_SHARE_FIELDS.percent,
    label: ({ terms }) => terms.species[species],
    cellOf: ({ speciesMix }) => percentOf(species, speciesMix),
  })),
];

const plotTotal: DerivedColumn<'samplePlot'> = {
  name: 'totalM2PerHa',
  spec: BASAL_AREA_FIELDS.basalAreaM2,
  label: ({ terms }) => terms.fields.basalAreaM2,
  cellOf: ({ basalAreas }) => (basalAreas.length > 0 ? figuresOf(basalAreas).basalAreaM2 : null),
};

export const DERIVED_COLUMNS: { readonly [E in Entity]: readonly DerivedColumn<E>[] } = {
  stand: [...OF_STAND, ROW_COUNT],
  landUseArea: [standNumber],
  treatment: [standNumber],
  completedTreatment: [standNumber],
  samplePlot: [standNumber, plotTotal],
  marker: [standNumber, ROW_COUNT],
  planSymbol: [],
  planLine: [],
  note: [standNumber],
};

export const DERIVED_NAMES = Object.values(DERIVED_COLUMNS).flatMap((columns) =>
  columns.map(({ name }) => name),
);
