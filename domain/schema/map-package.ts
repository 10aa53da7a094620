import { z } from 'zod';

/** What the layer without a name is called, in any language. */
export const STANDARD_LAYER = 'Standard';
/** The overview ends here: its data can be a kilometre off, which at this zoom is three pixels. */
export const OVERVIEW_MAX_ZOOM = 8;

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
/** Devices name folders after these. */
const plainNameSchema = z.string().regex(/^[\w-]+$/);

/** A run of zooms from one source. Past `maxZoom` its tiles are enlarged. */
const packageLayerSchema = z.looseObject({
  bbox: boxSchema,
  minZoom: z.number().int(),
  maxZoom: z.number().int(),
  attribution: z.string(),
  /** What a planner chooses it by. The standard layer and the overview have none. */
  name: z.string().optional(),
  /** Where its `z/x/y` files lie in the package, if not at the top. */
  folder: plainNameSchema.optional(),
  /** A photo, on which outlines need light colours. */
  isDark: z.boolean().optional(),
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
