import type { Page } from '@playwright/test';
import { MINUTE_MS, koreanMonth, monthPeriod } from '@voucher/core';
import { expect, expectAccessible, screenshot, signIn, test } from './support/fixtures';

test.use({ language: 'en' });

const rows = (page: Page) => page.getByRole('button', { name: /₩/ });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

test('History filters by type, place and month, and a row opens its detail', async ({
  page,
  user,
  world,
}) => {
  const shop = await world.addShop({ name: 'Rice Cakes' });
  const stranger = await world.signUp({ name: '박철수' });
  await user.topUp(100_000);
  await world.setTime(monthPeriod(koreanMonth(world.now())).end);
  await user.pay(shop, 12_000);
  await user.gift({ name: 'Wrong Name', phone: stranger.phone }, 20_000);
  const { id } = await user.topUp(50_000);
  await user.call('POST /top-ups/:id/cancel', { params: { id }, body: user.money() });

  await page.goto('/history');
  await expect(rows(page)).toHaveCount(5);
  await expectAccessible(page);
  await screenshot(page, 'history');

  await choose(page, 'Gift');
  await expect(rows(page)).toHaveText([/Wrong Name.*Returned₩20,000/]);
  await expect(page.getByText('₩20,000')).toHaveCSS('text-decoration-line', 'line-through');
  await choose(page, 'Refund');
  await expect(rows(page)).toHaveText([/Top-up cancel.*₩45,000 to bank/]);

  await choose(page, 'All');
  await choose(page, 'Offline');
  // The payment was made in the first minute of the month in Korea, whatever the phone's zone.
  await expect(rows(page)).toHaveText([/Rice Cakes12:0\d AM.*−₩12,000/]);
  await choose(page, 'Online');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await screenshot(page, 'history-no-match');
  await page.getByRole('button', { name: 'Show everything' }).click();

  await page.getByRole('button', { name: 'Month: All months' }).click();
  await expectAccessible(page);
  await screenshot(page, 'history-months');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await expect(rows(page)).toHaveText([/\+₩100,000Paid ₩90,000/]);

  await rows(page).click();
  await expect(page).toHaveURL(/top-ups\/[\w-]{36}$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows(page)).toHaveCount(1);
});

test('scrolling History reaches rows beyond the first page', async ({ page, world }) => {
  const user = await world.signUp();
  const shop = await world.addShop();
  await user.topUp(100_000);
  for (let index = 1; index <= 35; index++) {
    // Spaced out, so that the fraud rule holds none of them.
    await world.advance(3 * MINUTE_MS);
    await user.pay(shop, index);
  }

  // Only now, since the tokens have rotated while the clock moved.
  await signIn(page, user);
  await page.goto('/history');
  await expect(rows(page).first()).toContainText('−₩35');
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('+₩100,000')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
});
