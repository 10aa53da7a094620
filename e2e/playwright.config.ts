import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/browser-path';

/** A page lives for seconds here, too short for optimised code to pay back. */
const SHORT_LIFE_FLAGS = ['--disable-gpu', '--js-flags=--max-opt=1 --liftoff-only'];

export default defineConfig({
  tsconfig: '../tsconfig.json',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { ...launchOptions, args: [...launchOptions.args, ...SHORT_LIFE_FLAGS] },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
