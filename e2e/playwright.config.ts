import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/browser-path';

export default defineConfig({
  tsconfig: '../tsconfig.json',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
