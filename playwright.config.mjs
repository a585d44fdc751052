import { defineConfig } from '@playwright/test';
import { PHONE_VIEWPORT, getLaunchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
