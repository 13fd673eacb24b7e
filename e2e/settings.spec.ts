import { expect, expectAccessible, screenshot, test } from './support/fixtures';

test('Settings explains the permissions, and a chosen language lasts and reaches the server', async ({
  page,
  context,
  user,
}) => {
  await context.grantPermissions(['geolocation']);
  await page.goto('/settings');
  await expect(page.getByText(user.name, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'settings');

  const promotions = page.getByRole('switch', { name: '혜택 알림' });
  await expect(promotions).not.toBeChecked();
  await promotions.click();
  await expect(promotions).toBeChecked();
  expect(await user.call('GET /me/notification-settings')).toEqual({ promoPushes: true });

  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect.poll(async () => (await user.call('GET /me')).language).toBe('en');
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  await page.getByRole('button', { name: 'Permissions' }).click();
  const location = page.getByRole('heading', { name: 'Location (optional)' }).locator('../../..');
  await expect(location).toContainText('Allowed');
  await expect(location).toContainText('Without it, search by district.');
  await expectAccessible(page);
  await screenshot(page, 'permissions');
});

test('signing out ends the tokens on the server and wipes the saved data', async ({
  page,
  user,
  world,
}) => {
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await user.topUp(70_000);
  await page.goto('/');
  await expect.poll(saved).toContain('70000');

  await page.getByRole('tab', { name: '설정' }).click();
  await page.getByRole('button', { name: '로그아웃' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
  await expect(page.getByLabel('휴대폰 번호', { exact: true })).toBeVisible();

  for (const secret of ['70000', user.name, user.phone, user.tokens.refreshToken])
    expect(await saved()).not.toContain(secret);
  const refresh = await world.send('POST /auth/refresh', { body: user.tokens });
  expect(refresh.status).toBe(401);

  await page.goto('/history');
  await expect(page.getByLabel('휴대폰 번호', { exact: true })).toBeVisible();
});
