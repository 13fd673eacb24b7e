import { DAY_MS, HOUR_MS, MINUTE_MS } from '@voucher/core';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { newPhone, useWorld, withToken, type Device, type User } from '../testing/harness';

const world = await useWorld();
const WRONG = '730519';
const NEW_PASSWORD = '841937';

const codeOf = async (sent) => (await sent).problem?.code ?? 'OK';
const askForCode = (phone) => world.send('POST /auth/otp/request', { body: { phone } });
const verify = (phone, code) => world.send('POST /auth/otp/verify', { body: { phone, code } });
const refresh = (refreshToken) => world.send('POST /auth/refresh', { body: { refreshToken } });
const useToken = (token) => codeOf(world.transport('GET /me', withToken({}, token)));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const enrol = ({ send, deviceSecret }: Device, password) =>
  send('POST /auth/device', { body: { password, deviceSecret } });
const confirmWith = (user: User, credential, method: User['auth']['method'] = 'password') =>
  user.send('PUT /me/pattern', {
    body: { pattern: '14789', auth: { ...user.auth, method, credential } },
  });

async function newCode(phone) {
  await askForCode(phone);
  return world.smsCode(phone);
}

async function inTurn(times, send) {
  const codes: string[] = [];
  while (codes.length < times) codes.push(await codeOf(send()));
  return codes;
}

async function reset({ send, deviceSecret }: Device, user: User, changes = {}) {
  const { name, birthDate, phone } = user;
  const code = await newCode(phone);
  return send('POST /auth/password-reset', {
    body: { code, name, birthDate, password: NEW_PASSWORD, deviceSecret, ...changes },
  });
}

describe('an SMS code', () => {
  test.each([
    [3 * MINUTE_MS - 1, 'OK'],
    [3 * MINUTE_MS, 'CODE_EXPIRED'],
  ])('entered after %i ms gets %s', async (wait, answer) => {
    const phone = newPhone();
    const code = await newCode(phone);
    await world.advance(wait);
    expect(await codeOf(verify(phone, code))).toBe(answer);
  });

  test('works once, also when its uses race', async () => {
    const phone = newPhone();
    const code = await newCode(phone);
    const answers = await Promise.all([1, 2, 3].map(() => codeOf(verify(phone, code))));
    expect(answers.sort()).toEqual(['CODE_EXPIRED', 'CODE_EXPIRED', 'OK']);
  });

  test.each([
    [4, 'OK'],
    [5, 'CODE_EXPIRED'],
  ])('after %i wrong tries gets %s', async (tries, answer) => {
    const phone = newPhone();
    const code = await newCode(phone);
    const answers = await inTurn(tries, () => verify(phone, otherThan(code)));
    expect(answers).toEqual(Array(tries).fill('WRONG_CODE'));
    expect(await codeOf(verify(phone, code))).toBe(answer);
  });

  test('goes to one number ten times an hour at most', async () => {
    const phone = newPhone();
    const answers = await inTurn(11, () => askForCode(phone));
    expect(answers).toEqual([...Array(10).fill('OK'), 'TOO_MANY_REQUESTS']);
    expect(await world.sms(phone)).toHaveLength(10);
    expect(await codeOf(askForCode(newPhone()))).toBe('OK');
    await world.advance(HOUR_MS);
    expect(await codeOf(askForCode(phone))).toBe('OK');
  });
});

test('a new device sees nothing until it gives the password, and its wrong tries count', async () => {
  const user = await world.signUp();
  const device = await world.verifyPhone(user.phone);
  expect(await device.call('GET /me')).toMatchObject({ name: null, birthDate: null });
  expect(await codeOf(enrol(device, WRONG))).toBe('WRONG_CREDENTIAL');
  expect(await codeOf(device.send('GET /wallet'))).toBe('SIGN_IN_UNFINISHED');
  expect((await user.call('GET /me')).triesLeft).toBe(4);
  expect((await enrol(device, user.password)).body).toMatchObject({ step: 'ready', triesLeft: 5 });
  expect(await codeOf(device.send('GET /wallet'))).toBe('OK');
});

