import { HOUR_MS, MINUTE_MS } from '@voucher/core';
import { routes } from '@voucher/core/api';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { expect, test } from 'vitest';
import { useWorld, withToken } from '../testing/harness';
import { addOperator, removeOperator } from './accounts';
import { operatorSessions, operators } from './tables';

const world = await useWorld();

const signIn = (username, password) =>
  world.send('POST /operator/session', { body: { username, password } });
const statusWith = async (token, route = 'GET /operator/rates') =>
  (await world.transport(route, withToken({}, token))).status;

test('an unknown username and a wrong password get the same answer', async () => {
  const { username } = await signInOperator(world);
  const wrong = await signIn(username, 'not the password');
  expect(wrong.problem.code).toBe('WRONG_OPERATOR_PASSWORD');
  expect((await signIn('nobody', 'not the password')).problem).toEqual(wrong.problem);
});

test('twenty racing guesses get five tries, and the lock lifts after 15 minutes', async () => {
  const { username, password } = await signInOperator(world);
  const guesses = await Promise.all(Array.from({ length: 20 }, () => signIn(username, 'a guess')));
  expect(guesses.filter(({ problem }) => problem.code === 'WRONG_OPERATOR_PASSWORD')).toHaveLength(
    5,
  );

  await world.advance(15 * MINUTE_MS - 1);
  expect((await signIn(username, password)).problem.code).toBe('OPERATOR_LOCKED');
  await world.advance(1);
  expect((await signIn(` ${username.toUpperCase()} `, password)).status).toBe(200);
});

test('twenty racing sign-ins with the right password all get in, also on the last try', async () => {
  const { username, password } = await signInOperator(world);
  for (let guess = 0; guess < 4; guess++) await signIn(username, 'a guess');
  const answers = await Promise.all(Array.from({ length: 20 }, () => signIn(username, password)));
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200));
});

test('a right password clears the wrong tries', async () => {
  const { username, password } = await signInOperator(world);
  for (let round = 0; round < 2; round++) {
    for (let guess = 0; guess < 4; guess++) await signIn(username, 'a guess');
    expect((await signIn(username, password)).status).toBe(200);
  }
});

test('a session ends after eight hours', async () => {
  const token = (await signInOperator(world)).token();
  await world.advance(8 * HOUR_MS - 1);
  expect(await statusWith(token)).toBe(200);
  await world.advance(1);
  expect(await statusWith(token)).toBe(401);
});

test('signing out ends the token', async () => {
  const token = (await signInOperator(world)).token();
  expect(await statusWith(token, 'DELETE /operator/session')).toBe(204);
  expect(await statusWith(token)).toBe(401);
});

test('a removed operator is out at once, and can be added again with a new password', async () => {
  const { username, password, token } = await signInOperator(world);
  await removeOperator(world.context, username);
  expect(await statusWith(token())).toBe(401);
  expect((await signIn(username, password)).status).toBe(403);

  await addOperator(world.context, { username, password: 'another long password' });
  expect(await statusWith(token())).toBe(401);
  expect((await signIn(username, 'another long password')).status).toBe(200);
});

test('adding an operator names what is wrong, and replaces nobody', async () => {
  const { username, password } = await signInOperator(world);
  const add = (account) => addOperator(world.context, account);
  await expect(add({ username, password: 'another long password' })).rejects.toThrow('exists');
  await expect(add({ username: 'kim', password: 'short' })).rejects.toThrow('12 to 200');
  await expect(add({ username: 'kim lee', password })).rejects.toThrow('username');
  expect((await signIn(username, password)).status).toBe(200);
});

test("a user's token opens no operator route, and an operator's no user route", async () => {
  const tokens = {
    operator: (await world.signUp()).tokens.accessToken,
    user: (await signInOperator(world)).token(),
  };
  for (const [route, { access }] of Object.entries(routes)) {
    const token = tokens[access === 'device' ? 'user' : access];
    if (token) expect(await statusWith(token, route), route).toBe(401);
  }
});

test('neither the database nor the log holds a password or a token', async () => {
  const { password, token } = await signInOperator(world);
  const kept = JSON.stringify([
    await world.db.select().from(operators),
    await world.db.select().from(operatorSessions),
    world.logs,
  ]);
  expect(kept).toContain('$argon2id$');
  expect(kept).not.toContain(password);
  expect(kept).not.toContain(token());
});
