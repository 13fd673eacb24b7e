import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test as base, type User } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

const PAY = '**/api/payments';

const test = base.extend<{ shop: { merchantCode: string; name: string } }>({
  async shop({ world, user }, use) {
    await user.topUp(50_000);
    await use(await world.addShop());
  },
});
test.use({ language: 'en' });

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openPrompt(page: Page, shop: { merchantCode: string }) {
  await page.goto(`/pay/${shop.merchantCode}`);
  await enterAmount(page, 3000);
  await button(page, 'Pay ₩3,000').click();
}

async function paymentsOf(user: User) {
  const { items } = await user.call('GET /history', { query: { type: 'Payment' } });
  return Promise.all(
    items.map(({ recordId: id }) => user.call('GET /payments/:id', { params: { id } })),
  );
}

function keysSent(page: Page) {
  const keys: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/payments')) keys.push(request.postDataJSON().idempotencyKey);
  });
  return keys;
}

/** Leaves the next payment without an answer for good, as when the app is killed while it waits. */
function strandPayment(page: Page, { reachesServer }: { reachesServer: boolean }) {
  return new Promise<void>((stranded) =>
    page.route(
      PAY,
      async (route) => {
        if (reachesServer) await route.fetch();
        stranded();
      },
      { times: 1 },
    ),
  );
}

test('check 06 five wrong passwords lock for 30 minutes, and nothing is paid', async ({
  page,
  user,
  shop,
  world,
}) => {
  await openPrompt(page, shop);
  for (const triesLeft of [4, 3, 2, 1]) {
    await enterPassword(page, '905172');
    await expect(page.getByRole('alert')).toContainText(`lock: ${triesLeft}.`);
  }
  await screenshot(page, 'prompt-wrong');
  await enterPassword(page, '905172');

  await expect(page.getByText('Locked for 30 minutes')).toBeVisible();
  const { lockedUntil } = await user.call('GET /me');
  const end = new Date(lockedUntil).toLocaleTimeString('en-US', {
    timeZone: 'Asia/Seoul',
    timeStyle: 'short',
  });
  await expect(page.getByText(`try again at ${end.replace(/\s/, ' ')}`)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'prompt-locked');

  await world.advance(25 * 60_000);
  await openPrompt(page, shop);
  await expect(page.getByText('Locked for 30 minutes')).toBeVisible();
  await expect(page.getByTestId('password-pad')).toBeHidden();
  expect(await paymentsOf(user)).toEqual([]);

  await world.advance(5 * 60_000);
  await enterPassword(page, user.password);
  await expect(heading(page, 'Paid')).toBeVisible();
});

for (const lost of ['request', 'reply']) {
  test(`check 12 a network cut that loses the ${lost} leaves exactly one payment`, async ({
    page,
    context,
    user,
    shop,
  }) => {
    const keys = keysSent(page);
    await openPrompt(page, shop);
    await page.route(
      PAY,
      async (route) => {
        if (lost === 'reply') await route.fetch();
        await context.setOffline(true);
        await route.abort('internetdisconnected');
      },
      { times: 1 },
    );
    await enterPassword(page, user.password);

    await expect(heading(page, 'The result is not known yet')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'outcome-unknown');
    expect(await paymentsOf(user)).toHaveLength(lost === 'reply' ? 1 : 0);

    await context.setOffline(false);
    await expect(heading(page, 'Paid')).toBeVisible();
    expect(keys.length).toBeGreaterThan(1);
    expect(new Set(keys).size).toBe(1);
    expect(await paymentsOf(user)).toMatchObject([{ idempotencyKey: keys[0], status: 'Approved' }]);
    expect((await user.wallet()).balance).toBe(47_000);
  });
}

test('killed after the payment arrived, the app shows it at the next launch', async ({
  page,
  user,
  shop,
}) => {
  await openPrompt(page, shop);
  const stranded = strandPayment(page, { reachesServer: true });
  await enterPassword(page, user.password);
  await stranded;
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`\\b${user.password}\\b`),
  );

  await page.goto('/');
  await button(page, 'See the result').click();
  await expect(heading(page, shop.name)).toBeVisible();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'payment-detail');
  expect(await paymentsOf(user)).toHaveLength(1);
});

test('killed before the payment arrived, the app offers to discard it or to confirm it again', async ({
  page,
  user,
  shop,
}) => {
  const keys = keysSent(page);
  async function payAndKill() {
    await openPrompt(page, shop);
    const stranded = strandPayment(page, { reachesServer: false });
    await enterPassword(page, user.password);
    await stranded;
    await page.goto('/');
    await expect(heading(page, 'This was not finished')).toBeVisible();
  }

  await payAndKill();
  await screenshot(page, 'outcome-unseen');
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const lateCopy = {
    ...user.money(),
    idempotencyKey: keys[0],
    merchantCode: shop.merchantCode,
    price: 3000,
    expectedAmount: 3000,
  };
  await expect(user.call('POST /payments', { body: lateCopy })).rejects.toMatchObject({
    code: 'KEY_CLOSED',
  });

  await payAndKill();
  await button(page, 'Confirm again').click();
  await enterPassword(page, user.password);
  await button(page, 'See the result').click();
  expect(await paymentsOf(user)).toMatchObject([{ idempotencyKey: keys[1] }]);
});

test('without a camera, a shop is paid by its typed code', async ({ page, user, shop }) => {
  await page.goto('/pay');
  await expect(page.getByText('The camera reads the shop’s QR')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'pay-no-camera');
  await button(page, 'Type the merchant code').press('Enter');
  const field = page.getByRole('textbox', { name: 'Merchant code' });
  await field.fill(shop.merchantCode.slice(0, 7) + ((Number(shop.merchantCode[7]) + 1) % 10));
  await expect(page.getByText('That is not a merchant code')).toBeVisible();
  // A phone's keyboard leaves the sheet less room than it needs.
  await page.setViewportSize({ width: 390, height: 220 });
  await expect(field).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });
  await field.fill(shop.merchantCode.replace(/^..../, '$& '));
  await field.press('Enter');

  await expect(heading(page, shop.name)).toBeVisible();
  await enterAmount(page, 60_000);
  await expect(page.getByText('Insufficient balance. You need ₩10,000 more.')).toBeVisible();
  await page.keyboard.press('Backspace');
  await button(page, 'Pay ₩6,000').press('Enter');
  await enterPassword(page, user.password);
  await expect(heading(page, 'Paid')).toBeVisible();
  expect(await paymentsOf(user)).toMatchObject([{ amount: 6000 }]);
});

test('a device that fails the launch check opens no money screen, even by link', async ({
  page,
  shop,
}) => {
  await page.addInitScript(() => localStorage.setItem('deviceCheck', 'untrusted'));
  for (const path of ['/pay', `/pay/${shop.merchantCode}`, '/top-up', '/gift']) {
    await page.goto(path);
    await expect(page.getByText('rooted or jailbroken')).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'untrusted');
  await button(page, 'Go to Home').click();
  await expect(page.getByText('₩50,000').first()).toBeVisible();
});
