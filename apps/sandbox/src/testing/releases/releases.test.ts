import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { MINUTE_MS } from '@voucher/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { cardNetwork } from '../../card-terminal/network';
import { callerOf, withToken } from '../../client';
import { mallCaller } from '../../mall/client';
import { createDatabase } from '../postgres';
import { FIXTURES, countRows, openRelease, readContents } from './saved';

const cases = readdirSync(FIXTURES).flatMap((release) => [
  [release, 'PostgreSQL'],
  [release, 'the embedded database'],
]);

describe.each(cases)('the database of release %s, on %s', (release, engine) => {
  const saved = readContents(release);
  const { merchantCode } = saved;
  const users = {};
  let world;
  const balanceOf = async (user) => (await user.wallet()).balance;

  beforeAll(async () => {
    const databaseUrl = engine === 'PostgreSQL' ? await createDatabase() : undefined;
    world = await openRelease(release, { databaseUrl, gatewayTimeoutMs: 15_000 });
  });
  afterEach(async () => expect(await world.auditProblems(), 'the audit').toEqual([]));
  afterAll(() => world.close());

  test('keeps every row through the migrations', async () => {
    expect(await countRows(world)).toMatchObject(saved.rowCounts);
  });

  test('lets each user sign in on their old phone, and find their balance', async () => {
    for (const [role, person] of Object.entries(saved.users)) {
      users[role] = await world.signIn(person, person.deviceSecret);
      expect(await balanceOf(users[role]), role).toBe(person.balance);
    }
  });

  test('takes payments by QR from a new phone, and by a registered card', async () => {
    await world.advance(2 * MINUTE_MS);
    const onNewPhone = await world.signIn(saved.users.shopper);
    const { amount } = await onNewPhone.pay({ merchantCode }, 3000);
    const answer = await cardNetwork(world).call('POST /card-network/authorize', {
      body: { ...saved.card, transactionId: randomUUID(), merchantCode, price: 3000 },
    });

    expect([amount, answer.outcome]).toEqual([2900, 'approved']);
    expect(await balanceOf(onNewPhone)).toBe(saved.users.shopper.balance - 2 * 2900);
  });

  test("finishes the top-up whose bank reply was lost, and uses the stored account's number", async () => {
    const params = { id: saved.pendingTopUpId };
    const { status, accountId } = await users.waiting.call('GET /top-ups/:id', { params });
    await users.waiting.topUp(10_000, { id: accountId });

    expect(status).toBe('Completed');
    expect(await balanceOf(users.waiting)).toBe(saved.users.waiting.balance + 30_000);
  });

  test('tells of the waiting gift, and hands it over at sign-up', async () => {
    expect(await world.sms(saved.invited.phone)).toHaveLength(1);
    expect(await balanceOf(await world.signUp(saved.invited))).toBe(7000);
  });

  test('lets its operator release the held payment', async () => {
    const params = { id: saved.heldPaymentId };
    const { accessToken } = await world.call('POST /operator/session', { body: saved.operator });
    const operator = callerOf((route, input) =>
      world.transport(route, withToken(input, accessToken)),
    );
    await operator.call('POST /operator/holds/:id/release', { params, body: {} });

    expect((await users.held.call('GET /payments/:id', { params })).status).toBe('Approved');
  });

  test("knows the mall's key and its open order", async () => {
    const { key, paymentRequestId: id } = saved.mall;
    const mall = mallCaller(world.transport, key);
    expect(await mall.call('GET /mall/payment-requests/:id', { params: { id } })).toMatchObject({
      price: 5000,
    });
  });
});
