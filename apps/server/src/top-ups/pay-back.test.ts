import { DAY_MS, MINUTE_MS, SECOND_MS } from '@voucher/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { settings } from '../platform/tables';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();
const shop = await world.addShop();

/** A user with one top-up of 100,000 won, of which `spent` is spent. */
async function toppedUp(spent = 0) {
  const user = await world.signUp();
  const params = await user.topUp(100_000);
  if (spent) await user.pay(shop, spent);
  const account = await user.account();
  return {
    user,
    account,
    params,
    read: () => user.call('GET /top-ups/:id', { params }),
    ask: (kind, more = {}) =>
      user.send(`POST /top-ups/:id/${kind}`, { params, body: { ...user.money(), ...more } }),
    paidBack: async () => (await world.bankBalance(account)) - (5_000_000 - 90_000),
  };
}
const cancelPayment = ({ id }) =>
  shop.owner.call('POST /sales/:id/cancel', { params: { id }, body: shop.owner.money() });

describe('cancel', () => {
  test('takes the face amount from the balance, and returns the whole charge', async () => {
    const { user, account, params, ask, paidBack } = await toppedUp();
    await world.advance(2 * DAY_MS);
    const { body } = await ask('cancel', { expectedAmount: 90_000 });

    expect(body).toMatchObject({
      status: 'Cancelled',
      leftAmount: 0,
      refundedAmount: 100_000,
      action: null,
      spendingToRefund: null,
      payouts: [
        {
          kind: 'cancel',
          amount: 90_000,
          faceAmount: 100_000,
          status: 'Paid',
          account: { id: account.id },
        },
      ],
    });
    expect((await user.wallet()).balance).toBe(0);
    expect(await paidBack()).toBe(90_000);
    expect((await user.call('GET /history', { query: { type: 'Refund' } })).items).toMatchObject([
      { kind: 'cancel', recordId: params.id, bankAmount: 90_000, status: 'Paid' },
    ]);
  });

  test('is open in the last second of day 7, and closed in the next', async () => {
    const [early, late] = [await toppedUp(), await toppedUp()];
    await world.advance(7 * DAY_MS - SECOND_MS);
    expect((await early.ask('cancel')).body.status).toBe('Cancelled');
    await world.advance(SECOND_MS);
    expect(await late.read()).toMatchObject({
      action: null,
      cancelDeadline: world.now().toISOString(),
      spendingToRefund: 60_000,
    });
    expect((await late.ask('cancel')).problem.code).toBe('CANCEL_NOT_ALLOWED');
  });

  test('counts its 7 days from when the bank completed the top-up', async () => {
    const user = await world.signUp();
    await user.account();
    await world.bankFault('in-progress');
    const params = await user.topUp(10_000);
    expect(
      (await user.send('POST /top-ups/:id/cancel', { params, body: user.money() })).problem.code,
    ).toBe('CANCEL_NOT_ALLOWED');
    await world.advance(DAY_MS);
    await world.advance(7 * DAY_MS - SECOND_MS);
    expect((await user.call('GET /top-ups/:id', { params })).action.kind).toBe('cancel');
  });

  test('is closed by spending one won, and opens again when that payment is cancelled', async () => {
    const { user, ask } = await toppedUp();
    const payment = await user.pay(shop, 1);
    expect((await ask('cancel')).problem.code).toBe('CANCEL_NOT_ALLOWED');
    await cancelPayment(payment);
    expect((await ask('cancel')).body.status).toBe('Cancelled');
  });

  test('needs the confirmation', async () => {
    const { user, ask, read } = await toppedUp();
    expect(
      (await ask('cancel', { auth: { ...user.auth, credential: '907153' } })).problem.code,
    ).toBe('WRONG_CREDENTIAL');
    expect((await read()).status).toBe('Completed');
  });

  test('has one winner among racing cancels, and a repeat of its key moves nothing', async () => {
    const { user, ask, paidBack } = await toppedUp();
    const keys = Array.from({ length: 10 }, () => user.money());
    const outcomes = await Promise.all(keys.map((key) => ask('cancel', key)));
    expect(outcomes.flatMap(({ problem }) => problem?.code ?? [])).toEqual(
      Array(9).fill('CANCEL_NOT_ALLOWED'),
    );

    const repeat = await ask('cancel', keys[outcomes.findIndex(({ body }) => body)]);
    expect(repeat.body.payouts).toHaveLength(1);
    expect(await paidBack()).toBe(90_000);
  });

  test('has one winner when it races a payment', async () => {
    for (let round = 0; round < 6; round++) {
      const { user, ask, paidBack } = await toppedUp();
      const [cancel, payment] = await Promise.all([
        ask('cancel'),
        user.send('POST /payments', {
          body: { ...user.money(), merchantCode: shop.merchantCode, price: 1000 },
        }),
      ]);
      expect([
        cancel.problem?.code,
        payment.problem?.code,
        (await user.wallet()).balance,
        await paidBack(),
      ]).toBeOneOf([
        [undefined, 'INSUFFICIENT_BALANCE', 0, 90_000],
        ['CANCEL_NOT_ALLOWED', undefined, 99_000, 0],
      ]);
    }
  });
});

