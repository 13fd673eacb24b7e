import { MINUTE_MS } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { wallets } from '../ledger/tables';
import { employees } from '../merchants/tables';
import { newPhone, useWorld, withToken } from '../testing/harness';

const world = await useWorld();
const operator = await signInOperator(world);

const lastAction = async () => (await operator.call('GET /operator/actions')).items[0];
const find = async (search) =>
  (await operator.call('GET /operator/users', { query: { search } })).items;
const correct = ({ id }, change) =>
  operator.call('PATCH /operator/users/:id', {
    params: { id },
    body: { reason: '신분증 확인', ...change },
  });

describe('rates', () => {
  const setRates = (body) => operator.send('PUT /operator/rates', { body });

  test('a new discount applies to the next top-up, and is logged with who set it', async () => {
    await setRates({ discountRate: 0.0725, feeRate: 0.005 });
    expect(await operator.call('GET /operator/rates')).toEqual({
      discountRate: 0.0725,
      feeRate: 0.005,
    });
    expect(await lastAction()).toMatchObject({
      operator: operator.username,
      action: 'setRates',
      details: { discountRate: '10% → 7.25%', feeRate: '0% → 0.5%' },
    });
    expect(await (await world.signUp()).topUp(100_000)).toMatchObject({ chargedAmount: 92_750 });
  });

  test.each([10, 0.5001, -0.1, 0.00005])('%d is refused as a rate', async (discountRate) => {
    expect((await setRates({ discountRate, feeRate: 0 })).problem).toMatchObject({
      field: 'discountRate',
    });
  });
});

test('the action log pages through every action once, newest first', async () => {
  for (let bps = 1; bps <= 35; bps++)
    await operator.call('PUT /operator/rates', {
      body: { discountRate: 0.1, feeRate: bps / 10_000 },
    });
  const first = await operator.call('GET /operator/actions');
  const second = await operator.call('GET /operator/actions', {
    query: { cursor: first.nextCursor },
  });
  const fees = [...first.items, ...second.items]
    .slice(0, 35)
    .map(({ details }) => details.feeRate.split(' → ')[1]);
  expect(fees).toEqual(Array.from({ length: 35 }, (_, index) => `${(35 - index) / 100}%`));
});

describe('users', () => {
  test('are found by number or name, however it is typed', async () => {
    const { id, phone } = await world.signUp({ name: 'Anna Kim' });
    for (const search of [`+82 ${phone.slice(1)}`, 'annakim', 'ＡＮＮＡ  KIM'])
      expect(await find(search)).toMatchObject([{ id, name: 'Anna Kim', balance: 0 }]);
    expect(await find('%')).toEqual([]);
  });

  test('a corrected name receives gifts, keeps the user signed in, and is logged', async () => {
    const [user, sender] = [await world.signUp({ name: '홍길둥' }), await world.signUp()];
    await sender.topUp(10_000);
    await correct(user, { name: '홍길동', phone: user.phone });

    expect(await lastAction()).toMatchObject({
      subjectId: user.id,
      details: { name: '홍길둥 → 홍길동', reason: '신분증 확인' },
    });
    expect(await sender.gift({ name: '홍길동', phone: user.phone }, 1000)).toMatchObject({
      status: 'Claimed',
    });
    expect(await user.call('GET /me')).toMatchObject({ name: '홍길동' });
  });

  test('a new number signs the user out, keeps their money and settles the gifts that wait for it', async () => {
    const [user, sender, phone] = [await world.signUp(), await world.signUp(), newPhone()];
    await user.topUp(20_000);
    await sender.topUp(10_000);
    await sender.gift({ name: user.name, phone }, 3000);
    await sender.gift({ name: '다른사람', phone }, 4000);

    expect(await correct(user, { phone })).toMatchObject({ phone, balance: 23_000 });
    expect(await sender.wallet()).toMatchObject({ balance: 7000 });
    expect((await world.transport('GET /me', withToken({}, user.tokens.accessToken))).status).toBe(
      401,
    );
    expect(await (await world.signIn({ ...user, phone })).wallet()).toMatchObject({
      balance: 23_000,
    });
    expect(await (await world.signUp({ phone: user.phone })).wallet()).toMatchObject({
      balance: 0,
    });
  });

  test('a new number keeps their jobs, and takes up invitations to it', async () => {
    const [user, phone] = [await world.signUp(), newPhone()];
    const shops = [await world.addShop({ staff: [user] }), await world.addShop()];
    for (const { id, owner } of shops)
      await owner.call('POST /me/merchants/:id/employees', { params: { id }, body: { phone } });

    await correct(user, { phone });
    const jobs = await world.db.select().from(employees).where(eq(employees.userId, user.id));
    expect(jobs).toMatchObject([
      { phone, status: 'Active' },
      { phone, status: 'Active' },
    ]);
  });

  test("another user's number is refused, and nothing changes", async () => {
    const [user, other] = [await world.signUp(), await world.signUp()];
    const before = await lastAction();
    await expect(correct(user, { name: '새이름', phone: other.phone })).rejects.toMatchObject({
      code: 'PHONE_IN_USE',
    });
    expect(await user.call('GET /me')).toMatchObject({ name: user.name, phone: user.phone });
    expect(await lastAction()).toEqual(before);
  });

  test('a number whose sign-up was never finished can be taken', async () => {
    const [user, phone] = [await world.signUp(), newPhone()];
    const unfinished = await world.verifyPhone(phone);
    await correct(user, { phone });
    expect(
      (await world.transport('GET /me', withToken({}, unfinished.tokens.accessToken))).status,
    ).toBe(401);
    expect((await world.signIn({ ...user, phone })).id).toBe(user.id);
  });

  test('of two users given one number at once, one gets it', async () => {
    const [pair, phone] = [[await world.signUp(), await world.signUp()], newPhone()];
    const outcomes = await Promise.allSettled(pair.map((user) => correct(user, { phone })));
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['PHONE_IN_USE', undefined]);
  });
});

test('a transfer is listed as stuck from five minutes until the bank decides it', async () => {
  const stuck = async () => (await operator.call('GET /operator/stuck-transfers')).items;
  const user = await world.signUp();
  await user.account();
  await world.bankFault('unavailable', { count: 100 });
  const { chargedAmount } = await user.topUp(10_000);

  world.sandbox.clock.move(5 * MINUTE_MS - 1);
  expect(await stuck()).toEqual([]);
  world.sandbox.clock.move(1);
  expect(await stuck()).toMatchObject([
    { direction: 'withdraw', amount: chargedAmount, userPhone: user.phone },
  ]);

  await world.clearFaults();
  await world.advance(30 * MINUTE_MS);
  expect(await stuck()).toEqual([]);
});

test('the audit names a wallet that is one won off', async () => {
  const { id } = await world.signUp();
  const setBalance = (balance) =>
    world.db.update(wallets).set({ balance }).where(eq(wallets.userId, id));
  expect(await operator.call('POST /operator/audit')).toMatchObject({ ok: true, problems: [] });

  await setBalance(1);
  const result = await operator.call('POST /operator/audit');
  await setBalance(0);
  expect(result.ok).toBe(false);
  expect(result.problems[0]).toContain(id);
});
