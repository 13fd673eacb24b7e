import { randomUUID } from 'node:crypto';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Language } from '@voucher/core';
import { signedInStorage } from '@voucher/sandbox/app-storage';
import { SITES } from '@voucher/sandbox/cli/sites';
import type { Device, User } from '@voucher/sandbox/client/index';
import { createMigratedDatabase } from '@voucher/sandbox/testing/postgres';
import { START_TIME, startWorld, type World } from '@voucher/sandbox/testing/world';
import { matchClock } from './clock';

export { expect };
export { newPhone, type User } from '@voucher/sandbox/client/index';
export { expectAccessible, screenshot } from './inspect';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };
const LOCAL_HOSTS = ['', 'localhost', '127.0.0.1'];

interface Fixtures {
  language: Language;
  demoData: boolean;
  /** A sandbox of this test's own, whose clock runs from `START_TIME`. Its books are audited when the test ends. */
  world: World;
  /** A new user, signed in on `page`, which has not been opened yet. */
  user: User;
  /** Another phone, or an operator's browser. */
  newPage: (signedIn?: Device) => Promise<Page>;
  /** Fails the test if the context's pages throw, or contact an outside host. */
  guard: (context: BrowserContext) => void;
}

/** Makes the browser the device that `device` signed in on. Call it before the app is opened. */
export async function signIn(page: Page, device: Device) {
  // Once only, so that a sign-out or a token refresh outlasts a reload.
  await page.context().addInitScript(
    ([marker, saved]) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(marker)) return;
      for (const [key, value] of Object.entries(saved)) localStorage.setItem(key, value);
      localStorage.setItem(marker, 'true');
    },
    [`seeded.${randomUUID()}`, signedInStorage(device)] as const,
  );
}

export const test = base.extend<Fixtures>({
  language: ['ko', { option: true }],
  demoData: [false, { option: true }],
  locale: ({ language }, use) => use(LOCALES[language]),
  baseURL: ({ world }, use) => use(world.url),

  async world({ demoData }, use) {
    const databaseUrl = await createMigratedDatabase();
    const world = await startWorld({
      databaseUrl,
      demoData,
      sites: SITES,
      backgroundJobs: true,
      startsAt: START_TIME,
      gatewayTimeoutMs: 15_000,
    });
    await use(world);
    await world.sandbox.jobs.stop();
    const problems = await world.auditProblems().finally(world.close);
    expect(problems, 'the audit').toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async guard({}, use) {
    const faults: string[] = [];
    await use((context) => {
      context.on('weberror', (event) => faults.push(`A page threw ${event.error().stack}`));
      context.on('request', (request) => {
        if (!LOCAL_HOSTS.includes(new URL(request.url()).hostname))
          faults.push(`A page contacted ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  async context({ context, guard, world }, use) {
    guard(context);
    await matchClock(context, world.now());
    await use(context);
  },

  async user({ world, page }, use) {
    const user = await world.signUp();
    await signIn(page, user);
    await use(user);
  },

  async newPage({ browser, guard, world }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (signedIn) => {
      const context = await browser.newContext({ baseURL: world.url });
      contexts.push(context);
      guard(context);
      await matchClock(context, world.now());
      const page = await context.newPage();
      if (signedIn) await signIn(page, signedIn);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
