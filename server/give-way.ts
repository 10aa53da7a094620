import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 10;
let sliceEnd = 0;

/**
 * Lets other requests run, once a slice of time is used up. On a busy server each turn is long,
 * so giving way after every tile would starve a download.
 */
export async function giveWay(): Promise<void> {
  if (performance.now() < sliceEnd) return;
  await nextTurn();
  sliceEnd = performance.now() + SLICE_MS;
}
