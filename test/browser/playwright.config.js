import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from '../support/chromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../support/webBuild.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    // Not the school's zone, so that a time shown in the device's own is caught.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: launchOptions(),
  },
});
