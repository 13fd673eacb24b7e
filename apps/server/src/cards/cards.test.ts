import { DAY_MS, MAX_CARDS } from '@voucher/core';
import { cardNetwork, newCardNumber } from '@voucher/sandbox/card-terminal/network';
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { CARD_TRIES } from './manage';

const world = await useWorld();

const add = (user, cardNumber = newCardNumber(), rest = {}) =>
  user.send('POST /cards', { body: { ...user.money(), cardNumber, ...rest } });
const cardsOf = async (user) => (await user.call('GET /cards')).items;

test('a card is added however its number is written, switched and deleted', async () => {
  const user = await world.signUp();
  const number = newCardNumber();
  const { body: card } = await add(user, ` ${number.replace(/\d{4}/g, '$& ').replace(' ', '-')}`);
  expect(card).toEqual({
    id: expect.any(String),
    userId: user.id,
    maskedPan: `****${number.slice(-4)}`,
    active: true,
    registeredAt: world.now().toISOString(),
  });
  expect((await add(user, number)).problem.code).toBe('CARD_DUPLICATE');

  const params = { id: card.id };
  await user.call('PATCH /cards/:id', { params, body: { active: false } });
  expect(await cardsOf(user)).toEqual([{ ...card, active: false }]);
  await user.call('DELETE /cards/:id', { params });
  expect(await cardsOf(user)).toEqual([]);
});

test('adding a card needs the password, and a repeat adds nothing', async () => {
  const user = await world.signUp();
  const [number, money] = [newCardNumber(), user.money()];
  const wrong = await add(user, number, { ...money, auth: { ...user.auth, credential: '975310' } });
  expect(wrong.problem.code).toBe('WRONG_CREDENTIAL');
  expect(await cardsOf(user)).toEqual([]);

  const first = await add(user, number, money);
  expect((await add(user, number, money)).body).toEqual(first.body);
  expect(await cardsOf(user)).toEqual([first.body]);
});

test('a mistyped number is refused by name, and not quoted', async () => {
  const { problem } = await add(await world.signUp(), '4242 4242 4242 4243');
  expect(problem).toMatchObject({ code: 'INVALID_REQUEST', field: 'cardNumber' });
  expect(JSON.stringify(problem)).not.toContain('4242');
});

test('a card belongs to one wallet, also when two race, until it is deleted', async () => {
  const users = [await world.signUp(), await world.signUp()];
  const number = newCardNumber();
  const replies = await Promise.all(users.map((user) => add(user, number)));
  const winner = replies.findIndex(({ status }) => status === 200);
  expect(replies[1 - winner].problem.code).toBe('CARD_TAKEN');

  await users[winner].call('DELETE /cards/:id', { params: { id: replies[winner].body.id } });
  expect((await add(users[1 - winner], number)).status).toBe(200);
});

test('ten cards are the limit, and guessing numbers is stopped', async () => {
  const user = await world.signUp();
  const replies = await Promise.all(Array.from({ length: CARD_TRIES.max }, () => add(user)));
  expect(await cardsOf(user)).toHaveLength(MAX_CARDS);
  expect(new Set(replies.map(({ problem }) => problem?.code))).toEqual(
    new Set([undefined, 'CARD_LIMIT']),
  );
  expect((await add(user)).problem.code).toBe('TOO_MANY_REQUESTS');
});

test('no card is added for 24 hours after a password reset', async () => {
  const user = await world.signUp();
  await world.db.execute(
    sql`update wallets set password_reset_at = ${world.now()} where user_id = ${user.id}`,
  );
  await world.advance(DAY_MS - 1);
  expect((await add(user)).problem.code).toBe('CARD_AFTER_RESET');
  await world.advance(1);
  expect((await add(user)).status).toBe(200);
});

test('the number is in no table and no log', async () => {
  const [user, { merchantCode }] = [await world.signUp(), await world.addShop()];
  const cardNumber = newCardNumber();
  await user.topUp(10_000);
  await add(user, cardNumber);
  for (const price of [1000, 50_000])
    await cardNetwork(world).call('POST /card-network/authorize', {
      body: { transactionId: randomUUID(), cardNumber, merchantCode, price },
    });

  const { rows } = await world.db.execute(sql`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text
    from pg_tables where schemaname = 'public'`);
  const everything = JSON.stringify([rows, world.logs]);
  expect(everything).toContain(`****${cardNumber.slice(-4)}`);
  expect(everything).not.toContain(cardNumber.slice(0, -4));
});
