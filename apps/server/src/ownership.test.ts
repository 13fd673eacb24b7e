import { DAY_MS } from '@voucher/core';
import { routes } from '@voucher/core/api';
import { newCardNumber } from '@voucher/sandbox/card-terminal/network';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { mallCaller } from '@voucher/sandbox/mall/client';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { newPhone, useWorld } from './testing/harness';
import { payouts } from './transfers/tables';

const world = await useWorld();
const [customer, other] = [await world.signUp(), await world.signUp()];
const shop = await world.addShop();
const atShop = { params: { id: shop.id } };
const promotionPlan = { title: '봄맞이', benefitType: 'PercentOff', value: 10, days: 30 };

const operator = await signInOperator(world);
const addMall = ({ merchantCode }) =>
  operator.call('POST /operator/malls', {
    body: { merchantCode, mallUrl: 'https://mall.example' },
  });

const topUp = await customer.topUp(50_000);
await customer.pay(shop, 1000);
await world.advance(DAY_MS);
await operator.call('POST /operator/settlement-runs');
const payment = await customer.pay(shop, 1000);
const gift = await customer.gift({ name: '김영희', phone: newPhone() }, 1000);
const [payout] = await world.db.select().from(payouts).where(eq(payouts.userId, shop.owner.id));
const employee = await shop.owner.call('POST /me/merchants/:id/employees', {
  ...atShop,
  body: { phone: newPhone() },
});
const promotion = await shop.owner.call('POST /me/merchants/:id/promotions', {
  ...atShop,
  body: promotionPlan,
});
const [notification] = (await customer.call('GET /notifications', { query: {} })).items;
const card = await customer.call('POST /cards', {
  body: { ...customer.money(), cardNumber: newCardNumber() },
});
// A payment request is no one user's, but it is found only at its own mall.
const [mall, otherMall] = [await addMall(shop), await addMall(await world.addShop())];
const request = await mallCaller(world.transport, mall.key).call('POST /mall/payment-requests', {
  body: { orderId: '1', title: '송편', price: 1000 },
});
const otherAccount = await other.addAccount();

/** By the path's segment before `:id`. A new kind of record fails the walk until it is listed. */
const ids = {
  payments: payment.id,
  sales: payment.id,
  'bank-accounts': topUp.accountId,
  'top-ups': topUp.id,
  payouts: payout.id,
  gifts: gift.id,
  merchants: shop.id,
  settlements: payout.sourceId,
  notifications: notification.id,
  cards: card.id,
  'payment-requests': request.id,
};
const validBody = () => ({
  ...other.money(),
  ...promotionPlan,
  accountId: otherAccount.id,
  nickname: '생활비',
  phone: newPhone(),
  hours: '',
  description: '',
  active: false,
});

const naming = Object.entries(routes).filter(
  ([name, { access }]) => access === 'user' && name.includes('/:id'),
);

test.each(naming)("%s does not find another user's record", async (name, route) => {
  const id = ids[/([\w-]+)\/:id/.exec(name)[1]];
  expect(id).toBeDefined();
  const { problem } = await other.send(name, {
    params: { id, mallId: otherMall.id, employeeId: employee.id, promotionId: promotion.id },
    body: route.body && validBody(),
  });
  expect(problem?.code).toBe(name.includes('bank-accounts') ? 'ACCOUNT_NOT_FOUND' : 'NOT_FOUND');
});

test("another user's account cannot pay for a top-up", async () => {
  const body = { ...other.money(), accountId: topUp.accountId, faceAmount: 10_000 };
  expect((await other.send('POST /top-ups', { body })).status).toBeGreaterThanOrEqual(400);
  expect((await other.wallet()).balance).toBe(0);
});

test("another user's key is unseen", async () => {
  const params = { key: payment.idempotencyKey };
  expect((await other.call('GET /idempotency-keys/:key', { params })).state).toBe('unseen');
});
