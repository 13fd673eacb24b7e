import { HOUR_MS, formatPhone, later } from '@voucher/core';
import { createDatabase } from '@voucher/sandbox/testing/postgres';
import { expect, onTestFinished, test } from 'vitest';
import { createServer, migrate } from '..';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();

const askForCode = (phone) => world.send('POST /auth/otp/request', { body: { phone } });
const verify = (phone, code) => world.send('POST /auth/otp/verify', { body: { phone, code } });
const atOnce = (length, send) => Promise.all(Array.from({ length }, (_, index) => send(index)));

test('a resent code replaces the one before', async () => {
  const phone = newPhone();
  await askForCode(phone);
  const first = await world.smsCode(phone);
  // One time in a million the same code is drawn again.
  while ((await world.smsCode(phone)) === first) await askForCode(phone);
  expect((await verify(phone, first)).problem.code).toBe('WRONG_CODE');
  expect((await verify(phone, await world.smsCode(phone))).status).toBe(200);
});

test('twenty racing resends send ten codes, however the number is written', async () => {
  const phone = newPhone();
  const spellings = [phone, formatPhone(phone), `+82${phone.slice(1)}`];
  const answers = await atOnce(20, (index) => askForCode(spellings[index % spellings.length]));

  const refusal = { code: 'TOO_MANY_REQUESTS', retryAt: later(world.now(), HOUR_MS).toISOString() };
  expect(answers.flatMap(({ problem }) => problem ?? [])).toMatchObject(Array(10).fill(refusal));
  expect(await world.sms(phone)).toHaveLength(10);
});

test('a refused resend leaves the last code as it was, and gives no new tries', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 10; sent++) await askForCode(phone);
  const code = await world.smsCode(phone);
  const wrong = code === '000000' ? '000001' : '000000';
  await verify(phone, wrong);

  expect((await askForCode(phone)).status).toBe(429);
  expect((await verify(phone, wrong)).problem.triesLeft).toBe(3);
  expect((await verify(phone, code)).status).toBe(200);
});

test('in production one address gets a hundred codes an hour, whatever it claims to be', async () => {
  const database = { connectionString: await createDatabase(), max: 5 };
  const config = { ...world.sandbox.config, mode: 'production', database, trustedProxies: 1 };
  await migrate(config);
  const server = await createServer({ ...world.context, config });
  onTestFinished(server.close);
  async function statusFrom(forwardedFor, phone = newPhone()) {
    const { statusCode } = await server.http.inject({
      method: 'POST',
      url: '/api/auth/otp/request',
      headers: { 'x-forwarded-for': forwardedFor },
      body: { phone },
    });
    return statusCode;
  }

  // The proxy appends the real address to whatever the client sent.
  const statuses = await atOnce(101, (index) => statusFrom(`198.51.100.${index}, 192.0.2.1`));
  expect(statuses.sort()).toEqual([...Array(100).fill(200), 429]);
  const phone = newPhone();
  expect(await statusFrom('192.0.2.1', phone)).toBe(429);
  expect(await world.sms(phone)).toEqual([]);
  expect(await statusFrom('192.0.2.2')).toBe(200);

  await world.advance(HOUR_MS);
  expect(await statusFrom('192.0.2.1')).toBe(200);
});
