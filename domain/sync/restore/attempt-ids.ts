// A receipt is for good, so each attempt needs ids of its own. They are the first ones with a
// count added, by which an action is known in the history whoever sent it, and in which attempt.

export const firstIdOf = (id: string): string => id.split('~')[0];

export function nextIdOf(id: string): string {
  const [first, count = 0] = id.split('~');
  return `${first}~${Number(count) + 1}`;
}