describe('wrong tries', () => {
  test('lock for 30 minutes at the fifth, across methods and devices', async () => {
    const user = await world.signUp();
    const second = await world.signIn(user);
    const third = await world.verifyPhone(user.phone);
    await confirmWith(user, user.password);
    expect((await confirmWith(user, WRONG)).problem?.triesLeft).toBe(4);
    expect((await confirmWith(user, '1236', 'pattern')).problem?.triesLeft).toBe(3);
    expect((await enrol(third, WRONG)).problem?.triesLeft).toBe(2);
    expect((await confirmWith(second, WRONG)).problem?.triesLeft).toBe(1);
    expect(await codeOf(confirmWith(second, WRONG))).toBe('AUTH_LOCKED');

    await world.advance(30 * MINUTE_MS - 1);
    expect(await codeOf(confirmWith(user, '14789', 'pattern'))).toBe('AUTH_LOCKED');
    expect(await codeOf(enrol(third, user.password))).toBe('AUTH_LOCKED');
    await world.advance(1);
    expect(await codeOf(confirmWith(user, '14789', 'pattern'))).toBe('OK');
  });

  test('lock at the fifth when twenty race', async () => {
    const user = await world.signUp();
    const guesses = Array.from({ length: 20 }, (_, n) =>
      codeOf(confirmWith(user, `7305${10 + n}`)),
    );
    expect((await Promise.all(guesses)).sort()).toEqual([
      ...Array(16).fill('AUTH_LOCKED'),
      ...Array(4).fill('WRONG_CREDENTIAL'),
    ]);
  });

  test('are cleared by a right try', async () => {
    const user = await world.signUp();
    await inTurn(4, () => confirmWith(user, WRONG));
    expect(await codeOf(confirmWith(user, user.password))).toBe('OK');
    expect((await confirmWith(user, WRONG)).problem?.triesLeft).toBe(4);
  });

  test('do not include a biometric mismatch', async () => {
    const user = await world.signUp();
    const credential = 'a'.repeat(64);
    await user.call('PUT /me/biometric', { body: { credential, auth: user.auth } });
    const answers = await inTurn(6, () => confirmWith(user, 'b'.repeat(64), 'biometric'));
    expect(answers).toEqual(Array(6).fill('METHOD_UNAVAILABLE'));
    expect((await user.call('GET /me')).triesLeft).toBe(5);
    expect(await codeOf(confirmWith(user, credential, 'biometric'))).toBe('OK');
  });
});

test.each([
  ['777777', 'PASSWORD_REPEATED'],
  ['123456', 'PASSWORD_CONSECUTIVE'],
  ['987654', 'PASSWORD_CONSECUTIVE'],
  ['560412', 'PASSWORD_IS_BIRTH_DATE'],
])('the password %s is refused as %s', async (password, code) => {
  await expect(world.signUp({ password, birthDate: '1956-04-12' })).rejects.toMatchObject({ code });
  const user = await world.signUp({ birthDate: '1956-04-12' });
  expect(await codeOf(reset(user, user, { password }))).toBe(code);
});

describe('a session', () => {
  test('survives a lost refresh reply, and ends when an older token comes back', async () => {
    const { tokens } = await world.signUp();
    await world.advance(15 * MINUTE_MS);
    expect(await useToken(tokens.accessToken)).toBe('UNAUTHENTICATED');
    await refresh(tokens.refreshToken);
    const second = (await refresh(tokens.refreshToken)).body!;
    const third = (await refresh(second.refreshToken)).body!;
    expect(await useToken(third.accessToken)).toBe('OK');
    expect(await useToken(third.refreshToken)).toBe('UNAUTHENTICATED');
    expect(await codeOf(refresh(tokens.refreshToken))).toBe('UNAUTHENTICATED');
    expect(await useToken(third.accessToken)).toBe('UNAUTHENTICATED');
  });

  test('ends at sign-out, on that device only', async () => {
    const user = await world.signUp();
    const other = await world.signIn(user);
    await user.call('POST /auth/sign-out');
    expect(await useToken(user.tokens.accessToken)).toBe('UNAUTHENTICATED');
    expect(await codeOf(refresh(user.tokens.refreshToken))).toBe('UNAUTHENTICATED');
    expect(await useToken(other.tokens.accessToken)).toBe('OK');
  });

  test('ends when another device changes the password', async () => {
    const user = await world.signUp();
    const other = await world.signIn(user);
    const body = { password: NEW_PASSWORD, deviceSecret: user.deviceSecret };
    expect((await user.send('PUT /me/password', { body })).problem?.field).toBe('auth');
    await user.call('PUT /me/password', { body: { ...body, auth: user.auth } });
    expect(await codeOf(other.send('GET /me'))).toBe('UNAUTHENTICATED');
    const back = await world.verifyPhone(user.phone, other.deviceSecret);
    expect((await back.call('GET /me')).step).toBe('enrolDevice');
    expect(await codeOf(confirmWith(user, user.password))).toBe('WRONG_CREDENTIAL');
    expect(await codeOf(confirmWith(user, NEW_PASSWORD))).toBe('OK');
  });
});

