import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createClient } from '../client';
import { startFake } from './client';

const route = 'POST /payments';
let fake, client, shop;
beforeAll(async () => {
  fake = await startFake();
  client = createClient({ url: new URL(fake.apiUrl).origin });
  shop = await fake.addShop();
});
afterEach(() => fake.reset());
afterAll(() => fake.stop());

test.each([
  ['drop-request', 'no answer', 10_000],
  ['drop-reply', 'no answer', 7000],
  ['refuse', 500, 10_000],
  ['delay', 200, 7000],
])('after %s, a repeat with the same key pays once', async (mode, firstAnswer, balanceBetween) => {
  const added = await fake.addUser({ topUp: 10_000 });
  const user = await client.signIn(added, added.deviceSecret);
  const body = { ...user.money(), merchantCode: shop.merchantCode, price: 3000 };
  await fake.interfere({ route, mode, delayMs: 10 });

  const first = await user.send(route, { body }).catch(() => ({ status: 'no answer' }));
  expect(first.status).toBe(firstAnswer);
  expect((await user.wallet()).balance).toBe(balanceBetween);

  await user.call(route, { body });
  expect((await user.wallet()).balance).toBe(7000);
  const sent = { route, idempotencyKey: body.idempotencyKey };
  expect((await fake.calls()).filter((call) => call.route === route)).toEqual([sent, sent]);
});
