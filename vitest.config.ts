import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/sandbox,apps/console,bench,simulation}/**/*.test.ts'],
    globalSetup: ['apps/sandbox/src/testing/global-setup.ts', 'scripts/vitest-setup.ts'],
    // Each file has its own server and database, so the modules need not be loaded anew for each.
    isolate: false,
    // Far from Korea, so that a day or a month taken from the machine's own zone shows.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
