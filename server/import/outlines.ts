import { z } from 'zod';

import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { describeViolation } from '@/domain/rules/violation';
import type { Polygon, Position } from '@/domain/schema/polygon';

import type { ToDegrees } from './source';

/** Heights and measures follow the first two numbers. */
const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const ringsSchema = z.array(z.array(positionSchema).min(1)).min(1);
const partsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema.transform((rings) => [rings]) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);
const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

function describeMismatch(geometry: unknown, wanted: string): string {
  const type = (geometry as { type?: unknown } | null | undefined)?.type;
  if (!type) return 'It has no geometry';
  return String(type).endsWith(wanted) && type !== 'MultiPoint'
    ? `Its ${wanted} is empty, or has coordinates that are not pairs of numbers`
    : `Its geometry is a ${type}, not a ${wanted}`;
}

function describeFault(outline: Polygon): string | undefined {
  const found = findOutlineFault(outline);
  if (!found) return undefined;
  const hint =
    found.fault === 'outsideSweden' ? '. East must come before north, in the declared system' : '';
  return describeViolation({ rule: 'outline', entityId: '', ...found }) + hint;
}

/** One sound outline per part of the geometry, or what is wrong with it. */
export function readOutlines(geometry: unknown, toDegrees: ToDegrees): Polygon[] | string {
  const parts = partsSchema.safeParse(geometry);
  if (!parts.success) return describeMismatch(geometry, 'Polygon');
  const outlines = parts.data.coordinates.map((rings): Polygon => ({
    type: 'Polygon',
    coordinates: rings.map((ring) => ring.map(([x, y]) => toDegrees([x, y]))),
  }));
  return outlines.map(describeFault).find(Boolean) ?? outlines;
}

export function readPoint(geometry: unknown, toDegrees: ToDegrees): Position | string {
  const point = pointSchema.safeParse(geometry);
  if (!point.success) return describeMismatch(geometry, 'Point');
  const [x, y] = point.data.coordinates;
  return toDegrees([x, y]);
}
