import { openConsole } from './support/console';
import { expect, expectAccessible, screenshot, test } from './support/fixtures';

test("an operator's announcement and a payment alert reach the inbox, and a tap opens the payment", async ({
  page,
  user,
  world,
  newPage,
}) => {
  await user.topUp(10_000);
  await user.call('POST /notifications/read');
  await user.pay(await world.addShop(), 3000);

  const office = await newPage();
  await office.setViewportSize({ width: 1200, height: 800 });
  await openConsole(office, world, 'announcements');
  await office.getByRole('button', { name: '새 알림 쓰기' }).click();
  await office.getByLabel('내용 (한국어)').fill('<b>추석</b> 연휴에도 결제할 수 있어요.');
  await expectAccessible(office);
  await screenshot(office, 'announcement-form');
  await office.getByRole('button', { name: '모두에게 보내기' }).click();
  await expect(office.getByRole('row', { name: /추석/ })).toContainText('보냄');
  await screenshot(office, 'announcements');

  await page.goto('/');
  await page.getByRole('button', { name: '알림, 안 읽음 2' }).click();
  await expect(page.getByRole('button', { name: /<b>추석<\/b>.*새 알림/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'inbox');

  await page.getByRole('button', { name: /3,000원.*새 알림/ }).click();
  await expect(page).toHaveURL(/\/payments\//);
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page.getByText('새 알림')).toHaveCount(1);
  await page.getByRole('button', { name: '모두 읽음' }).click();
  await expect(page.getByText('새 알림')).toHaveCount(0);
});
