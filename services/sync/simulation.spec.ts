import range from 'lodash/range';

import { runSeed } from '@/services/testing/simulation/run-seed';

const SEEDS_PER_TEST = 30;
const FIRST_SEEDS = range(1, process.env.LONG_RUNS ? 300 : 2, SEEDS_PER_TEST);

it.each(FIRST_SEEDS)(
  `holds every invariant for ${SEEDS_PER_TEST} seeds from %i`,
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
  for (let seed = 1; seed <= (process.env.LONG_RUNS ? 10 : 3); seed++)
    expect(await runSeed(seed, -3e11)).toEqual(await runSeed(seed));
});
