/** Readings that come closer together than this may be a backlog. */
const LIVE_GAP_MS = 500;

/**
 * Turns a reading's time, which may be the satellites', into the device's own. Readings whose
 * times keep pace with their arrival are live, so their lag is the device clock's error. A
 * remembered reading does not keep pace, and stays as old as it is.
 */
export function createFixClock(): (timestampMs: number, nowMs: number) => number {
  let clockErrorMs = 0;
  let last: { readonly nowMs: number; readonly lagMs: number } | undefined;
  return (timestampMs, nowMs) => {
    const lagMs = nowMs - timestampMs;
    if (last) {
      const gapMs = nowMs - last.nowMs;
      const keepsPace = Math.abs(lagMs - last.lagMs) < LIVE_GAP_MS;
      if (gapMs >= LIVE_GAP_MS && keepsPace) clockErrorMs = lagMs;
    }
    last = { nowMs, lagMs };
    return Math.min(timestampMs + clockErrorMs, nowMs);
  };
}
