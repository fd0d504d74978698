import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';
import { PREVIEW_URL } from './e2e/support/environment';

// Tests and seeds compute local times in the same zone as the browser.
process.env.TZ = PHONE_CONTEXT_OPTIONS.timezoneId;

const isCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: isCi,
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    // Outlasts a toast, which can cover the target for 7 s.
    actionTimeout: 30_000,
    navigationTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx e2e/support/server/main.ts',
    url: PREVIEW_URL,
    timeout: 360_000,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 3_000 },
  },
});
