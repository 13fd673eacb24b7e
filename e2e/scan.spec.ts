import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumPath } from '@voucher/sandbox/testing/programs';
import { writeQrVideo } from './support/camera';
import { expect, expectAccessible, screenshot, test } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

// Chromium opens the file each time the camera starts.
const VIDEO = join(tmpdir(), `voucher-camera-${process.pid}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`],
  },
});
test.beforeEach(() => writeQrVideo(VIDEO, 'https://example.com/menu'));
test.afterEach(() => rm(VIDEO));

test('check 01 scanning a shop with an empty balance says so, and makes no payment', async ({
  page,
  user,
  world,
}) => {
  const shop = await world.addShop();
  await writeQrVideo(VIDEO, shop.qrCode);
  await page.goto('/');
  await page.getByRole('tab', { name: 'QR 결제' }).click();

  await expect(page.getByRole('heading', { name: shop.name })).toBeVisible();
  await expect(page.getByText('잔액이 부족해요')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'pay-empty');
  expect((await user.call('GET /history', { query: {} })).items).toEqual([]);

  await page.getByRole('button', { name: '충전하기' }).click();
  await expect(page).toHaveURL(/top-up/);
});

test('a foreign QR is turned down, and a shop QR is paid with the amount, one tap and the password', async ({
  page,
  user,
  world,
}) => {
  const shop = await world.addShop({
    name: '중앙떡집',
    promotions: [{ benefitType: 'PercentOff', value: 10 }],
  });
  await user.topUp(50_000);
  await page.goto('/pay');
  await expect(page.getByText('시장상품권 QR이 아니에요')).toBeVisible();
  await screenshot(page, 'pay-scan');
  await expectAccessible(page);

  await page.getByRole('button', { name: '닫기' }).click();
  await writeQrVideo(VIDEO, shop.qrCode);
  await page.reload();
  await page.getByRole('tab', { name: 'QR 결제' }).click();
  await enterAmount(page, 12_000);
  await expectAccessible(page);
  await screenshot(page, 'pay-price');
  await page.getByRole('button', { name: '10,800원 결제하기' }).click();
  await expect(page.getByText('12,000원에서 1,200원 할인')).toBeVisible();
  await expectAccessible(page);
  await enterPassword(page, user.password);

  await expect(page.getByRole('heading', { name: '결제 완료' })).toBeVisible();
  await expect(page.getByText('중앙떡집')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'pay-result');
  expect((await user.wallet()).balance).toBe(39_200);
});
