import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, later } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { notify as notifyIn } from './notify';
import { sendPushes } from './send-pushes';
import { pushOutbox, pushTickets, pushTokens } from './tables';

const world = await useWorld();

async function phone(fate = 'fine', user = undefined) {
  user ??= await world.signUp();
  const token = `ExponentPushToken[${fate}-${randomUUID()}]`;
  await user.call('POST /devices', { body: { token } });
  return { ...user, token };
}
async function notify(user, { type = 'Payment', count = 1, at = world.now() } = {}) {
  const message = { type, text: { ko: '알림', en: 'Alert' } };
  await world.write((books) => {
    for (let n = 0; n < count; n++) notifyIn({ ...books, now: at }, user.id, message);
  });
}
const pushesTo = async ({ token }) =>
  (await world.control('GET /push')).items.filter(({ to }) => to === token);
const isRegistered = async ({ token }) =>
  (await world.db.$count(pushTokens, eq(pushTokens.token, token))) === 1;
const outage = (count: number) => world.control('POST /push/faults', { body: { count } });
const outboxSize = () => world.db.$count(pushOutbox);

afterEach(() => outage(0));

test("a payment is pushed afterwards, once, to each of the payer's phones", async () => {
  const first = await phone();
  await first.topUp(10_000);
  await world.runJobs();
  const second = await phone('fine', await world.signIn(first));
  await world.runJobs();
  const before = await pushesTo(second);

  const payment = await first.pay(await world.addShop(), 3000);
  expect(await pushesTo(second)).toEqual(before);
  await world.runJobs();
  await world.advance(HOUR_MS);
  for (const device of [first, second])
    expect((await pushesTo(device)).filter(({ data }) => data.subject === 'payment')).toMatchObject(
      [
        {
          body: expect.stringContaining('3,000원'),
          priority: 'high',
          data: { subjectId: payment.id },
        },
      ],
    );
  expect([await outboxSize(), await world.db.$count(pushTickets)]).toEqual([0, 0]);
});

test("a push is in the user's language, and a promotion is marked as an advertisement", async () => {
  const user = await phone();
  await user.call('PUT /me/language', { body: { language: 'en' } });
  await notify(user, { type: 'Promo' });
  await world.runJobs();
  expect(await pushesTo(user)).toMatchObject([{ title: '(광고) Promotion', body: 'Alert' }]);
});

test('an outage delays a push, and after a day it is given up', async () => {
  const user = await phone();
  await outage(1);
  await notify(user);
  await world.runJobs();
  expect(await pushesTo(user)).toHaveLength(0);
  await world.advance(2 * MINUTE_MS);
  expect(await pushesTo(user)).toHaveLength(1);

  await notify(user, { at: later(world.now(), -DAY_MS) });
  await world.runJobs();
  expect(await pushesTo(user)).toHaveLength(1);
  expect(await outboxSize()).toBe(0);
  expect(world.logs.join()).not.toContain(user.token);
});

test('a dead token is dropped, whether its ticket or its receipt says so', async () => {
  const phones = [await phone('unregistered'), await phone('uninstalled'), await phone()];
  for (const user of phones) await notify(user);
  await world.runJobs();
  expect(await Promise.all(phones.map(isRegistered))).toEqual([false, true, true]);
  await outage(1);
  await world.advance(15 * MINUTE_MS);
  await world.advance(HOUR_MS);
  expect(await Promise.all(phones.map(isRegistered))).toEqual([false, false, true]);
});

test("another app's token does not hold up anyone's push", async () => {
  const [odd, user] = [await phone('foreign'), await phone()];
  await notify(odd);
  await notify(user);
  await world.runJobs();
  expect(await pushesTo(user)).toHaveLength(1);
});

test('a payment alert goes ahead of a backlog, which two servers send once between them', async () => {
  const [reader, payer] = [await phone(), await phone()];
  await notify(reader, { type: 'Notice', count: 800, at: later(world.now(), -MINUTE_MS) });
  await notify(payer);
  await sendPushes.run(world.context);
  expect(await pushesTo(payer)).toHaveLength(1);
  expect(await outboxSize()).toBeGreaterThan(0);
  await Promise.all([sendPushes.run(world.context), sendPushes.run(world.context)]);
  expect(await pushesTo(reader)).toHaveLength(800);
});

test('a phone gets no alerts after signing out, or for its previous user', async () => {
  const [leaving, previous, next] = [await phone(), await phone(), await world.signUp()];
  await leaving.call('POST /auth/sign-out');
  await next.call('POST /devices', { body: { token: previous.token } });
  await notify(leaving);
  await notify(previous);
  await world.runJobs();
  expect([...(await pushesTo(leaving)), ...(await pushesTo(previous))]).toEqual([]);
});

test('a new token replaces the old one, and anything else is refused', async () => {
  const old = await phone();
  const renewed = await phone('fine', old);
  expect([await isRegistered(old), await isRegistered(renewed)]).toEqual([false, true]);
  const { problem } = await old.send('POST /devices', { body: { token: 'abc' } });
  expect(problem).toMatchObject({ code: 'INVALID_REQUEST', field: 'token' });
});
