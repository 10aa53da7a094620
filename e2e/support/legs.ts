import { at } from '@/domain/testing/fixtures';
import { STEP_M } from '@/domain/walk/step-detector';

/** A browser position that a test moves along, a stride and five seconds at a time. */
export function installLegs() {
  const realNow = Date.now;
  const ask = () => new Promise((resolve) => (window.answerWith = resolve));
  const setTimer = window.setTimeout;
  let skippedMs = 0;
  Date.now = () => realNow() + skippedMs;
  window.setTimeout = (task, ms, ...rest) => setTimer(task, ms === 1000 ? 0 : ms, ...rest);
  navigator.geolocation.getCurrentPosition = (done) => void ask().then(done);
  window.walkThrough = async (positions) => {
    for (const [longitude, latitude] of positions) {
      while (!window.answerWith) await new Promise((resolve) => setTimer(resolve, 1));
      const answer = window.answerWith;
      window.answerWith = undefined;
      skippedMs += 5000;
      answer({ coords: { longitude, latitude, accuracy: 5 }, timestamp: Date.now() });
    }
  };
}

/** At exactly STEP_M, a millisecond's jitter would decide whether the last fix counts. */
const STRIDE_M = STEP_M * 1.25;

export function walk(page, ...corners) {
  const positions = corners.slice(1).flatMap(([x, y], index) => {
    const [fromX, fromY] = corners[index];
    const count = Math.round(Math.hypot(x - fromX, y - fromY) / STRIDE_M);
    return Array.from({ length: count + 1 }, (_, step) =>
      at(fromX + ((x - fromX) * step) / count, fromY + ((y - fromY) * step) / count),
    );
  });
  return page.evaluate((each) => window.walkThrough(each), positions);
}
