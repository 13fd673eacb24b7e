import { randomUUID } from 'node:crypto';
import { HELD_PAYMENT_TIMEOUT_MS, PAYMENT_REQUEST_LIFE_MS } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { mallCaller } from '@voucher/sandbox/mall/client';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { addMall } from './manage';

const world = await useWorld();
const operator = await signInOperator(world);
const CREATE = 'POST /mall/payment-requests';
const mallUrl = 'https://mall.example/';

async function openMall(plan = {}) {
  const shop = await world.addShop(plan);
  const body = { merchantCode: shop.merchantCode, mallUrl };
  const { key } = await operator.call('POST /operator/malls', { body });
  const server = mallCaller(world.transport, key);
  return {
    ...shop,
    key,
    server,
    at: { params: { id: shop.id } },
    order: async (price) => ({
      mallId: shop.id,
      id: (await server.call(CREATE, { body: { orderId: randomUUID(), title: '송편', price } })).id,
    }),
    result: ({ id }) => server.call('GET /mall/payment-requests/:id', { params: { id } }),
  };
}
async function shopper() {
  const user = await world.signUp();
  await user.topUp(10_000);
  return user;
}
const quote = (user, params) => user.send('GET /malls/:mallId/payment-requests/:id', { params });
const pay = (user, params, body = user.money()) =>
  user.send('POST /malls/:mallId/payment-requests/:id/pay', { params, body });
const balanceOf = async (user) => (await user.wallet()).balance;
const listed = async (user, { id }) =>
  (await user.call('GET /malls', { query: {} })).items.find((each) => each.id === id);

const mall = await openMall();

test('an order is paid at the price that the mall registered, and the mall learns only that', async () => {
  const user = await shopper();
  const sale = await openMall({ promotions: [{ benefitType: 'PercentOff', value: 10 }] });
  const order = await sale.order(5000);
  expect(await sale.result(order)).toMatchObject({ status: 'Open', payment: null });
  expect((await quote(user, order)).body).toMatchObject({ merchantName: sale.name, amount: 4500 });

  const stale = await pay(user, order, { ...user.money(), expectedAmount: 5000 });
  expect(stale.problem.code).toBe('AMOUNT_CHANGED');
  const { body: paid } = await pay(user, order, { ...user.money(), price: 1 });
  expect(paid).toMatchObject({ channel: 'Online', status: 'Approved', price: 5000, amount: 4500 });
  const { status, payment } = await sale.result(order);
  expect([status, payment]).toEqual([
    'Approved',
    { id: paid.id, amount: 4500, promoDiscount: 500 },
  ]);

  const history = async (place) => (await user.call('GET /history', { query: { place } })).items;
  expect([await history('Online'), await history('Offline')]).toMatchObject([
    [{ id: paid.id }],
    [],
  ]);
});

test('a request is paid once, also when users race and repeat', async () => {
  const users = [await shopper(), await shopper()];
  const order = await mall.order(1000);
  const bodies = users.map((user) => user.money());
  const attempt = () => Promise.all(users.map((user, at) => pay(user, order, bodies[at])));
  const outcomes = (await attempt()).map(({ body, problem }) => body?.id ?? problem.code);
  expect(outcomes.toSorted()).toEqual([(await mall.result(order)).payment.id, 'REQUEST_USED']);

  expect((await attempt()).map(({ body, problem }) => body?.id ?? problem.code)).toEqual(outcomes);
  for (const user of users) expect((await pay(user, order)).problem.code).toBe('REQUEST_USED');
  expect((await Promise.all(users.map(balanceOf))).sort()).toEqual([10_000, 9000]);
});

test('a refused payment leaves the request open', async () => {
  const user = await shopper();
  const order = await mall.order(15_000);
  expect((await pay(user, order)).problem.code).toBe('INSUFFICIENT_BALANCE');
  expect((await quote(mall.owner, order)).problem.code).toBe('OWN_MERCHANT');
  await user.topUp(10_000);
  expect((await pay(user, order)).status).toBe(200);
});

test('a request expires, and stays so for a server whose clock is behind', async () => {
  const user = await shopper();
  const order = await mall.order(1000);
  await world.advance(PAYMENT_REQUEST_LIFE_MS - 1);
  expect((await quote(user, order)).status).toBe(200);
  await world.advance(1);
  expect((await pay(user, order)).problem.code).toBe('REQUEST_EXPIRED');
  expect((await mall.result(order)).status).toBe('Expired');

  await world.advance(-1000);
  expect((await pay(user, order)).problem.code).toBe('REQUEST_EXPIRED');
  expect(await balanceOf(user)).toBe(10_000);
});

test("a mall's repeat returns the same request, and its order id takes no other price", async () => {
  const body = { orderId: randomUUID(), title: '송편', price: 1000 };
  const [first, second] = await Promise.all([1, 2].map(() => mall.server.call(CREATE, { body })));
  expect(second).toEqual(first);
  const changed = await mall.server.send(CREATE, { body: { ...body, price: 2000 } });
  expect(changed.problem.code).toBe('ORDER_REUSED');
});

