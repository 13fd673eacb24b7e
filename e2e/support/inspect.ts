import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const SETTLING_MS = 20_000;

/** Runs in the page. Half-faded text fails the contrast check, so it also tells if anything moved. */
async function runAxe() {
  const isAnimating = () =>
    document
      .getAnimations()
      .some((each) => each.playState === 'running' && each.effect?.getTiming().iterations === 1);
  const nextFrame = () => new Promise(requestAnimationFrame);
  while (isAnimating()) await nextFrame();

  let hasMoved = false;
  const observer = new MutationObserver(() => (hasMoved = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
  });
  // Toasts and sheets are animated by script, which shows only at the next frames.
  if (violations.length > 0) await nextFrame().then(nextFrame);
  observer.disconnect();

  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  return { found, hasMoved: hasMoved || isAnimating() };
}

/** Fails if axe finds a violation in what the page shows, once it has come to rest. */
export async function expectAccessible(page: Page) {
  // Evaluated, since a Content-Security-Policy would refuse a script tag.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const giveUpAt = Date.now() + SETTLING_MS;
  let result = await page.evaluate(runAxe);
  while (result.found.length > 0 && result.hasMoved && Date.now() < giveUpAt)
    result = await page.evaluate(runAxe);
  expect(result.found, 'accessibility violations').toEqual([]);
}

/** Saves a picture of the page, if SCREENSHOTS names a folder. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`), animations: 'disabled' });
}
