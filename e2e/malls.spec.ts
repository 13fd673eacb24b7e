import { PAYMENT_REQUEST_LIFE_MS } from '@voucher/core';
import { mallCaller } from '@voucher/sandbox/mall/client';
import { openConsole } from './support/console';
import { expect, expectAccessible, screenshot, test } from './support/fixtures';
import { enterPassword } from './support/prompt';

test.use({ language: 'en' });

test.describe('at the demo mall', () => {
  test.use({ demoData: true });

  test('an order is paid in the app, confirmed by the mall, and shows under Online', async ({
    page,
    user,
    world,
  }) => {
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const mall = page.frameLocator('iframe');
    await user.topUp(30_000);
    await page.goto('/');
    await button('Malls').click();
    await expect(page.getByText('돌담감귤')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'malls');
    await page.getByRole('button', { name: /돌담감귤/ }).click();
    const buyBox = mall.getByRole('button', { name: 'Buy: Hallabong' });
    await buyBox.waitFor();
    await screenshot(page, 'mall');

    // The app's own window is not the mall. Were it heard, its checkout would hide the mall.
    await page.evaluate(() => postMessage(`voucher-checkout:${crypto.randomUUID()}`, '*'));
    await buyBox.click();
    await expect(page.getByRole('alert').filter({ hasText: '₩12,000' })).toBeVisible();
    await expect(button('Top up')).toBeVisible();
    await screenshot(page, 'checkout-short');
    await button('Back').click();

    await mall.getByRole('button', { name: 'Buy: Tangerine juice' }).click();
    await button('Pay ₩9,000').click();
    await world.advance(PAYMENT_REQUEST_LIFE_MS);
    await enterPassword(page, user.password);
    await expect(page.getByRole('dialog').getByText('The time to pay has run out')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
    await button('Back to the mall').click();

    await mall.getByRole('button', { name: 'Buy: Tangerines' }).click();
    await expect(button('Pay ₩18,000')).toBeEnabled();
    await expectAccessible(page);
    await screenshot(page, 'checkout');
    await button('Pay ₩18,000').click();
    await enterPassword(page, user.password);
    await expect(page.getByRole('heading', { name: 'Paid', exact: true })).toBeVisible();
    await button('Done').click();
    await expect(mall.getByRole('status')).toHaveText('Your order is confirmed.');
    await screenshot(page, 'mall-confirmed');

    await page.goto('/history');
    await page.getByRole('radio', { name: 'Online' }).click();
    await expect(page.getByRole('button', { name: /₩/ })).toHaveText([/돌담감귤.*−₩18,000/]);
    await page.getByRole('radio', { name: 'Offline' }).click();
    await expect(page.getByText('Nothing matches')).toBeVisible();
  });
});

test.describe('in the back office', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the operator adds a mall, and each key works until it is replaced', async ({
    page,
    world,
  }) => {
    const shop = await world.addShop();
    const dialog = page.getByRole('dialog');
    const keyField = page.getByLabel('Mall key');
    const order = { body: { orderId: '1', title: '송편', price: 1000 } };
    const statusWith = async (key: string) =>
      (await mallCaller(world.transport, key).send('POST /mall/payment-requests', order)).status;
    async function confirm(name: string) {
      await page.getByRole('button', { name }).click();
      await dialog.getByRole('button', { name }).click();
      await expect(dialog).toBeHidden();
    }

    await openConsole(page, world, 'malls');
    await page.getByRole('button', { name: 'Add a mall' }).click();
    await dialog.getByLabel(/code/i).fill(shop.merchantCode);
    await dialog.getByLabel('Address').fill('https://mall.example');
    await dialog.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('row', { name: /mall\.example/ })).toContainText(shop.name);
    const first = await keyField.inputValue();
    expect(await statusWith(first)).toBe(200);
    await expectAccessible(page);
    await screenshot(page, 'console-malls');

    await confirm('Replace key');
    await expect(keyField).not.toHaveValue(first);
    const second = await keyField.inputValue();
    expect([await statusWith(first), await statusWith(second)]).toEqual([401, 200]);
    await confirm('Remove');
    await expect(page.getByText('There are no malls yet.')).toBeVisible();
    expect(await statusWith(second)).toBe(401);
  });
});
