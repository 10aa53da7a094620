import { z } from 'zod';

import { describeIssues } from '@/domain/schema/payload';
import { messageOf, UserError } from '@/server/user-error';

import { systemNamed, undeclaredSystem } from './coordinate-system';
import type { Source } from './source';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const collectionSchema = z.object({
  features: z.array(featureSchema),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  plan: z
    .looseObject({ propertyDesignation: z.string().optional(), ownerRef: z.string().optional() })
    .optional(),
});

function parseJson(bytes: Uint8Array, encoding: string): unknown {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return JSON.parse(decoder.decode(bytes));
  } catch (error) {
    throw new UserError(
      (error as Error).name === 'SyntaxError'
        ? `The file is not valid JSON: ${messageOf(error).replace(/\s+/g, ' ')}`
        : `The file is not ${decoder.encoding} text. Name its encoding, as in --encoding windows-1252`,
    );
  }
}

export function readGeoJson(bytes: Uint8Array, encoding = 'utf-8'): Source {
  const collection = collectionSchema.safeParse(parseJson(bytes, encoding));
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
    toDegrees: crs
      ? systemNamed(crs.properties.name)
      : undeclaredSystem('Save it with a "crs" such as EPSG:3006, or in WGS84'),
    plan,
  };
}
