import { DAY_MS, MAX_LICENCE_BYTES } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { expect, test } from 'vitest';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();
const PDF = Buffer.from('%PDF-1.7\n%%EOF');
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

function apply(user, fields = {}, licence = PDF) {
  const form = new FormData();
  const all = {
    name: '새봄떡집',
    bizRegNo: '220-81-62517',
    category: 'cafe',
    province: '서울',
    district: '중구',
    address: '시장길 1',
    ...fields,
  };
  for (const [name, value] of Object.entries(all)) form.append(name, value);
  if (licence) form.append('licence', new Blob([licence], { type: 'image/png' }), 'licence.png');
  return user.send('POST /merchant-applications', { form });
}

test.each([
  [
    'a page posing as a photo',
    {},
    Buffer.from('<html><script></script>'),
    { code: 'LICENCE_TYPE' },
  ],
  [
    'a licence over 10 MB',
    {},
    Buffer.concat([PDF], MAX_LICENCE_BYTES + 1),
    { code: 'LICENCE_TOO_LARGE' },
  ],
  ['no licence', {}, null, { field: 'licence' }],
  ['a wrong check digit', { bizRegNo: '123-45-67890' }, PDF, { field: 'bizRegNo' }],
  ['a position abroad', { lat: '51', lng: '127' }, PDF, { field: 'lat' }],
])('an application with %s is refused', async (_, fields, licence, problem) => {
  expect((await apply(await world.signUp(), fields, licence)).problem).toMatchObject(problem);
});

test('an application is rejected, made again, approved, suspended and restored', async () => {
  const [owner, other, operator] = [
    await world.signUp(),
    await world.signUp(),
    await signInOperator(world),
  ];
  const decide = (decision, id, body) =>
    operator.call(`POST /operator/merchants/:id/${decision}`, { params: { id }, body });
  const first = (await apply(owner)).body;
  expect((await apply(owner)).problem.code).toBe('ALREADY_APPLIED');
  expect((await apply(other, { bizRegNo: '2208162517' })).problem.code).toBe('BIZ_REG_NO_TAKEN');

  const licence = { params: { id: first.id } };
  expect((await owner.send('GET /operator/merchants/:id/licence', licence)).status).toBe(401);
  expect((await operator.send('GET /operator/merchants/:id/licence', licence)).body).toEqual(PDF);
  await decide('reject', first.id, { reason: '흐려요' });
  expect(await owner.call('GET /me/merchants')).toMatchObject({
    application: { rejectReason: '흐려요' },
    workplaces: [],
  });

  const { id } = (await apply(owner)).body;
  await refused(decide('approve', id, {}), 'POSITION_REQUIRED');
  await decide('approve', id, { lat: 37.5, lng: 127 });
  await refused(decide('reject', id, { reason: '늦음' }), 'MERCHANT_STATUS_CHANGED');
  await decide('suspend', id, { reason: '조사' });
  await refused(
    owner.call('GET /me/merchants/:id/today', { params: { id } }),
    'MERCHANT_NOT_APPROVED',
  );
  await decide('restore', id);
  expect((await owner.call('GET /me/merchants')).workplaces).toMatchObject([{ id, role: 'Owner' }]);
  for (const search of ['새봄', '220-81-62517', owner.phone])
    expect(
      (await operator.call('GET /operator/merchants', { query: { search, status: 'Approved' } }))
        .items,
    ).toMatchObject([{ id }]);
});

test("staff invited before sign-up see today's sales only, until they are removed", async () => {
  const [shop, customer, phone] = [await world.addShop(), await world.signUp(), newPhone()];
  const params = { id: shop.id };
  const invite = () =>
    shop.owner.call('POST /me/merchants/:id/employees', { params, body: { phone } });
  const invited = await invite();
  await refused(invite(), 'ALREADY_EMPLOYEE');
  const staff = await world.signUp({ phone });
  await customer.topUp(10_000);
  const old = await customer.pay(shop, 1000);
  await world.advance(DAY_MS);
  const { id } = await customer.pay(shop, 2000);

  expect(await staff.call('GET /me/merchants/:id/today', { params })).toMatchObject({
    total: 2000,
    count: 1,
    latestIsNew: true,
  });
  expect(
    (await staff.call('GET /me/merchants/:id/sales', { params, query: {} })).items,
  ).toMatchObject([{ id, cancellable: false }]);
  await refused(staff.call('GET /sales/:id', { params: { id: old.id } }), 'NOT_FOUND');
  await refused(
    staff.call('POST /sales/:id/cancel', { params: { id }, body: staff.money() }),
    'OWNER_ONLY',
  );
  for (const part of ['', '/settlements', '/employees', '/promotions'])
    await refused(staff.call(`GET /me/merchants/:id${part}`, { params }), 'OWNER_ONLY');
  await shop.owner.call('DELETE /me/merchants/:id/employees/:employeeId', {
    params: { ...params, employeeId: invited.id },
  });
  await refused(staff.call('GET /me/merchants/:id/today', { params }), 'NOT_FOUND');
});

test('only the owner cancels, once, and the money returns even to a refunded top-up', async () => {
  const [shop, rival, customer] = [
    await world.addShop(),
    await world.addShop(),
    await world.signUp(),
  ];
  const topUp = await customer.topUp(10_000);
  const params = { id: (await customer.pay(shop, 7000)).id };
  await customer.call('POST /top-ups/:id/refund', {
    params: { id: topUp.id },
    body: customer.money(),
  });
  const cancel = (user, body = user.money()) =>
    user.call('POST /sales/:id/cancel', { params, body });
  await refused(cancel(rival.owner), 'NOT_FOUND');
  await refused(cancel(customer), 'NOT_FOUND');
  const body = shop.owner.money();
  expect(await cancel(shop.owner, body)).toMatchObject({ status: 'Cancelled' });
  expect(await cancel(shop.owner, body)).toMatchObject({ status: 'Cancelled' });
  await refused(cancel(shop.owner), 'SALE_NOT_CANCELLABLE');
  expect((await customer.wallet()).balance).toBe(7000);
});

test('a promotion applies until the owner ends it, and ten can run at once', async () => {
  const [shop, customer] = [await world.addShop(), await world.signUp()];
  const params = { id: shop.id };
  const add = () =>
    shop.owner.call('POST /me/merchants/:id/promotions', {
      params,
      body: { title: '봄맞이', benefitType: 'PercentOff', value: 10, days: 1 },
    });
  await customer.topUp(10_000);
  const { id } = await add();
  expect((await customer.pay(shop, 1000)).amount).toBe(900);
  await shop.owner.call('DELETE /me/merchants/:id/promotions/:promotionId', {
    params: { ...params, promotionId: id },
  });
  expect((await customer.pay(shop, 1000)).amount).toBe(1000);
  const tries = await Promise.allSettled(Array.from({ length: 11 }, add));
  expect(tries.filter(({ reason }) => reason)).toMatchObject([
    { reason: { code: 'PROMOTION_LIMIT' } },
  ]);
});
