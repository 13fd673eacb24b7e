import { HOUR_MS, MINUTE_MS } from '@voucher/core';
import { expect, onTestFinished, test } from 'vitest';
import { settings } from '../platform/tables';
import { useWorld } from '../testing/harness';

const world = await useWorld();

const request = async (user, faceAmount, more = {}) => ({
  body: { ...user.money(), accountId: (await user.account()).id, faceAmount, ...more },
});
const history = async (user) => (await user.call('GET /history')).items;

/** A user whose account is too old for the fraud rule. */
async function settledUser() {
  const user = await world.signUp();
  await user.account();
  await world.advance(HOUR_MS);
  return user;
}

test('100,000 won at 10% charges 90,000, and adds 100,000 to the balance', async () => {
  const user = await world.signUp();
  const { status, body } = await user.send(
    'POST /top-ups',
    await request(user, 100_000, { expectedAmount: 90_000 }),
  );

  expect(status).toBe(200);
  expect(body).toMatchObject({
    userId: user.id,
    faceAmount: 100_000,
    discountRate: 0.1,
    chargedAmount: 90_000,
    usedAmount: 0,
    leftAmount: 100_000,
    status: 'Completed',
    action: { kind: 'cancel', amount: 90_000 },
    actionAccountId: body.accountId,
    payouts: [],
  });
  expect(await user.wallet()).toMatchObject({ balance: 100_000, monthTopUp: 100_000 });
  expect(await world.bankBalance(await user.account())).toBe(5_000_000 - 90_000);
});

test.each([5000, 15_000, 510_000])(
  '%i won is refused, and leaves no record',
  async (faceAmount) => {
    const user = await world.signUp();
    await expect(user.topUp(faceAmount)).rejects.toMatchObject({ code: 'TOP_UP_AMOUNT' });
    expect(await history(user)).toEqual([]);
  },
);

test('a wrong password leaves no record, and the key can then be used', async () => {
  const user = await world.signUp();
  const { body } = await request(user, 10_000);
  const wrong = { ...body, auth: { ...user.auth, credential: '907153' } };
  expect((await user.send('POST /top-ups', { body: wrong })).problem.code).toBe('WRONG_CREDENTIAL');
  expect(await history(user)).toEqual([]);
  expect((await user.call('POST /top-ups', { body })).status).toBe('Completed');
});

test('a charge that differs from the one shown is refused with the new figure', async () => {
  const user = await world.signUp();
  await world.db.update(settings).set({ discountRateBps: 500 });
  onTestFinished(() => world.db.update(settings).set({ discountRateBps: 1000 }));
  const { problem } = await user.send(
    'POST /top-ups',
    await request(user, 100_000, { expectedAmount: 90_000 }),
  );
  expect(problem).toMatchObject({ code: 'AMOUNT_CHANGED', amount: 95_000 });
  expect(await history(user)).toEqual([]);
});

test('racing copies of one key charge once, and the key takes no other amount', async () => {
  const user = await world.signUp();
  const input = await request(user, 50_000);
  const copies = await Promise.all(
    Array.from({ length: 15 }, () => user.call('POST /top-ups', input)),
  );

  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
  expect((await user.call('POST /top-ups', input)).status).toBe('Completed');
  expect(await world.bankBalance(await user.account())).toBe(5_000_000 - 45_000);
  expect(
    (await user.send('POST /top-ups', { body: { ...input.body, faceAmount: 60_000 } })).problem
      .code,
  ).toBe('KEY_REUSED');
});

test('racing top-ups cannot pass the monthly limit', async () => {
  const user = await world.signUp();
  const input = await request(user, 100_000);
  const outcomes = await Promise.all(
    Array.from({ length: 12 }, () =>
      user.send('POST /top-ups', { body: { ...input.body, ...user.money() } }),
    ),
  );
  expect(outcomes.flatMap(({ problem }) => problem ?? [])).toEqual(
    Array(7).fill(expect.objectContaining({ code: 'MONTHLY_LIMIT', room: 0 })),
  );
  expect(await user.wallet()).toMatchObject({ balance: 500_000, monthTopUp: 500_000 });
});