describe('refund', () => {
  test('is closed one won under 60%, and open at exactly 60%', async () => {
    const { user, ask, read, paidBack } = await toppedUp(59_999);
    expect(await read()).toMatchObject({
      action: null,
      actionAccountId: null,
      spendingToRefund: 1,
    });
    expect((await ask('refund')).problem.code).toBe('REFUND_NOT_ALLOWED');

    await user.pay(shop, 1);
    expect((await read()).action).toEqual({ kind: 'refund', amount: 36_000 });
    expect((await ask('refund')).body).toMatchObject({
      status: 'Refunded',
      usedAmount: 60_000,
      leftAmount: 0,
      action: null,
    });
    expect([(await user.wallet()).balance, await paidBack()]).toEqual([0, 36_000]);
    expect((await ask('refund')).problem.code).toBe('REFUND_NOT_ALLOWED');
  });

  test('is not a way to cancel', async () => {
    expect((await (await toppedUp()).ask('refund')).problem.code).toBe('REFUND_NOT_ALLOWED');
  });

  test('uses the rate that the top-up was bought at, after the 7 days too', async () => {
    const { ask, paidBack } = await toppedUp(70_005);
    await world.db.update(settings).set({ discountRateBps: 1500 });
    onTestFinished(() => world.db.update(settings).set({ discountRateBps: 1000 }));
    await world.advance(20 * DAY_MS);
    expect((await ask('refund')).body.discountRate).toBe(0.1);
    expect(await paidBack()).toBe(26_996);
  });

  test('is refused with the new figure when a payment has changed it', async () => {
    const { user, ask } = await toppedUp(60_000);
    await user.pay(shop, 10_000);
    expect((await ask('refund', { expectedAmount: 36_000 })).problem).toMatchObject({
      code: 'AMOUNT_CHANGED',
      amount: 27_000,
    });
  });

  test('leaves received vouchers and other top-ups alone, and counts them in the spending still needed', async () => {
    const { user, ask } = await toppedUp(70_000);
    await world.advance(SECOND_MS);
    const params = await user.topUp(50_000);
    await (await toppedUp()).user.gift(user, 5000);
    expect((await user.call('GET /top-ups/:id', { params })).spendingToRefund).toBe(
      5000 + 30_000 + 30_000,
    );

    await ask('refund');
    expect(await user.wallet()).toMatchObject({ balance: 55_000, giftReceivedUnspent: 5000 });
  });

  test('does not count an unclaimed gift until it is claimed', async () => {
    const { user, read } = await toppedUp();
    const friend = { name: '김영희', phone: newPhone() };
    await user.gift(friend, 60_000);
    expect(await read()).toMatchObject({
      usedAmount: 60_000,
      reservedAmount: 60_000,
      action: null,
      spendingToRefund: null,
    });
    await world.signUp(friend);
    expect(await read()).toMatchObject({
      reservedAmount: 0,
      action: { kind: 'refund', amount: 36_000 },
    });
  });

  test('pays a returned gift in a second refund, rounding the total once', async () => {
    const { user, ask, paidBack } = await toppedUp(60_000);
    await user.gift({ name: '김영희', phone: newPhone() }, 10_005);
    await ask('refund');
    expect(await paidBack()).toBe(26_996);

    await world.advance(30 * DAY_MS);
    expect((await user.wallet()).balance).toBe(10_005);
    expect((await ask('refund')).body.payouts.map(({ amount }) => amount)).toEqual([26_996, 9004]);
    expect(await paidBack()).toBe(36_000);
  });

  test('stays closed when a cancelled payment takes a refunded top-up under 60%, but the money can be spent', async () => {
    const { user, ask, read } = await toppedUp();
    const payment = await user.pay(shop, 60_000);
    await ask('refund');
    await cancelPayment(payment);

    expect(await read()).toMatchObject({
      status: 'Refunded',
      usedAmount: 0,
      leftAmount: 60_000,
      action: null,
    });
    expect((await ask('cancel')).problem.code).toBe('CANCEL_NOT_ALLOWED');
    expect((await user.pay(shop, 60_000)).status).toBe('Approved');
  });

  test('is open under review, and does not count or pay out the held payment', async () => {
    const { user, ask, read } = await toppedUp();
    for (let n = 0; n < 5; n++) await user.pay(shop, 12_000);
    await expect(user.pay(shop, 10_000)).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
    expect((await ask('refund')).body).toMatchObject({
      reservedAmount: 10_000,
      payouts: [{ amount: 27_000 }],
    });

    await world.advance(30 * MINUTE_MS);
    expect((await read()).action).toEqual({ kind: 'refund', amount: 9000 });
  });
});

