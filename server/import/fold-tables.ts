import omit from 'lodash/omit';
import partition from 'lodash/partition';

import { ENTITIES, parentOf } from '@/domain/schema/entities';
import { NESTED } from '@/server/export/layout';
import { UserError } from '@/server/user-error';

import { restoreProperties } from './restore-exported';
import type { Properties, Source } from './source';

const LINKS = ['entity', 'id', 'standId', 'targetType', 'targetId'];

/** Lists the rows of an exported GeoPackage's tables in their parents, as the GeoJSON has them. */
export function foldTables(source: Source): Source {
  const plan = source.features.find(({ properties }) => properties.entity === 'plan')?.properties;
  const [rows, features] = partition(
    source.features.filter(({ properties }) => properties !== plan),
    ({ properties }) => NESTED.some((entity) => entity === properties.entity),
  );
  if (!plan && rows.length === 0) return source;

  const lists = new Map<unknown, Record<string, Properties[]>>(
    [plan, ...features.map(({ properties }) => properties)].map((parent) => [parent?.id, {}]),
  );
  for (const { properties } of rows) {
    const entity = properties.entity as (typeof NESTED)[number];
    const { bundleKey } = ENTITIES[entity];
    const parentId = parentOf(entity, properties)?.id;
    const own = parentId && lists.get(parentId);
    if (!own) {
      throw new UserError(
        `Nothing was imported. The row ${properties.id} in ${bundleKey} belongs to ${parentId ?? 'nothing'}, which is not in the file`,
      );
    }
    const names = new Map(Object.keys(properties).map((name) => [name, name]));
    const restored = restoreProperties(entity, properties, { names, isWhole: true });
    (own[bundleKey] ??= []).push(omit(restored.properties, LINKS));
  }
  return {
    plan: plan ? { ...omit(plan, LINKS), ...lists.get(plan.id) } : source.plan,
    features: features.map((feature) => ({
      ...feature,
      properties: { ...feature.properties, ...lists.get(feature.properties.id) },
    })),
  };
}
