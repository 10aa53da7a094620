import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { ENTITIES, ENTITY_NAMES, type Entity, type Payload } from '@/domain/schema/entities';
import type { FieldSpec, FieldTable } from '@/domain/schema/field-spec';
import { FIELD_TABLES } from '@/domain/schema/field-tables';
import { ogr2ogr } from '@/server/gdal/programs';
import { withScratchFolder } from '@/server/gdal/scratch-folder';
import { startGdal } from '@/server/gdal/start-gdal';

import { BOOKKEEPING, placeOf, PLAN_FIELDS } from './layout';
import type { LoadedPlan } from './load-plan';

const SHAPES = { polygon: 'POLYGON', line: 'LINESTRING', point: 'POINT' };
const NOT_COLUMNS = [...BOOKKEEPING, 'geometry', 'lon', 'lat'];

interface Table {
  readonly name: string;
  readonly shape: string;
  /** A value of each column's type, so that a column is typed also where it is empty. */
  readonly sample: Payload;
  readonly rows: readonly { readonly properties: Payload; readonly geometry: unknown }[];
}

function sampleOf(spec: FieldSpec): unknown {
  if (spec.kind === 'number') return spec.decimals === 0 ? 0 : 0.5;
  return spec.kind === 'choice' ? spec.values[0] : '';
}

const asCell = (value: unknown): unknown =>
  value !== null && typeof value === 'object' ? JSON.stringify(value) : value;

function tableOf(entity: Entity, { records, stands }: LoadedPlan): Table {
  const { bundleKey: name, geometry: shape } = ENTITIES[entity];
  const fields = omit(FIELD_TABLES[entity], NOT_COLUMNS) as FieldTable;
  const derived = entity === 'stand' && { areaHa: 0.5 };
  return {
    name,
    shape: shape ? SHAPES[shape] : 'NONE',
    sample: { ...mapValues(fields, sampleOf), ...derived, id: '', updatedAt: '' },
    rows: (entity === 'stand' ? stands : records.all(entity)).map((record) => ({
      properties: { ...mapValues(omit(record, NOT_COLUMNS), asCell), entity },
      geometry: placeOf(entity, record) ?? null,
    })),
  };
}

/** A layer or table for each entity, in SWEREF 99 TM. Rows name their parents by `id`. */
export async function exportGeoPackage(loaded: LoadedPlan, target: string): Promise<void> {
  const gdal = await startGdal();
  const plan = pick(loaded.plan, 'id', PLAN_FIELDS);
  const tables: Table[] = [
    ...ENTITY_NAMES.map((entity) => tableOf(entity, loaded)),
    {
      name: 'plan',
      shape: 'NONE',
      sample: plan,
      rows: [{ properties: { ...plan, entity: 'plan' }, geometry: null }],
    },
  ];
  await withScratchFolder(async (scratch) => {
    for (const { name, shape, sample, rows } of tables) {
      const path = join(scratch, `${name}.geojson`);
      const features = [{ properties: { ...sample, entity: '' }, geometry: null }, ...rows].map(
        (row) => ({ type: 'Feature', ...row }),
      );
      await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features }));
      const input = {
        path: gdal.pathOf(path),
        drivers: ['GeoJSON'],
        openOptions: ['DATE_AS_STRING=YES'],
      };
      ogr2ogr(gdal, input, gdal.pathOf(target), [
        ...(name === tables[0].name ? ['-f', 'GPKG'] : ['-update']),
        ...['-nln', name, '-nlt', shape, '-where', "entity <> ''", '-unsetFid'],
        ...(shape === 'NONE' ? [] : ['-t_srs', 'EPSG:3006']),
      ]);
    }
  });
}
