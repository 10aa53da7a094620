import { defineConfig } from '@playwright/test';

import browserTests from '../playwright.config';

/** Tests of what `npm run build:phones` exports. */
export default defineConfig(browserTests, {
  tsconfig: '../../tsconfig.json',
  outputDir: '../../test-results/phones',
  testMatch: '*.phone.ts',
  use: { hasTouch: true },
});
