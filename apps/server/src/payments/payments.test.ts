import { merchantCodeFor } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { payments } from './tables';

const world = await useWorld();
const shop = await world.addShop();

async function userWith(face) {
  const user = await world.signUp();
  await user.topUp(face);
  return user;
}
const order = (user, price, rest = {}) => ({
  ...user.money(),
  merchantCode: shop.merchantCode,
  price,
  ...rest,
});
const pay = (user, body) => user.send('POST /payments', { body });
const paymentsOf = (user) => world.db.select().from(payments).where(eq(payments.userId, user.id));
const usedOf = async (user, { id }) =>
  (await user.call('GET /top-ups/:id', { params: { id } })).usedAmount;

test('spending takes received vouchers first, then the oldest top-up', async () => {
  const [user, friend] = [await world.signUp(), await userWith(10_000)];
  const older = await user.topUp(10_000);
  await world.advance(1000);
  const newer = await user.topUp(10_000);
  await friend.gift(user, 3000);

  expect(await user.pay(shop, 15_000)).toMatchObject({
    status: 'Approved',
    amount: 15_000,
    fromGifts: 3000,
  });
  expect([await usedOf(user, older), await usedOf(user, newer)]).toEqual([10_000, 2000]);
  expect(await user.wallet()).toMatchObject({ balance: 8000, giftReceivedUnspent: 0 });
});

test('a payment above the balance names the shortfall and creates nothing', async () => {
  const user = await userWith(10_000);
  expect((await pay(user, order(user, 10_001))).problem).toMatchObject({
    code: 'INSUFFICIENT_BALANCE',
    shortfall: 1,
  });
  expect(await paymentsOf(user)).toEqual([]);
  expect((await pay(user, order(user, 10_000))).status).toBe(200);
});

test('the one best promotion applies, and a figure that the user did not see is refused', async () => {
  const user = await userWith(50_000);
  const sale = await world.addShop({
    promotions: [
      { benefitType: 'PercentOff', value: 10 },
      { benefitType: 'AmountOff', value: 1000 },
    ],
  });
  expect(await user.pay(sale, 5000)).toMatchObject({
    price: 5000,
    promoDiscount: 1000,
    amount: 4000,
  });
  expect(await user.pay(sale, 999)).toMatchObject({ promoDiscount: 99, amount: 900 });
  const stale = await pay(
    user,
    order(user, 20_000, { merchantCode: sale.merchantCode, expectedAmount: 20_000 }),
  );
  expect(stale.problem).toMatchObject({ code: 'AMOUNT_CHANGED', amount: 18_000 });
  expect((await user.wallet()).balance).toBe(45_100);
});

test('only an approved shop can be paid, and not by its owner', async () => {
  const user = await userWith(10_000);
  await expect(user.pay(await world.addShop({ status: 'Suspended' }), 1)).rejects.toMatchObject({
    code: 'MERCHANT_UNAVAILABLE',
  });
  await expect(user.pay(await world.addShop({ owner: user }), 1)).rejects.toMatchObject({
    code: 'OWN_MERCHANT',
  });
  await expect(user.pay({ merchantCode: merchantCodeFor(0) }, 1)).rejects.toMatchObject({
    code: 'MERCHANT_NOT_FOUND',
  });
  const payee = await user.call('GET /payees/:merchantCode', {
    params: { merchantCode: shop.merchantCode },
  });
  expect(payee.name).toBe(shop.name);
  expect(payee).not.toHaveProperty('ownerId');
});

test('30 racing payments cannot overspend', async () => {
  const user = await userWith(10_000);
  const replies = await Promise.all(Array.from({ length: 30 }, () => pay(user, order(user, 3000))));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  expect(replies.filter(({ problem }) => problem?.code === 'INSUFFICIENT_BALANCE')).toHaveLength(
    27,
  );
  expect((await user.wallet()).balance).toBe(1000);
});

test('30 copies of one key make one payment', async () => {
  const user = await userWith(10_000);
  const body = order(user, 1000);
  const replies = await Promise.all(Array.from({ length: 30 }, () => pay(user, body)));
  const stored = await paymentsOf(user);
  expect(stored).toHaveLength(1);
  expect(replies.map((reply) => reply.body.id)).toEqual(Array(30).fill(stored[0].id));
  expect((await user.wallet()).balance).toBe(9000);
});

test('a key repeats its refusal, and refuses other contents', async () => {
  const user = await world.signUp();
  const body = order(user, 1000);
  await pay(user, body);
  await user.topUp(10_000);
  expect((await pay(user, body)).problem.code).toBe('INSUFFICIENT_BALANCE');
  expect((await pay(user, { ...body, price: 2000 })).problem.code).toBe('KEY_REUSED');
  expect(await paymentsOf(user)).toEqual([]);
});

test('a wrong password leaves the key free, and a repeat of a finished call counts no try', async () => {
  const user = await userWith(10_000);
  const body = order(user, 1000);
  const wrong = { ...body, auth: { ...body.auth, credential: '975310' } };
  expect((await pay(user, wrong)).problem).toMatchObject({
    code: 'WRONG_CREDENTIAL',
    triesLeft: 4,
  });
  expect(await paymentsOf(user)).toEqual([]);
  const paid = await pay(user, body);
  expect((await pay(user, wrong)).body.id).toBe(paid.body.id);
  expect((await user.call('GET /me')).triesLeft).toBe(5);
});

test('a late copy of a discarded call does not run', async () => {
  const user = await userWith(10_000);
  const body = order(user, 1000);
  const closed = await user.call('DELETE /idempotency-keys/:key', {
    params: { key: body.idempotencyKey },
  });
  expect(closed.state).toBe('closed');
  expect((await pay(user, body)).problem.code).toBe('KEY_CLOSED');
});

test('another user cannot read a payment', async () => {
  const { id } = await (await userWith(10_000)).pay(shop, 1000);
  const other = await world.signUp();
  expect((await other.send('GET /payments/:id', { params: { id } })).status).toBe(404);
});

test.each([0, -1, 1.5, '1000', 1e16, null])('a price of %j is refused by name', async (price) => {
  const { status, problem } = await pay(shop.owner, order(shop.owner, price));
  expect([status, problem.field]).toEqual([400, 'price']);
});
