import { DAY_MS, dayPeriod, koreanDay } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';

const world = await useWorld();
const run = async () => (await signInOperator(world)).call('POST /operator/settlement-runs');
const toMidnight = (lessMs = 0) =>
  world.advance(+dayPeriod(koreanDay(world.now())).end - +world.now() - lessMs);

async function trade(...prices) {
  const [shop, customer] = [await world.addShop(), await world.signUp()];
  await customer.topUp(100_000);
  const sales = [];
  for (const price of prices) sales.push(await customer.pay(shop, price));
  const params = { id: shop.id };
  const account = await shop.owner.addAccount();
  const before = await world.bankBalance(account);
  return {
    shop,
    customer,
    sales,
    account,
    received: async () => (await world.bankBalance(account)) - before,
    pick: (accountId = account.id) =>
      shop.owner.call('PUT /me/merchants/:id/payout-account', { params, body: { accountId } }),
    settlements: async () =>
      (await shop.owner.call('GET /me/merchants/:id/settlements', { params, query: {} })).items,
    cancel: ({ id }) =>
      shop.owner.call('POST /sales/:id/cancel', { params: { id }, body: shop.owner.money() }),
  };
}

test('a day settles from Korean midnight, less its cancels and a fee rounded down, and once however often it is run', async () => {
  const { shop, sales, received, pick, settlements, cancel } = await trade(9000, 999, 5000);
  const day = koreanDay(world.now());
  await pick();
  await (
    await signInOperator(world)
  ).call('PUT /operator/rates', { body: { discountRate: 0.1, feeRate: 0.015 } });
  await toMidnight(1);
  await cancel(sales[2]);
  await run();
  expect(await settlements()).toEqual([]);

  await world.advance(1);
  await expect(cancel(sales[0])).rejects.toMatchObject({ code: 'SALE_CANCEL_CLOSED' });
  await Promise.all([run(), run()]);
  expect(await settlements()).toMatchObject([
    {
      periodStart: day,
      periodEnd: day,
      grossSales: 9999,
      fees: 149,
      netPaid: 9850,
      status: 'Scheduled',
    },
  ]);
  await world.bankFault('drop-reply', { count: 1 });
  await world.runJobs();
  await world.advance(DAY_MS);
  expect(await run()).toMatchObject({ merchantCount: 0 });
  const [settlement] = await settlements();
  expect([settlement.status, await received()]).toEqual(['Paid', 9850]);
  const { items } = await shop.owner.call('GET /settlements/:id/sales', {
    params: { id: settlement.id },
    query: {},
  });
  expect(items.map(({ amount }) => amount)).toEqual([999, 9000]);
});

test('without a payout account the money waits, and goes when the owner picks one of their own', async () => {
  const { customer, received, pick, settlements } = await trade(10_000);
  await toMidnight();
  await run();
  await world.runJobs();
  const [waiting] = await settlements();
  expect(waiting).toMatchObject({ status: 'Scheduled', needsAccount: true });
  await expect(
    customer.call('GET /settlements/:id', { params: { id: waiting.id } }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(pick((await customer.account()).id)).rejects.toMatchObject({
    code: 'ACCOUNT_NOT_FOUND',
  });
  await Promise.all([pick(), pick()]);
  await world.runJobs();
  expect(await received()).toBe(waiting.netPaid);
});

test('a closed payout account sends the settlement back to wait', async () => {
  const { account, pick, settlements } = await trade(10_000);
  await pick();
  await world.changeBankAccount(account, { closed: true });
  await toMidnight();
  await run();
  await world.runJobs();
  expect(await settlements()).toMatchObject([{ status: 'Scheduled', needsAccount: true }]);
});

test('a run that fails midway stamps nothing, and the next pays once', async () => {
  const { received, pick, settlements } = await trade(10_000);
  await pick();
  await toMidnight();
  await world.db.execute('alter table settlements add constraint broken check (false) not valid');
  await expect(run()).rejects.toMatchObject({ code: 'SERVER_ERROR' });
  await world.db.execute('alter table settlements drop constraint broken');
  await run();
  await world.runJobs();
  expect(await settlements()).toMatchObject([{ grossSales: 10_000, netPaid: await received() }]);
});

test('each payment is either cancelled or settled when cancels race midnight and a run', async () => {
  const { sales, settlements, cancel } = await trade(1000, 1000, 1000, 1000);
  await toMidnight(1);
  const cancels = sales.map(cancel);
  const outcomes = Promise.allSettled(cancels);
  await Promise.any(cancels);
  world.sandbox.clock.move(1);
  await run();
  const kept = (await outcomes).filter(({ status }) => status === 'rejected').length;
  expect((await settlements())[0]?.grossSales ?? 0).toBe(kept * 1000);
});
