import { z } from 'zod';

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
/** Devices name folders after these. */
const plainNameSchema = z.string().regex(/^[\w-]+$/);

/** A run of zooms from one source. Past `maxZoom` its tiles are enlarged. */
const packageLayerSchema = z.looseObject({
  bbox: boxSchema,
  minZoom: z.number().int(),
  maxZoom: z.number().int(),
  attribution: z.string(),
});
export type PackageLayer = z.infer<typeof packageLayerSchema>;

export const mapPackageSchema = z.looseObject({
  id: plainNameSchema,
  name: z.string(),
  /** Set on a plan's own package; a county has none. */
  planId: z.string().optional(),
  bbox: boxSchema,
  /** Rounded up. */
  sizeMb: z.number().int(),
  sizeBytes: z.number().int().positive(),
  /** Changes when any tile does. In quotes, it is the package's ETag. */
  revision: plainNameSchema,
  /** The ground that the package is for, which is less than its `bbox`. */
  coverage: z.array(boxSchema),
  layers: z.array(packageLayerSchema),
});
export type MapPackage = z.infer<typeof mapPackageSchema>;

export type MapPackageState = 'notDownloaded' | 'downloading' | 'paused' | 'ready' | 'failed';
