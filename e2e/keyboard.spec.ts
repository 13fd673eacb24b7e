import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.use({ language: 'en', viewport: { width: 320, height: 568 } });

test('on the smallest phone, a top-up, a payment and a gift need only a keyboard and labels', async ({
  page,
  user,
  world,
}) => {
  const [shop, friend] = [await world.addShop(), await world.signUp({ name: 'Park Sunja' })];
  const button = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });

  async function tabTo(control: Locator) {
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 100; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  async function press(name: string) {
    await tabTo(button(name));
    await page.keyboard.press('Enter');
  }
  async function fill(label: string, text: string) {
    await tabTo(page.getByRole('textbox', { name: label, exact: true }));
    await page.keyboard.type(text);
  }
  async function typeOnKeypad(digits: string) {
    // The last row must be in view without scrolling.
    await expect(button('0')).toBeInViewport({ ratio: 0.99 });
    await page.keyboard.type(digits);
  }
  async function confirm(result: string) {
    await expect(page.getByTestId('password-pad')).toBeVisible();
    await typeOnKeypad(user.password);
    await expect(heading(result)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await user.account();
  await page.goto('/');
  await press('Top-up');
  await typeOnKeypad('50000');
  await press('Next');
  await press('Top up ₩50,000');
  await confirm('Topped up');
  await press('Go to Home');

  await press('Pay');
  await press('Type the merchant code');
  await fill('Merchant code', shop.merchantCode);
  await page.keyboard.press('Enter');
  await expect(heading(shop.name)).toBeVisible();
  await typeOnKeypad('6000');
  await press('Pay ₩6,000');
  await confirm('Paid');
  await press('Done');

  await press('Gift');
  await fill("Recipient's name", friend.name);
  await fill("Recipient's mobile number", friend.phone);
  await press('Next');
  await typeOnKeypad('20000');
  await press('Next');
  await press('Send ₩20,000 to Park Sunja');
  await confirm('Gift delivered');
  expect((await user.wallet()).balance).toBe(24_000);
  expect((await friend.wallet()).balance).toBe(20_000);
});

test('the Tab key stays out of a tab that was left', async ({ page, user }) => {
  await user.topUp(10_000);
  await page.goto('/');
  await expect(page.getByTestId('balance')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();

  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});
