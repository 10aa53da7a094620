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
