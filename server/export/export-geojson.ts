import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type AnyRecord, type Entity } from '@/domain/schema/entities';
import type { Marker } from '@/domain/schema/marker';
import type { Stand } from '@/domain/schema/stand';

import { NESTED, PLACED } from './layout';
import type { LoadedPlan } from './load-plan';

const BOOKKEEPING = ['planId', 'version', 'deleted', 'updatedBy'];

function nestedIn(records: PlanRecords, parentId: string): object {
  return Object.fromEntries(
    NESTED.flatMap((entity) => {
      const children = records.children(entity, parentId).map((child) => omit(child, BOOKKEEPING));
      return children.length > 0 ? [[ENTITIES[entity].bundleKey, children]] : [];
    }),
  );
}

function featureOf(records: PlanRecords, entity: Entity, record: AnyRecord): object {
  const { geometry, lon, lat, ...fields } = record as Stand & Marker;
  return {
    type: 'Feature',
    properties: { ...omit(fields, BOOKKEEPING), entity, ...nestedIn(records, record.id) },
    geometry:
      ENTITIES[entity].geometry === 'point' ? { type: 'Point', coordinates: [lon, lat] } : geometry,
  };
}

/** All of a plan's records, in the form that the import reads back. */
export function exportGeoJson({ plan, records, stands }: LoadedPlan): string {
  const collection = {
    type: 'FeatureCollection',
    plan: {
      ...pick(plan, 'name', 'propertyDesignation', 'ownerRef'),
      ...nestedIn(records, plan.id),
    },
    features: PLACED.flatMap((entity) =>
      (entity === 'stand' ? stands : records.all(entity)).map((record) =>
        featureOf(records, entity, record),
      ),
    ),
  };
  return `${JSON.stringify(collection)}\n`;
}
