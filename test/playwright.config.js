import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from '../dev/browser/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../build/e2e',
  globalSetup: '../dev/scripts/webBuild.js',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on a second try is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