describe('a password reset', () => {
  test('needs every detail, signs out other devices and tells the user', async () => {
    const user = await world.signUp();
    const { accountNumber } = await user.addAccount();
    const device = await world.verifyPhone(user.phone);
    for (const wrong of [
      { name: '김철수' },
      { birthDate: '1956-04-13' },
      { accountNumber: accountNumber.slice(-4) },
      { accountNumber: undefined },
    ])
      expect(await codeOf(reset(device, user, { accountNumber, ...wrong }))).toBe('RESET_MISMATCH');
    expect((await reset(device, user, { accountNumber })).body?.step).toBe('ready');
    expect(await codeOf(user.send('GET /me'))).toBe('UNAUTHENTICATED');
    expect((await world.sms(user.phone))[0]?.text).toContain('재설정');
  });

  test("ends the device's own pattern and biometric secret", async () => {
    const user = await world.signUp();
    const credential = 'b'.repeat(64);
    await user.call('PUT /me/pattern', { body: { pattern: '14789', auth: user.auth } });
    await user.call('PUT /me/biometric', { body: { credential, auth: user.auth } });
    const answers = async () => [
      await codeOf(confirmWith(user, '14789', 'pattern')),
      await codeOf(confirmWith(user, credential, 'biometric')),
    ];
    expect(await answers()).toEqual(['OK', 'OK']);
    await reset(user, user);
    expect(await answers()).toEqual(['METHOD_UNAVAILABLE', 'METHOD_UNAVAILABLE']);
  });

  test('has five tries a day', async () => {
    const user = await world.signUp();
    await inTurn(5, () => reset(user, user, { name: '김철수' }));
    expect(await codeOf(reset(user, user))).toBe('RESET_LOCKED');
    await world.advance(DAY_MS);
    expect(await codeOf(reset(user, user))).toBe('OK');
  });

  test('does not lift a lock', async () => {
    const user = await world.signUp();
    await inTurn(5, () => confirmWith(user, WRONG));
    expect(await codeOf(reset(user, user))).toBe('OK');
    expect(await codeOf(confirmWith(user, NEW_PASSWORD))).toBe('AUTH_LOCKED');
  });

  test('limits payments and gifts to 50,000 won in total for a day', async () => {
    const [user, friend, shop] = [
      await world.signUp(),
      await world.signUp(),
      await world.addShop(),
    ];
    await user.topUp(100_000);
    const { accountNumber } = await user.account();
    await reset(user, user, { accountNumber, password: user.password });
    await user.pay(shop, 30_000);
    await expect(user.gift(friend, 21_000)).rejects.toMatchObject({
      problem: { code: 'RESET_LIMIT', remaining: 20_000 },
    });
    await user.gift(friend, 20_000);
    await expect(user.pay(shop, 1000)).rejects.toMatchObject({ code: 'RESET_LIMIT' });
    await world.advance(DAY_MS);
    expect(await user.pay(shop, 1000)).toMatchObject({ status: 'Approved' });
  });
});

test('neither the log nor the database holds a secret in the clear', async () => {
  const user = await world.signUp({ password: '619283' });
  await user.topUp(10_000);
  const { accountNumber } = await user.account();
  const code = await newCode(user.phone);
  const { rows } = await world.db.execute(sql`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public'`);
  const stored = JSON.stringify(rows);
  const logged = world.logs.join('\n');
  expect(stored).toContain(user.id);
  expect(logged).toContain('POST /top-ups');

  for (const content of [stored, logged]) {
    // Six digits can turn up by chance inside a hash, or as an amount or a process id.
    expect(content).not.toMatch(new RegExp(`[>"\\[ ](${user.password}|${code})[<"\\] \\\\]`));
    for (const secret of [accountNumber, user.deviceSecret, ...Object.values(user.tokens)])
      expect(content).not.toContain(secret);
  }
});
