import { EventEmitter, once } from 'node:events';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { notifications } from '../notifications/tables';
import { useWorld } from '../testing/harness';
import { transfers } from './tables';

const world = await useWorld();
const realBank = world.context.bank;
afterEach(() => vi.restoreAllMocks());

async function customer() {
  const user = await world.signUp();
  const account = await user.addAccount();
  return {
    user,
    account,
    read: (params) => user.call('GET /top-ups/:id', { params }),
    cancel: (params) => user.call('POST /top-ups/:id/cancel', { params, body: user.money() }),
    redirect: (params, { id }) =>
      user.send('PUT /payouts/:id/account', { params, body: { accountId: id } }),
    /** The wallet, what has left the bank account, and how many transfer ids were ever made. */
    books: async () => ({
      balance: (await user.wallet()).balance,
      charged: 5_000_000 - (await world.bankBalance(account)),
      ids: await world.db.$count(transfers, eq(transfers.userId, user.id)),
    }),
    notices: async () =>
      (
        await world.db
          .select()
          .from(notifications)
          .where(eq(notifications.userId, user.id))
          .orderBy(notifications.id)
      ).map(({ bodyEn }) => bodyEn),
  };
}

/** The server gets no further than this step of its next call to the bank. */
function stopAt(step) {
  const steps = new EventEmitter();
  vi.spyOn(world.context, 'bank').mockImplementationOnce(async (...call) => {
    const reply = step === 'after the bank acts' ? await realBank(...call) : undefined;
    steps.emit('reached');
    await once(steps, 'resume');
    return reply ?? realBank(...call);
  });
  return { reached: once(steps, 'reached'), resume: () => steps.emit('resume') };
}

const NO_DECISION = ['drop-request', 'drop-reply', 'in-progress', 'unavailable'];
const STOPS = ['before the bank is called', 'after the bank acts'];

describe('a top-up', () => {
  test.each(['funds', 'limit', 'declined'])(
    'that the bank refuses for %s fails with that reason, and a new try works',
    async (reason) => {
      const { user, books } = await customer();
      await world.bankFault('decline', { reason });
      expect(await user.topUp(100_000)).toMatchObject({
        status: 'Failed',
        failureReason: reason,
        action: null,
        leftAmount: 0,
      });
      await world.advance(HOUR_MS);
      expect(await books()).toEqual({ balance: 0, charged: 0, ids: 1 });
      expect((await user.topUp(100_000)).status).toBe('Completed');
    },
  );

  test.each(NO_DECISION)('that meets %s answers 202, and then completes once', async (mode) => {
    const { user, account, read, books, notices } = await customer();
    const input = { body: { ...user.money(), accountId: account.id, faceAmount: 100_000 } };
    await world.bankFault(mode);
    const first = await user.send('POST /top-ups', input);
    expect([first.status, first.body.status, (await books()).balance]).toEqual([202, 'Pending', 0]);
    expect((await user.send('POST /top-ups', input)).status).toBe(202);

    await world.advance(2 * SECOND_MS);
    expect((await read(first.body)).status).toBe('Completed');
    expect((await user.send('POST /top-ups', input)).status).toBe(200);
    expect(await books()).toEqual({ balance: 100_000, charged: 90_000, ids: 1 });
    expect(await notices()).toEqual([expect.stringContaining('₩100,000')]);
  });

  test('stays pending through a long outage, asking less and less often', async () => {
    const { user, read, books } = await customer();
    await world.bankFault('drop-reply');
    await world.bankFault('unavailable', { operation: 'inquiry', count: 1000 });
    const topUp = await user.topUp(100_000);
    const bank = vi.spyOn(world.context, 'bank');
    for (let second = 0; second < 40; second++) await world.advance(SECOND_MS);
    expect(bank.mock.calls.map(([operation]) => operation)).toEqual(Array(5).fill('inquiry'));

    for (let hour = 0; hour < 15; hour++) await world.advance(HOUR_MS);
    expect((await read(topUp)).status).toBe('Pending');
    await world.clearFaults();
    await world.advance(5 * MINUTE_MS);
    expect(await books()).toEqual({ balance: 100_000, charged: 90_000, ids: 1 });
  });

  test('whose request was lost fails only when the bank refuses the same id', async () => {
    const { user, account, read } = await customer();
    await world.bankFault('drop-request');
    const topUp = await user.topUp(100_000);
    await world.changeBankAccount(account, { balance: 89_999 });
    await world.advance(MINUTE_MS);
    expect(await read(topUp)).toMatchObject({ status: 'Failed', failureReason: 'funds' });
  });

  test.each(STOPS)(
    'whose server stops %s is finished by the job, and not again when that server wakes',
    async (step) => {
      const { user, books, notices } = await customer();
      const stop = stopAt(step);
      const request = user.topUp(100_000);
      await stop.reached;
      await world.advance(2 * MINUTE_MS);
      expect(await books()).toEqual({ balance: 100_000, charged: 90_000, ids: 1 });

      stop.resume();
      expect((await request).status).toBe('Completed');
      expect(await books()).toEqual({ balance: 100_000, charged: 90_000, ids: 1 });
      expect(await notices()).toHaveLength(1);
    },
  );

  test('holds no connection or lock while the bank is slow, so payments go on', async () => {
    const shop = await world.addShop();
    const crowd = await Promise.all(Array.from({ length: 15 }, customer));
    const [{ user }] = crowd;
    await user.topUp(10_000);
    await world.bankFault('delay', { count: crowd.length, delayMs: MINUTE_MS });
    const bank = vi.spyOn(world.context, 'bank');
    const rush = Promise.all(crowd.map((each) => each.user.topUp(10_000)));
    await vi.waitFor(() => expect(bank).toHaveBeenCalledTimes(crowd.length), 10_000);

    expect((await user.pay(shop, 1000)).status).toBe('Approved');
    expect((await user.wallet()).balance).toBe(9000);
    await world.clearFaults();
    await rush;
    await world.advance(MINUTE_MS);
    expect((await user.wallet()).balance).toBe(19_000);
  });
});

