import type { Plan } from './plan';

/** Rises with each release that adds an entity or a value, which an older peer would refuse. */
export const API_LEVEL = 2;

/** The app names its level in this header. A server that can no longer serve it answers 426. */
export const API_LEVEL_HEADER = 'api-level';

export type Side = 'app' | 'server';

/** Which of the two is from the earlier release, going by what the server said with the plan. */
export function olderSideOf({ apiLevel = 1 }: Plan): Side | undefined {
  if (apiLevel === API_LEVEL) return undefined;
  return apiLevel < API_LEVEL ? 'server' : 'app';
}
