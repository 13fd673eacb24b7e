import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/sandbox,apps/console,bench,simulation}/**/*.test.ts'],
    globalSetup: 'apps/sandbox/src/testing/global-setup.ts',
    // Far from Korea, so that a day or a month taken from the machine's own zone shows.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
