import { openConsole } from './support/console';
import { expect, expectAccessible, screenshot, signIn, test } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

test('a large gift from a new device is under review until the operator releases it', async ({
  page,
  world,
  newPage,
}) => {
  const [sender, friend] = [await world.signUp({ name: '김영희' }), await world.signUp()];
  await sender.topUp(300_000);
  await signIn(page, await world.signIn(sender));
  await page.goto(`/gift?name=${friend.name}&phone=${friend.phone}`);
  await enterAmount(page, 300_000);
  await page.getByRole('button', { name: '다음' }).click();
  await page.getByRole('button', { name: '홍길동님께 300,000원 보내기' }).click();
  await enterPassword(page, sender.password);
  await expect(page.getByRole('heading', { name: '선물을 검토 중이에요' })).toBeVisible();
  expect((await friend.wallet()).balance).toBe(0);

  const office = await newPage();
  await office.setViewportSize({ width: 1280, height: 800 });
  await openConsole(office, world, 'holds');
  await expect(office.getByRole('cell', { name: '새 기기에서 30만 원 이상 선물' })).toBeVisible();
  await expectAccessible(office);
  await screenshot(office, 'fraud-queue');
  await office.getByRole('link', { name: '김영희 님의 보류 건 열기' }).click();
  await expect(office.getByRole('table', { name: '최근 활동' })).toContainText('충전');
  await expectAccessible(office);
  await screenshot(office, 'fraud-hold');
  await screenshot(page, 'gift-held');
  await office.getByRole('button', { name: '승인' }).click();
  await office.getByRole('dialog').getByRole('button', { name: '승인' }).click();

  await expect(office.getByRole('status')).toContainText('승인했어요');
  await expect(page.getByRole('heading', { name: '선물을 전달했어요' })).toBeVisible();
  expect((await friend.wallet()).balance).toBe(300_000);
});
