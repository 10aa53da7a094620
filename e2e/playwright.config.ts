import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/browser-path';

const FLAGS = [
  '--disable-gpu',
  // A page lives for seconds here, too short for optimised code to pay back.
  '--js-flags=--max-opt=1 --liftoff-only',
  // The next test's page then finds its process running.
  '--renderer-process-limit=1',
  '--disable-site-isolation-trials',
];

export default defineConfig({
  tsconfig: '../tsconfig.json',
  outputDir: '../test-results',
  fullyParallel: true,
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  // A test waits for frames and timers a third of the time.
  workers: '150%',
  reporter: 'list',
  // The other stages of `npm test` run meanwhile, and the first base map takes seconds to draw.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...FLAGS] },
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
