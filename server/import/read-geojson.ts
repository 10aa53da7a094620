import { z } from 'zod';

import { describeIssues } from '@/domain/schema/payload';
import { messageOf, UserError } from '@/server/user-error';

import { partsOf } from './geometry-parts';
import { columnsOf, type Layer, type Source } from './source';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

export const planSchema = z
  .looseObject({ propertyDesignation: z.string().optional(), ownerRef: z.string().optional() })
  .optional();

const collectionSchema = z.object({
  features: z.array(featureSchema),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  plan: planSchema,
});

function parseJson(text: string): { type?: unknown; crs?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(`The file is not valid JSON: ${messageOf(error).replace(/\s+/g, ' ')}`);
  }
}

/** Not through GDAL, which takes several times as long and turns a plan's lists into text. */
export function readGeoJson(text: string): Source & Pick<Layer, 'system'> {
  const json = parseJson(text);
  const collection = collectionSchema.safeParse(
    json?.type === 'Feature' ? { features: [json], crs: json.crs } : json,
  );
  if (!collection.success) {
    throw new UserError(
      `The file is not a GeoJSON FeatureCollection: ${describeIssues(collection.error)}`,
    );
  }
  const { features, crs, plan } = collection.data;
  return {
    features: features.map(({ properties, geometry }) => ({
      properties: properties ?? {},
      geometry,
    })),
    system: crs?.properties.name,
    plan,
  };
}

/** A layer of features that are already in memory. */
export function layerOf(name: string, source: Source & Pick<Layer, 'system'>): Layer {
  return {
    name,
    hasPolygons: source.features.some(({ geometry }) => partsOf(geometry, 'Polygon').length > 0),
    columns: columnsOf(source.features),
    system: source.system,
    read: async () => source,
  };
}
