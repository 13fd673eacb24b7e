import { expect, expectAccessible, screenshot, test } from './support/fixtures';

const AS_OF = /\d+월 \d+일 오[전후] \d+:\d\d 기준 정보예요/;

test('offline, balance and history stay readable as of a time, also after a cold start', async ({
  page,
  context,
  user,
  world,
}) => {
  const shop = await world.addShop({ name: '중앙떡집' });
  await user.topUp(100_000);
  await user.pay(shop, 12_000);
  const balance = page.getByTestId('balance');
  const asOf = page.getByText(AS_OF).filter({ visible: true });
  const payment = page.getByRole('button', { name: /중앙떡집.*−12,000원/ });

  async function expectSavedHome() {
    await expect(balance).toHaveText('88,000원');
    await expect(asOf).toBeVisible();
    await expect(page.getByText('인터넷에 연결되면 충전, 결제, 선물을')).toBeVisible();
    for (const name of ['충전', '결제', '선물'])
      await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }

  await page.goto('/');
  await expect(payment).toBeVisible();
  await expect(asOf).toBeHidden();
  await page.waitForFunction(() => /88000.*중앙떡집|중앙떡집.*88000/.test(localStorage.queryCache));

  await context.setOffline(true);
  await expectSavedHome();
  await expectAccessible(page);
  await screenshot(page, 'offline-home');
  await user.pay(shop, 3000);

  // A phone has the app installed, so only the API is out of reach.
  await context.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await expectSavedHome();

  await page.getByRole('tab', { name: '내역' }).click();
  await expect(page.getByRole('heading', { name: '이용 내역' })).toBeVisible();
  await expect(payment).toBeVisible();
  await expect(asOf.first()).toBeVisible();
  await screenshot(page, 'offline-history');
  await page.getByRole('radio', { name: '선물' }).click();
  await expect(page.getByText('인터넷에 연결되면 바로 보여 드릴게요.')).toBeVisible();

  await page.getByRole('tab', { name: '홈' }).click();
  await context.unroute('**/api/**');
  await expect(balance).toHaveText('85,000원');
  await expect(asOf).toHaveCount(0);
  await expect(page.getByRole('button', { name: '충전', exact: true })).toBeEnabled();
});
