import type * as Native from './crashReports';

// The web build is a demonstration, and contacts no outside host.
export const crashReports: typeof Native.crashReports = { start() {}, report() {} };