test.each([{ price: 0 }, { title: ' \u3164' }, { orderId: '' }])(
  'an order with %j is refused by name',
  async (fault) => {
    const body = { orderId: randomUUID(), title: '송편', price: 1000, ...fault };
    expect((await mall.server.send(CREATE, { body })).problem.field).toBe(Object.keys(fault)[0]);
  },
);

test("one mall can neither read another's request nor have it paid", async () => {
  const [user, other] = [await shopper(), await openMall()];
  const order = await mall.order(1000);
  await expect(other.result(order)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect((await pay(user, { ...order, mallId: other.id })).problem.code).toBe('NOT_FOUND');
  expect((await pay(user, { ...order, id: randomUUID() })).problem.code).toBe('NOT_FOUND');
  expect(await balanceOf(user)).toBe(10_000);
});

test.each([
  ['released', 'Approved', 8995],
  ['left unreviewed', 'Declined', 9995],
])('a held payment reads Held past the expiry, and once %s, %s', async (ending, status, left) => {
  const user = await shopper();
  for (let count = 0; count < 5; count++) await user.pay(mall, 1);
  const order = await mall.order(1000);
  const { problem } = await pay(user, order);
  expect(problem).toMatchObject({ code: 'UNDER_REVIEW', record: { status: 'Held' } });
  expect((await pay(await shopper(), order)).problem.code).toBe('REQUEST_USED');
  await world.advance(PAYMENT_REQUEST_LIFE_MS);
  expect((await mall.result(order)).status).toBe('Held');

  const params = { id: problem.record.id };
  if (ending === 'released')
    await operator.call('POST /operator/holds/:id/release', { params, body: {} });
  await world.advance(HELD_PAYMENT_TIMEOUT_MS);
  expect([(await mall.result(order)).status, await balanceOf(user)]).toEqual([status, left]);
});

test('a sale that the owner cancels reads Cancelled, and is not paid again', async () => {
  const user = await shopper();
  const order = await mall.order(1000);
  const { id } = (await pay(user, order)).body;
  await mall.owner.call('POST /sales/:id/cancel', { params: { id }, body: mall.owner.money() });
  expect((await mall.result(order)).status).toBe('Cancelled');
  expect((await pay(user, order)).problem.code).toBe('REQUEST_USED');
});

test('a suspended mall is hidden and takes nothing, but can still ask for results', async () => {
  const [user, shut] = [await shopper(), await openMall()];
  const order = await shut.order(1000);
  await operator.call('POST /operator/merchants/:id/suspend', {
    ...shut.at,
    body: { reason: '점검' },
  });
  expect(await listed(user, shut)).toBeUndefined();
  expect((await pay(user, order)).problem.code).toBe('MERCHANT_UNAVAILABLE');
  await expect(shut.order(1000)).rejects.toMatchObject({ code: 'MERCHANT_UNAVAILABLE' });
  expect((await shut.result(order)).status).toBe('Open');
});

test('the operator moves a mall, replaces its key and removes it, all on record', async () => {
  const [user, managed] = [await shopper(), await openMall()];
  const { id, name, merchantCode, at } = managed;
  const order = await managed.order(1000);
  const again = await operator.send('POST /operator/malls', { body: { merchantCode, mallUrl } });
  expect(again.problem.code).toBe('MALL_EXISTS');

  const body = { mallUrl: ' HTTPS://New.example/shop ' };
  await operator.call('PATCH /operator/malls/:id', { ...at, body });
  const moved = { id, name, description: '', mallUrl: 'https://new.example/shop' };
  expect(await listed(user, managed)).toEqual(moved);

  const { key } = await operator.call('POST /operator/malls/:id/key', at);
  const ask = () =>
    mallCaller(world.transport, key).send('GET /mall/payment-requests/:id', { params: order });
  await expect(managed.result(order)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect((await ask()).status).toBe(200);

  await operator.call('DELETE /operator/malls/:id', at);
  expect([(await ask()).status, await listed(user, managed)]).toEqual([401, undefined]);
  expect((await pay(user, order)).problem.code).toBe('MERCHANT_UNAVAILABLE');

  const { items } = await operator.call('GET /operator/actions', { query: {} });
  const actions = items.filter(({ subjectId }) => subjectId === id).map(({ action }) => action);
  expect(actions).toEqual(['removeMall', 'replaceMallKey', 'saveMall', 'saveMall']);
  expect(JSON.stringify([items, world.logs])).not.toContain(key);
});

test.each(['javascript:alert(1)', 'mall.example', 'https://mall.example@other.example/'])(
  'the address %s is refused by name',
  async (address) => {
    const body = { mallUrl: address };
    const { problem } = await operator.send('PATCH /operator/malls/:id', { ...mall.at, body });
    expect(problem.field).toBe('mallUrl');
  },
);

test('production takes no mall over plain HTTP', async () => {
  const context = { ...world.context, config: { ...world.context.config, mode: 'production' } };
  const plain = { merchantCode: mall.merchantCode, mallUrl: 'http://mall.example/' };
  await expect(addMall(context, randomUUID(), plain)).rejects.toThrow('MALL_URL_INSECURE');
});
