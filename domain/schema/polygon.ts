import { z } from 'zod';

/** Longitude, latitude. */
export type Position = [number, number];
/** Closed: the last position repeats the first. */
export type Ring = Position[];

export const positionSchema = z
  .array(z.number())
  .min(2)
  .max(3)
  .transform((position): Position => [position[0], position[1]]);

/** The shape of a GeoJSON polygon. Whether it makes a sound outline is a rule of its own. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(positionSchema)).min(1),
});
export type Polygon = z.infer<typeof polygonSchema>;
