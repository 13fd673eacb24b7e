import { SPECIAL_ACCOUNTS } from '@voucher/sandbox/stand-ins/special-accounts';
import { expect, expectAccessible, screenshot, test } from './support/fixtures';

test('check 02 with ten accounts, Add is disabled and the limit is stated', async ({
  page,
  user,
}) => {
  for (let n = 0; n < 10; n++)
    await user.addAccount({ bankCode: n % 2 ? '011' : '088', accountNumber: `11022233300${n}` });
  await page.goto('/bank-accounts');
  const add = page.getByRole('button', { name: '계좌 추가' });
  await expect(page.getByText('등록한 계좌 10 / 10')).toBeVisible();
  await expect(add).toBeDisabled();
  await expect(page.getByText('계좌는 10개까지 등록할 수 있어요')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'accounts-full');

  await page.getByRole('button', { name: /3002/ }).click();
  await page.getByRole('button', { name: '계좌 삭제' }).click();
  await page.getByRole('button', { name: '삭제', exact: true }).click();
  await expect(page.getByText('등록한 계좌 9 / 10')).toBeVisible();
  await expect(add).toBeEnabled();
});

test.describe('in English, on a narrow phone', () => {
  test.use({ language: 'en', viewport: { width: 320, height: 640 } });

  test('an account is added after failed holder checks, renamed, and made the default for Top-up', async ({
    page,
    user,
  }) => {
    const tap = (name: string | RegExp) => page.getByRole('button', { name }).click();
    await user.addAccount();
    await page.goto('/bank-accounts');
    await tap('Add account');
    await tap('Choose a bank');
    await page.getByLabel('Search banks').fill('shin');
    await expectAccessible(page);
    await tap('Shinhan Bank');

    for (const [number, message] of [
      ['123', 'has 7 to 16 digits'],
      [SPECIAL_ACCOUNTS.someoneElses, 'not in your name'],
      [SPECIAL_ACCOUNTS.closed, 'This account is closed'],
      [SPECIAL_ACCOUNTS.missing, 'no account with that number'],
    ]) {
      await page.getByLabel('Account number').fill(number);
      await tap('Check holder and add');
      await expect(page.getByText(message)).toBeVisible();
    }
    await expectAccessible(page);
    await screenshot(page, 'account-add-en');
    await page.getByLabel('Account number').fill('110-234-567890');
    await tap('Check holder and add');

    await tap(/7890/);
    await tap('Change nickname');
    await page.getByLabel('Nickname (optional)').fill('Groceries');
    await tap('Save');
    await tap(/Groceries/);
    await expectAccessible(page);
    await screenshot(page, 'account-sheet-en');
    await tap('Make default');
    await expect(page.getByRole('button', { name: /Groceries.*Default/ })).toBeVisible();

    await page.goto('/top-up');
    await tap('+50,000');
    await screenshot(page, 'top-up-amount-en');
    await tap('Next');
    await expect(page.getByRole('button', { name: /Shinhan Bank \*+7890/ })).toBeVisible();
    await screenshot(page, 'top-up-en');
  });
});
