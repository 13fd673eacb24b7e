import type { BrowserContext } from '@playwright/test';

/** Sets the pages' date, and lets it run. Playwright's own clock would replace their timers too. */
export async function matchClock(context: BrowserContext, time: Date) {
  await context.addInitScript((aheadMs) => {
    const realNow = Date.now;
    Date.now = () => realNow() + aheadMs;
    globalThis.Date = new Proxy(Date, {
      construct: (RealDate, args, target) =>
        Reflect.construct(RealDate, args.length > 0 ? args : [Date.now()], target),
    });
  }, time.getTime() - Date.now());
}
