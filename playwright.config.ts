import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  outputDir: '.data/journeys',
  globalSetup: './test/journeys/globalSetup.ts',
  fullyParallel: true,
  workers: availableParallelism(),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
