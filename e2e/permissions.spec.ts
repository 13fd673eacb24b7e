import { expect, test } from './support/fixtures';
import { denyPermissions } from './support/permissions';
import { enterAmount, enterPassword } from './support/prompt';

test.use({ language: 'en' });

// A browser has no contacts to grant, and none of the three jobs opens its file chooser.
test('with the optional permissions denied, top-up, payment and gifting work', async ({
  page,
  user,
  world,
}) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const expectBalance = (won: number) =>
    expect.poll(async () => (await user.wallet()).balance).toBe(won);
  const [shop, friend] = [await world.addShop(), await world.signUp({ name: '김영희' })];
  await user.addAccount();
  await denyPermissions(page, ['camera', 'geolocation']);

  await page.goto('/top-up');
  await enterAmount(page, 50_000);
  await press('Next');
  await press('Top up ₩50,000');
  await enterPassword(page, user.password);
  await expectBalance(50_000);
  await expect(page.getByText('Topped up', { exact: true })).toBeVisible();

  await page.goto('/pay');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await press('Type the merchant code');
  await page.getByRole('textbox', { name: 'Merchant code' }).fill(shop.merchantCode);
  await press('Next');
  await enterAmount(page, 3000);
  await press('Pay ₩3,000');
  await enterPassword(page, user.password);
  await expectBalance(47_000);
  await expect(page.getByText('Paid at')).toBeVisible();

  await page.goto('/gift');
  await page.getByLabel("Recipient's name").fill(friend.name);
  await page.getByLabel("Recipient's mobile number").fill(friend.phone);
  await press('Next');
  await enterAmount(page, 7000);
  await press('Next');
  await press('Send ₩7,000 to 김영희');
  await enterPassword(page, user.password);
  await expectBalance(40_000);
  expect((await friend.wallet()).balance).toBe(7000);
});