describe('the destination', () => {
  test('is the account that paid, while that is usable', async () => {
    const { user, ask } = await toppedUp();
    expect((await ask('cancel', { accountId: (await user.addAccount()).id })).problem.code).toBe(
      'PAYOUT_ACCOUNT_FIXED',
    );
  });

  test("is another of the user's own accounts once that one is deleted", async () => {
    const { user, account, ask, read } = await toppedUp();
    const other = await user.addAccount();
    await user.call('DELETE /bank-accounts/:id', { params: account });
    expect(await read()).toMatchObject({ action: { kind: 'cancel' }, actionAccountId: null });

    expect((await ask('cancel')).problem.code).toBe('PAYOUT_ACCOUNT_NEEDED');
    expect((await ask('cancel', { accountId: account.id })).problem.code).toBe('ACCOUNT_NOT_FOUND');
    expect((await ask('cancel', { accountId: (await shop.owner.account()).id })).problem.code).toBe(
      'ACCOUNT_NOT_FOUND',
    );
    await ask('cancel', { accountId: other.id });
    expect(await world.bankBalance(other)).toBe(5_090_000);
  });
});

describe('what a top-up was spent on', () => {
  test('lists its own share of each payment and gift, and leaves out what came back', async () => {
    const { user, params } = await toppedUp();
    await (await toppedUp()).user.gift(user, 4000);
    const payment = await user.pay(shop, 10_000);
    await cancelPayment(await user.pay(shop, 500));
    await world.advance(SECOND_MS);
    const gift = await user.gift({ name: '김영희', phone: newPhone() }, 3000);

    expect((await user.call('GET /top-ups/:id/uses', { params })).items).toEqual([
      {
        id: gift.id,
        kind: 'gift',
        counterparty: '김영희',
        amount: 3000,
        reserved: true,
        createdAt: gift.createdAt,
      },
      {
        id: payment.id,
        kind: 'payment',
        counterparty: shop.name,
        amount: 6000,
        reserved: false,
        createdAt: payment.createdAt,
      },
    ]);
  });

  test('comes a page at a time', async () => {
    const { user, params } = await toppedUp();
    for (let n = 0; n < 31; n++) await user.gift(shop.owner, 100);
    const first = await user.call('GET /top-ups/:id/uses', { params });
    const second = await user.call('GET /top-ups/:id/uses', {
      params,
      query: { cursor: first.nextCursor },
    });
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 1, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
  });
});