test('pending and refunded top-ups count against the limit; failed and cancelled ones do not', async () => {
  const user = await world.signUp();
  const refunded = await user.topUp(100_000);
  await user.pay(await world.addShop(), 60_000);
  await user.call('POST /top-ups/:id/refund', { params: refunded, body: user.money() });
  await user.call('POST /top-ups/:id/cancel', {
    params: await user.topUp(20_000),
    body: user.money(),
  });
  await world.bankFault('decline');
  await user.topUp(40_000);
  await world.bankFault('in-progress');
  await user.topUp(200_000);

  expect(await user.wallet()).toMatchObject({ balance: 0, monthTopUp: 300_000 });
  await expect(user.topUp(210_000)).rejects.toMatchObject({
    problem: { code: 'MONTHLY_LIMIT', room: 200_000 },
  });
  await world.advance(MINUTE_MS);
});

test('the limit resets at midnight on the 1st in Korea, and a top-up stays in the month it was asked in', async () => {
  const user = await settledUser();
  await world.setTime('2026-03-31T23:59:59.999+09:00');
  await world.bankFault('in-progress');
  await user.topUp(500_000);
  await expect(user.topUp(10_000)).rejects.toMatchObject({ code: 'MONTHLY_LIMIT' });

  await world.advance(1);
  expect((await user.wallet()).monthTopUp).toBe(0);
  await user.topUp(500_000);
  await world.advance(MINUTE_MS);
  expect(await user.wallet()).toMatchObject({ balance: 1_000_000, monthTopUp: 500_000 });
});

test.each([
  { faceAmount: 300_000, accountAgeMs: 0, status: 'Completed' },
  { faceAmount: 310_000, accountAgeMs: HOUR_MS - 1, status: 'Held' },
  { faceAmount: 310_000, accountAgeMs: HOUR_MS, status: 'Completed' },
])(
  '$faceAmount won, $accountAgeMs ms after adding an account, is $status',
  async ({ faceAmount, accountAgeMs, status }) => {
    const user = await world.signUp();
    const input = await request(user, faceAmount);
    await world.advance(accountAgeMs);
    const { body, problem } = await user.send('POST /top-ups', input);
    expect(body ?? problem.record).toMatchObject({ status });
  },
);

test('any new account holds a large top-up, even one that was deleted again', async () => {
  const user = await settledUser();
  await user.call('DELETE /bank-accounts/:id', { params: await user.addAccount() });
  await expect(user.topUp(310_000)).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
});

test('a held top-up charges nothing, counts against the limit, and stops new top-ups but not a cancel', async () => {
  const user = await world.signUp();
  const earlier = await user.topUp(10_000);
  const input = await request(user, 400_000);
  const held = await user.send('POST /top-ups', input);
  expect(held.problem).toMatchObject({
    status: 409,
    code: 'UNDER_REVIEW',
    record: { status: 'Held', action: null },
  });
  expect((await user.send('POST /top-ups', input)).problem).toEqual(held.problem);

  await world.advance(2 * HOUR_MS);
  expect(await user.wallet()).toMatchObject({
    balance: 10_000,
    monthTopUp: 410_000,
    fdsHold: true,
  });
  const { problem } = await user.send('POST /top-ups', await request(user, 10_000));
  expect([problem.code, problem.record]).toEqual(['UNDER_REVIEW', undefined]);

  await user.call('POST /top-ups/:id/cancel', { params: earlier, body: user.money() });
  expect(await world.bankBalance(await user.account())).toBe(5_000_000);
});

test('another user cannot read, cancel or refund a top-up', async () => {
  const params = await (await world.signUp()).topUp(10_000);
  const other = await world.signUp();
  const outcomes = [
    await other.send('GET /top-ups/:id', { params }),
    await other.send('GET /top-ups/:id/uses', { params }),
    await other.send('POST /top-ups/:id/cancel', { params, body: other.money() }),
    await other.send('POST /top-ups/:id/refund', { params, body: other.money() }),
  ];
  expect(outcomes.map(({ problem }) => problem.code)).toEqual(Array(4).fill('NOT_FOUND'));
});
