import { DAY_MS, HOUR_MS, MINUTE_MS } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { merchants } from '../merchants/tables';
import { notifications } from '../notifications/tables';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();
const operator = await signInOperator(world);

/** The record that a held call stored. */
async function held(call) {
  const { problem } = await call.catch((error) => error);
  expect(problem).toMatchObject({ code: 'UNDER_REVIEW', record: { status: 'Held' } });
  return problem.record;
}
const decide = (decision: 'release' | 'reject' | 'lift', { id }, body = {}) =>
  operator.call(`POST /operator/holds/:id/${decision}`, { params: { id }, body });
const queue = async (state) =>
  (await operator.call('GET /operator/holds', { query: { state } })).items.map(({ id }) => id);

async function afterFivePayments() {
  const [user, shop] = [await world.signUp(), await world.addShop()];
  await user.topUp(100_000);
  for (let count = 0; count < 5; count++) await user.pay(shop, 1000);
  return { user, shop };
}
async function heldPayment() {
  const { user, shop } = await afterFivePayments();
  return { user, shop, payment: await held(user.pay(shop, 5000)) };
}
async function onNewDevice() {
  const known = await world.signUp({ name: '김영희' });
  await known.topUp(300_000);
  await known.topUp(200_000);
  await world.advance(2 * MINUTE_MS);
  return { known, user: await world.signIn(known), friend: await world.signUp() };
}

describe('a burst of payments', () => {
  test('holds the sixth within 10 minutes, and not at 10 minutes', async () => {
    const [early, late] = [await afterFivePayments(), await afterFivePayments()];
    await world.advance(10 * MINUTE_MS - 1);
    await held(early.user.pay(early.shop, 1000));
    await world.advance(1);
    expect((await late.user.pay(late.shop, 1000)).status).toBe('Approved');
  });

  test('a release pays the shop, is logged, tells the user, and does not trip again', async () => {
    const { user, shop, payment } = await heldPayment();
    expect(await decide('release', payment, { note: '통화로 확인' })).toMatchObject({
      rule: 'paymentBurst',
      state: 'closed',
      action: { amount: 5000, counterparty: shop.name, status: 'Approved' },
      review: { decision: 'release', operatorName: operator.username, note: '통화로 확인' },
    });
    const log = await operator.call('GET /operator/actions', { query: {} });
    expect(log.items[0]).toMatchObject({
      action: 'releaseHold',
      operator: operator.username,
      subjectId: payment.id,
    });
    const inbox = await world.db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, user.id));
    expect(inbox.map(({ bodyEn }) => bodyEn).join()).toContain('The safety review is over');
    expect((await user.pay(shop, 1000)).status).toBe('Approved');
  });

  test('a release declines it if the shop was suspended meanwhile', async () => {
    const { user, shop, payment } = await heldPayment();
    await world.db.update(merchants).set({ status: 'Suspended' }).where(eq(merchants.id, shop.id));
    expect((await decide('release', payment)).action.status).toBe('Declined');
    expect(await user.wallet()).toMatchObject({ balance: 95_000, fdsHold: false });
  });

  test('is declined after 30 minutes, while the user stays in the queue', async () => {
    const { user, payment } = await heldPayment();
    await world.advance(30 * MINUTE_MS - 1);
    expect((await user.wallet()).balance).toBe(90_000);
    await world.advance(1);
    expect(await user.wallet()).toMatchObject({ balance: 95_000, fdsHold: true });
    expect(await queue('waiting')).toContain(payment.id);
    expect((await decide('release', payment)).action.status).toBe('Declined');
    expect(await user.wallet()).toMatchObject({ balance: 95_000, fdsHold: false });
  });
});

describe('a top-up after adding an account', () => {
  test('is held above 300,000 won, and only within the hour', async () => {
    const [small, early, late] = [await world.signUp(), await world.signUp(), await world.signUp()];
    await Promise.all([early.addAccount(), late.addAccount()]);
    expect((await small.topUp(300_000)).status).toBe('Completed');
    await world.advance(HOUR_MS - 1);
    await held(early.topUp(310_000));
    await world.advance(1);
    expect((await late.topUp(310_000)).status).toBe('Completed');
  });

  test.each([
    ['release', false, 'Completed', 400_000, 360_000],
    ['release', true, 'Failed', 0, 0],
    ['reject', false, 'Failed', 0, 0],
  ] as const)(
    'on %s, with the account closed %s, it is %s',
    async (decision, closed, status, balance, charged) => {
      const user = await world.signUp();
      const topUp = await held(user.topUp(400_000));
      const account = await user.account();
      expect(await world.bankBalance(account)).toBe(5_000_000);
      await world.changeBankAccount(account, { closed });

      await decide(decision, topUp);
      await world.advance(MINUTE_MS);
      expect((await user.call('GET /top-ups/:id', { params: { id: topUp.id } })).status).toBe(
        status,
      );
      expect(await user.wallet()).toMatchObject({ balance, fdsHold: false });
      expect(await world.bankBalance(account)).toBe(5_000_000 - charged);
    },
  );
});

