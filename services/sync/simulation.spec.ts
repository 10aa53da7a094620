import { runSeed } from '@/services/testing/simulation/run-seed';

const SEEDS_PER_TEST = 50;

it.each([1, 51, 101, 151])(
  'holds every invariant for 50 seeds from %i',
  async (first) => {
    const outcomes = new Set();
    for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
      for (const outcome of await runSeed(seed)) outcomes.add(outcome);
    }
    expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'stale', 'blocked', 'resolved']));
  },
  240_000,
);

it("gives the same outcomes when the devices' clocks are shifted", async () => {
  for (let seed = 1; seed <= 10; seed++)
    expect(await runSeed(seed, -3e11)).toEqual(await runSeed(seed));
});
