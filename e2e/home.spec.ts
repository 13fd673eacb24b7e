import { expect, expectAccessible, screenshot, test } from './support/fixtures';

test('an open Home follows the wallet, and keeps a hidden balance hidden', async ({
  page,
  user,
  world,
}) => {
  const balance = page.getByTestId('balance');
  await page.goto('/');
  await expect(balance).toHaveText('0원');
  await expect(page.getByText('아직 이용 내역이 없어요')).toBeVisible();
  await expect(page.getByText('지금 충전하면 10% 할인')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-new');

  const friend = await world.signUp({ name: '김영희' });
  await friend.topUp(50_000);
  await user.topUp(100_000);
  await friend.gift(user, 30_000, '생신 축하드려요');
  await user.pay(await world.addShop({ name: '중앙떡집' }), 12_000);

  await expect(balance).toHaveText('118,000원');
  await expect(page.getByText('받은 금액 18,000원')).toBeVisible();
  await expect(page.getByText('충전한 금액 100,000원')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /이번 달 충전/ })).toHaveAttribute(
    'aria-valuenow',
    '20',
  );
  await expect(page.getByRole('button', { name: /중앙떡집.*−12,000원/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home');

  await page.getByRole('button', { name: '잔액 숨기기' }).click();
  await page.reload();
  await expect(balance).toHaveText('••••••');
  await expect(page.getByText('받은 금액')).toBeHidden();
  await page.getByRole('button', { name: '잔액 보기' }).click();
  await expect(balance).toHaveText('118,000원');
});

test('Home offers Retry when the wallet does not load, and says when it is under review', async ({
  page,
  user,
}) => {
  await page.route('**/api/wallet', (route) => route.fulfill({ status: 502 }));
  await page.goto('/');
  await expect(page.getByText('서버에 문제가 생겼어요')).toBeVisible();
  await expect(page.getByRole('heading', { name: '최근 내역' })).toBeHidden();
  await screenshot(page, 'home-error');

  await expect(user.topUp(400_000)).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
  await page.unroute('**/api/wallet');
  await page.getByRole('button', { name: '다시 시도' }).click();
  await expect(page.getByText('거래를 검토 중이에요')).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('0원');
  await screenshot(page, 'home-review');
});
