import { z } from 'zod';

/**
 * A point in a plan's history. A restored server may issue a version again, but never at the
 * same millisecond, so the pair cannot recur.
 */
export const pointSchema = z.object({
  version: z.number().int().min(0),
  /** Null before the plan's first action. Absent if the first release gave or stored the point. */
  changedAt: z.string().max(40).nullish(),
});
export type Point = z.infer<typeof pointSchema>;

export const pointOf = ({ version, changedAt }: Point): Point => ({ version, changedAt });

export const isSamePoint = (a: Point, b: Point): boolean =>
  a.version === b.version && a.changedAt === b.changedAt;

/** The furthest point in a plan that a device has heard of. */
export const reachedSchema = pointSchema.extend({ planId: z.string().max(100) });
export type Reached = z.infer<typeof reachedSchema>;

/** Carries `Reached` as JSON. A server that lacks the point answers 409, and does nothing else. */
export const REACHED_HEADER = 'plan-reached';

/**
 * How a device's copy stands to the server. `restored`: the server has lost the point reached.
 * `lost`: it has lost the plan, or that the planner had it.
 */
export const standingSchema = z.object({
  standing: z.enum(['held', 'restored', 'unassigned', 'lost']),
});
export type Standing = z.infer<typeof standingSchema>['standing'];
