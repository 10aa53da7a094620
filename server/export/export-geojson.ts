import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type AnyRecord, type Entity } from '@/domain/schema/entities';
import type { Marker } from '@/domain/schema/marker';
import type { Stand } from '@/domain/schema/stand';

import { NESTED, PLACED } from './layout';
import type { LoadedPlan } from './load-plan';

const BOOKKEEPING = ['planId', 'version', 'deleted', 'updatedBy'];
const IDS = ['id', 'standId', 'targetType', 'targetId'];

/** Each record leaves out what its place says already, since a Shapefile cuts a list at 254 bytes. */
function nestedIn(records: PlanRecords, parent: { id: string; updatedAt?: string }): object {
  const briefly = (child: AnyRecord): object =>
    omit(child, BOOKKEEPING, IDS, child.updatedAt === parent.updatedAt ? ['updatedAt'] : []);
  return Object.fromEntries(
    NESTED.flatMap((entity) => {
      const children = records.children(entity, parent.id).map(briefly);
      return children.length > 0 ? [[ENTITIES[entity].bundleKey, children]] : [];
    }),
  );
}

function featureOf(records: PlanRecords, entity: Entity, record: AnyRecord): object {
  const { geometry, lon, lat, ...fields } = record as Stand & Marker;
  return {
    type: 'Feature',
    properties: { ...omit(fields, BOOKKEEPING), entity, ...nestedIn(records, record) },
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
      ...nestedIn(records, { id: plan.id }),
    },
    features: PLACED.flatMap((entity) =>
      (entity === 'stand' ? stands : records.all(entity)).map((record) =>
        featureOf(records, entity, record),
      ),
    ),
  };
  return `${JSON.stringify(collection)}\n`;
}
