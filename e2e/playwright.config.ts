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
  forbidOnly: !!process.env.CI,
  // A test waits for frames and timers a third of the time.
  workers: '150%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...FLAGS] },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
