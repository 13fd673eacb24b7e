import { expect, expectAccessible, screenshot, test } from './support/fixtures';

test.use({ demoData: true, language: 'en', viewport: { width: 1440, height: 900 } });

test('a newcomer pays a demo shop without leaving the sandbox page', async ({ page, world }) => {
  await page.goto('/sandbox');
  const app = page.frameLocator('iframe');
  const tap = async (keys: string) => {
    for (const name of keys) await app.getByRole('button', { name, exact: true }).last().click();
  };

  await page.getByRole('button', { name: 'Sign in: 김데모' }).click();
  await expect(app.getByTestId('balance')).toContainText('150,800');
  await expect(page.getByRole('log')).toContainText(await world.smsCode('01000000001'));
  await expectAccessible(page);
  await screenshot(page, 'sandbox-en');

  await page.getByRole('button', { name: '할매빈대떡' }).click();
  await page.getByRole('button', { name: 'Pay in the app' }).click();
  await expect(app.getByRole('heading', { name: '할매빈대떡' })).toBeVisible();
  await tap('8800');
  await app.getByRole('button', { name: 'Pay ₩8,800' }).click();
  await expect(app.getByTestId('password-pad')).toBeVisible();
  await tap('258014');
  await expect(app.getByRole('heading', { name: 'Paid', exact: true })).toBeVisible();

  await page.getByRole('button', { name: '한국어' }).click();
  await expect(app.getByTestId('balance')).toContainText('142,000원');
  await screenshot(page, 'sandbox-ko');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: '앱에서 결제하기' }).click();
  await expect(page.locator('iframe')).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('button', { name: '응답 유실' }).click();
  await expect(page.getByRole('button', { name: '응답 유실', pressed: true })).toBeVisible();
  await page.getByRole('button', { name: '+1시간' }).click();
  await expect.poll(() => world.sandbox.data.state.clockOffsetMs).toBe(3_600_000);
});
