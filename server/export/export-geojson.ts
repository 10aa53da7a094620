import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { PlanRecords } from '@/domain/records/plan-records';
import { ENTITIES, type AnyRecord, type Entity } from '@/domain/schema/entities';

import { BOOKKEEPING, NESTED, PLACED, placeOf, PLAN_FIELDS } from './layout';
import type { LoadedPlan } from './load-plan';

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
  return {
    type: 'Feature',
    properties: {
      ...omit(record, BOOKKEEPING, 'geometry', 'lon', 'lat'),
      entity,
      ...nestedIn(records, record),
    },
    geometry: placeOf(entity, record),
  };
}

/** All of a plan's records, in the form that the import reads back. */
export function exportGeoJson({ plan, records, stands }: LoadedPlan): string {
  const collection = {
    type: 'FeatureCollection',
    plan: {
      ...pick(plan, PLAN_FIELDS),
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
