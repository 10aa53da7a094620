import countBy from 'lodash/countBy';

import { runSeed } from './run-seed';

/** `npm run simulate -- [COUNT] [FIRST_SEED]` */
async function main([count = 10_000, first = 1]) {
  const outcomes = [];
  let failures = 0;
  for (let seed = first; seed < first + count; seed++) {
    await runSeed(seed).then(
      (trace) => outcomes.push(...trace),
      (error) => {
        failures += 1;
        console.error(count === 1 ? error : error.message.split('\n')[0]);
      },
    );
  }
  console.log(`${count - failures} of ${count} seeds passed`, countBy(outcomes));
  process.exitCode = failures > 0 ? 1 : 0;
}

void main(process.argv.slice(2).map(Number));
