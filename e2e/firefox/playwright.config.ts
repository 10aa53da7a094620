import { defineConfig } from '@playwright/test';

import browserTests from '../playwright.config';

/** Playwright only runs these. Puppeteer drives the installed Firefox. */
export default defineConfig(browserTests, {
  tsconfig: '../../tsconfig.json',
  outputDir: '../../test-results/firefox',
  testMatch: '*.firefox.ts',
  timeout: 300_000,
});
