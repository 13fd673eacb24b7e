import { defineConfig } from '@playwright/test';
import { chromiumPath } from '@voucher/sandbox/testing/programs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: ['./e2e/support/global-setup.ts', './apps/sandbox/src/testing/global-setup.ts'],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Not Korea's zone, so that a time shown in the phone's own zone is caught.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
