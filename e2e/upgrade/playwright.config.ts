import { defineConfig } from '@playwright/test';

import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  tsconfig: '../../tsconfig.json',
  outputDir: '../../test-results/upgrade',
  testMatch: '*.upgrade.ts',
  // The first run installs and builds the earlier release.
  timeout: 900_000,
});
