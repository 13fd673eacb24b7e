import { DAY_MS } from '@voucher/core';
import { routes } from '@voucher/core/api';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { newPhone, useWorld } from './testing/harness';
import { payouts } from './transfers/tables';

const world = await useWorld();
const [customer, other] = [await world.signUp(), await world.signUp()];
const shop = await world.addShop();
const atShop = { params: { id: shop.id } };
const promotionPlan = { title: '봄맞이', benefitType: 'PercentOff', value: 10, days: 30 };

const topUp = await customer.topUp(50_000);
await customer.pay(shop, 1000);
await world.advance(DAY_MS);
await (await signInOperator(world)).call('POST /operator/settlement-runs');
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
};
const validBody = () => ({
  ...other.money(),
  ...promotionPlan,
  accountId: otherAccount.id,
  nickname: '생활비',
  phone: newPhone(),
  hours: '',
  description: '',
});

const naming = Object.entries(routes).filter(
  ([name, { access }]) => access === 'user' && name.includes('/:id'),
);

test.each(naming)("%s does not find another user's record", async (name, route) => {
  const id = ids[/([\w-]+)\/:id/.exec(name)[1]];
  expect(id).toBeDefined();
  const { problem } = await other.send(name, {
    params: { id, employeeId: employee.id, promotionId: promotion.id },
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
