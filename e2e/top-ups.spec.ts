import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@voucher/core';
import { expect, expectAccessible, screenshot, test } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const expectText = (page: Page, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('check 03 a top-up of 100,000 won charges 90,000, from an account added on the way', async ({
  page,
  user,
  world,
}) => {
  await page.goto('/top-up');
  await enterAmount(page, 100_000);
  await expectText(page, '90,000원');
  await tap(page, '계좌 등록하고 계속');
  await tap(page, '은행 선택');
  await inspect(page, 'bank-picker');
  await tap(page, 'NH농협은행');
  await page.getByLabel('계좌번호').fill('302-1234-5678-91');
  const toastTop = page.waitForFunction(
    () => document.querySelector('[role="alert"]')?.getBoundingClientRect().top,
  );
  await tap(page, '예금주 확인하고 등록');
  // The toast stays clear of the account and the amount, which fill the upper half.
  expect(await (await toastTop).jsonValue()).toBeGreaterThan(page.viewportSize().height / 2);

  await expectText(page, 'NH농협은행 ****7891');
  await inspect(page, 'top-up');
  await tap(page, '다음');
  await expectText(page, '쓰지 않았다면 7일 안에 취소');
  await inspect(page, 'top-up-review');
  await tap(page, '100,000원 충전하기');
  await enterPassword(page, user.password);
  await expectText(page, '충전했어요');
  await inspect(page, 'top-up-receipt');

  await tap(page, '홈으로');
  await expect(page.getByTestId('balance')).toHaveText('100,000원');
  expect(await world.bankBalance({ bankCode: '011', accountNumber: '3021234567891' })).toBe(
    5_000_000 - 90_000,
  );
});

test('a declined top-up gives its reason, and a retry that the bank leaves pending resolves by itself', async ({
  page,
  user,
  world,
}) => {
  await user.account();
  await world.bankFault('decline', { reason: 'funds' });
  await page.goto('/top-up');
  await enterAmount(page, 50_000);
  await tap(page, '다음');
  await tap(page, '50,000원 충전하기');
  await enterPassword(page, user.password);
  await expectText(page, '계좌의 잔액이 모자라요');
  await inspect(page, 'top-up-failed');

  await world.bankFault('in-progress', { delayMs: 10 * MINUTE_MS });
  await tap(page, '다시 시도');
  await enterPassword(page, user.password);
  await expectText(page, '은행에 확인하고 있어요');
  await inspect(page, 'top-up-pending');
  await world.advance(MINUTE_MS);
  await expectText(page, '충전했어요');
  expect((await user.wallet()).balance).toBe(50_000);
});

test('check 04 an unused top-up from two days ago is cancelled, and the whole charge returns', async ({
  page,
  user,
  world,
}) => {
  const { id } = await user.topUp(100_000);
  await world.advance(2 * DAY_MS);
  await page.goto(`/top-ups/${id}`);
  await tap(page, '충전 취소');
  await tap(page, '90,000원 돌려받기');
  await enterPassword(page, user.password);
  await expectText(page, '입금 완료');
  await inspect(page, 'cancel-result');

  await tap(page, '충전 내역 보기');
  await expectText(page, '취소 완료');
  await expect(page.getByRole('button', { name: '충전 취소' })).toHaveCount(0);
  expect((await user.wallet()).balance).toBe(0);
  expect(await world.bankBalance(await user.account())).toBe(5_000_000);
});

test('check 05 a half-used top-up offers no refund, and says what would open one', async ({
  page,
  user,
  world,
}) => {
  const { id } = await user.topUp(100_000);
  await user.pay(await world.addShop({ name: '중앙떡집' }), 50_000);
  await page.goto(`/top-ups/${id}`);
  await expectText(page, '10,000원을 더 쓰면');
  await expectText(page, '중앙떡집');
  await expect(page.getByRole('button', { name: /환불|취소/ })).toHaveCount(0);
  await inspect(page, 'top-up-detail');

  await page.getByRole('link', { name: '취소·환불 안내' }).click();
  await expectText(page, '27,000원');
  await inspect(page, 'refund-policy');
});

test("a refund to a closed account goes to another, once, though the bank's reply is lost", async ({
  page,
  user,
  world,
}) => {
  const { id } = await user.topUp(100_000);
  const other = await user.addAccount({ bankCode: '088' });
  await user.pay(await world.addShop(), 70_000);
  await world.changeBankAccount(await user.account(), { closed: true });
  await page.goto(`/top-ups/${id}`);
  await tap(page, '환불 신청');
  await expectText(page, '할인받은 10%');
  await inspect(page, 'refund-request');
  await tap(page, '27,000원 돌려받기');
  await enterPassword(page, user.password);
  await expectText(page, '해지된 계좌라 입금하지 못했어요');
  await expectText(page, `신한은행 ${other.maskedNumber}`);
  await inspect(page, 'refund-needs-account');

  await world.bankFault('drop-reply');
  await tap(page, '이 계좌로 받기');
  await expectText(page, '입금 완료');
  expect(await world.bankBalance(other)).toBe(5_027_000);
});