describe('gifts from a new device', () => {
  test('are held from the won that makes 300,000, and released to the recipient', async () => {
    const { user, friend } = await onNewDevice();
    await user.gift(friend, 299_999);
    const gift = await held(user.gift(friend, 1));
    expect((await friend.wallet()).balance).toBe(299_999);
    expect((await friend.send('GET /gifts/:id', { params: { id: gift.id } })).status).toBe(404);

    expect((await decide('release', gift)).action.status).toBe('Claimed');
    expect((await user.gift(friend, 1)).status).toBe('Claimed');
    expect((await friend.wallet()).balance).toBe(300_001);
  });

  test('are not held on the sign-up device, or after 24 hours', async () => {
    const [first, early, late] = [await onNewDevice(), await onNewDevice(), await onNewDevice()];
    expect((await first.known.gift(first.friend, 300_000)).status).toBe('Claimed');
    await world.advance(DAY_MS - 2 * MINUTE_MS - 1);
    await held(early.user.gift(early.friend, 300_000));
    await world.advance(2 * MINUTE_MS + 1);
    expect((await late.user.gift(late.friend, 300_000)).status).toBe('Claimed');
  });

  test('a held gift does not show that its name is wrong, and cannot be taken back', async () => {
    const { user, friend } = await onNewDevice();
    const gift = await held(user.gift({ name: '다른 이름', phone: friend.phone }, 300_000));
    expect(gift).toMatchObject({ returnReason: null, recipientUserId: null });
    await expect(
      user.call('POST /gifts/:id/take-back', { params: { id: gift.id }, body: user.money() }),
    ).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
    expect((await decide('release', gift)).action.status).toBe('Returned');
  });

  test('a recipient who signs up meanwhile gets it only at the release', async () => {
    const { user } = await onNewDevice();
    const recipient = { name: '박철수', phone: newPhone() };
    const gift = await held(user.gift(recipient, 300_000));
    const newcomer = await world.signUp(recipient);
    expect((await newcomer.wallet()).balance).toBe(0);
    await decide('release', gift);
    expect((await newcomer.wallet()).balance).toBe(300_000);
  });

  test('a rejected gift returns, and says why', async () => {
    const { user, friend } = await onNewDevice();
    const gift = await held(user.gift(friend, 300_000));
    await decide('reject', gift);
    expect(await user.call('GET /gifts/:id', { params: { id: gift.id } })).toMatchObject({
      status: 'Returned',
      returnReason: 'rejected',
    });
    expect((await user.wallet()).balance).toBe(500_000);
  });
});

describe('the review', () => {
  test("lists the oldest first, with the user's activity", async () => {
    const [first, second] = [(await heldPayment()).payment, (await heldPayment()).payment];
    expect((await queue('waiting')).slice(-2)).toEqual([first.id, second.id]);
    const { items } = await operator.call('GET /operator/holds/:id/activity', {
      params: { id: first.id },
      query: {},
    });
    expect(items.map(({ kind }) => kind)).toEqual([...Array(6).fill('payment'), 'topUp']);
  });

  test('a kept hold stops spending but not arriving gifts, until it is lifted', async () => {
    const { user, shop, payment } = await heldPayment();
    const { known: friend } = await onNewDevice();
    await expect(decide('lift', payment)).rejects.toMatchObject({ code: 'HOLD_NOT_KEPT' });
    await decide('reject', payment, { keepHold: true });
    expect(await queue('kept')).toEqual([payment.id]);

    for (const attempt of [
      () => user.pay(shop, 1),
      () => user.topUp(10_000),
      () => user.gift(friend, 1),
    ])
      await expect(attempt()).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
    expect((await friend.gift(user, 1000)).status).toBe('Claimed');

    await decide('lift', payment);
    expect((await user.pay(shop, 1)).status).toBe('Approved');
    expect(await queue('closed')).toContain(payment.id);
  });

  test('racing decisions have one winner', async () => {
    const { user, payment } = await heldPayment();
    const outcomes = await Promise.allSettled(
      (['release', 'reject', 'release', 'reject'] as const).map((decision) =>
        decide(decision, payment),
      ),
    );
    expect(
      outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason.code] : [])),
    ).toEqual(Array(3).fill('HOLD_ALREADY_REVIEWED'));
    const { review } = outcomes.find((outcome) => outcome.status === 'fulfilled').value;
    expect((await user.wallet()).balance).toBe(review.decision === 'release' ? 90_000 : 95_000);
  });
});