describe('a payout', () => {
  test.each(NO_DECISION)(
    'that meets %s takes the vouchers at once, and is paid once',
    async (mode) => {
      const { user, read, cancel, books } = await customer();
      const topUp = await user.topUp(100_000);
      await world.bankFault(mode);
      expect(await cancel(topUp)).toMatchObject({
        status: 'Cancelled',
        payouts: [{ status: 'Sending', paidAt: null }],
      });
      expect((await books()).balance).toBe(0);

      await world.advance(2 * SECOND_MS);
      expect((await read(topUp)).payouts).toMatchObject([
        { status: 'Paid', paidAt: world.now().toISOString() },
      ]);
      expect(await books()).toEqual({ balance: 0, charged: 0, ids: 2 });
    },
  );

  test.each(STOPS)('whose server stops %s is paid once', async (step) => {
    const { user, cancel, books } = await customer();
    const topUp = await user.topUp(100_000);
    const stop = stopAt(step);
    const request = cancel(topUp);
    await stop.reached;
    await world.advance(2 * MINUTE_MS);
    expect(await books()).toEqual({ balance: 0, charged: 0, ids: 2 });

    stop.resume();
    expect((await request).payouts).toMatchObject([{ status: 'Paid' }]);
    expect(await books()).toEqual({ balance: 0, charged: 0, ids: 2 });
  });

  test('to a closed account waits, tells the user, and goes once to the account that they pick', async () => {
    const { user, account, read, cancel, redirect, books, notices } = await customer();
    const topUp = await user.topUp(100_000);
    await world.changeBankAccount(account, { closed: true });
    const [payout] = (await cancel(topUp)).payouts;
    expect(payout).toMatchObject({ status: 'NeedsAccount', refusal: 'closedAccount' });
    expect(await notices()).toContainEqual(expect.stringContaining('Choose'));
    await world.advance(HOUR_MS);
    expect((await books()).ids).toBe(2);

    expect((await redirect(payout, account)).problem.code).toBe('ACCOUNT_CLOSED');
    await user.call('DELETE /bank-accounts/:id', { params: account });
    const other = await user.addAccount();
    await Promise.all(Array.from({ length: 8 }, () => redirect(payout, other)));
    expect((await read(topUp)).payouts).toMatchObject([
      { status: 'Paid', refusal: null, account: { id: other.id } },
    ]);
    expect([await world.bankBalance(other), (await books()).ids]).toEqual([5_090_000, 3]);
  });

  test('that was declined can go to the same account, when the user has no other', async () => {
    const { user, account, cancel, redirect, books } = await customer();
    const topUp = await user.topUp(100_000);
    await world.bankFault('decline', { count: 2 });
    const [payout] = (await cancel(topUp)).payouts;
    expect((await redirect(payout, account)).body).toMatchObject({
      status: 'NeedsAccount',
      refusal: 'declined',
    });
    expect((await redirect(payout, account)).body.status).toBe('Paid');
    expect(await books()).toEqual({ balance: 0, charged: 0, ids: 4 });
  });

  test('cannot be redirected while the bank may still pay it', async () => {
    const { user, cancel, redirect, books } = await customer();
    const topUp = await user.topUp(100_000);
    await world.bankFault('drop-reply');
    const [payout] = (await cancel(topUp)).payouts;
    expect((await redirect(payout, await user.addAccount())).problem.code).toBe('PAYOUT_UNDER_WAY');
    await world.advance(MINUTE_MS);
    expect(await books()).toEqual({ balance: 0, charged: 0, ids: 2 });
  });

  test('can be redirected only by its user, to their own account', async () => {
    const [owner, other] = [await customer(), await customer()];
    const topUp = await owner.user.topUp(100_000);
    await world.bankFault('decline');
    const [payout] = (await owner.cancel(topUp)).payouts;
    expect((await other.redirect(payout, other.account)).problem.code).toBe('NOT_FOUND');
    expect((await owner.redirect(payout, other.account)).problem.code).toBe('ACCOUNT_NOT_FOUND');
  });
});
