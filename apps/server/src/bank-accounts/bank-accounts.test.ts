import { HOUR_MS, MINUTE_MS } from '@voucher/core';
import { SPECIAL_ACCOUNTS } from '@voucher/sandbox/stand-ins/special-accounts';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { HOLDER_CHECKS_PER_HOUR } from './add';
import { bankAccounts } from './tables';

const world = await useWorld();

const add = (user, accountNumber, more = {}) =>
  user.send('POST /bank-accounts', { body: { bankCode: '088', accountNumber, ...more } });
const list = async (user) => (await user.call('GET /bank-accounts')).items;
const remove = (user, { id }) => user.send('DELETE /bank-accounts/:id', { params: { id } });
const change = (user, { id }, body) =>
  user.send('PATCH /bank-accounts/:id', { params: { id }, body });
const defaults = async (user) =>
  (await list(user)).filter((each) => each.isDefault).map((each) => each.id);

test('an account is saved with its holder and a mask, and its number is kept secret', async () => {
  const user = await world.signUp();
  const { body } = await add(user, '110-234-567890', { nickname: ' 생활비  통장 ' });

  expect(body).toEqual({
    id: expect.any(String),
    userId: user.id,
    bankCode: '088',
    maskedNumber: '****7890',
    holderName: user.name,
    nickname: '생활비 통장',
    verified: true,
    isDefault: true,
    createdAt: world.now().toISOString(),
  });
  expect(await list(user)).toEqual([body]);
  const rows = await world.db.select().from(bankAccounts).where(eq(bankAccounts.userId, user.id));
  expect(JSON.stringify([rows, world.logs])).not.toMatch(/110-?234-?567890/);
});

test.each([
  [SPECIAL_ACCOUNTS.someoneElses, 'HOLDER_MISMATCH'],
  [SPECIAL_ACCOUNTS.closed, 'ACCOUNT_CLOSED'],
  [SPECIAL_ACCOUNTS.missing, 'ACCOUNT_UNKNOWN'],
])('the holder check refuses %s with %s, names nobody and saves nothing', async (number, code) => {
  const user = await world.signUp();
  const { problem } = await add(user, number);
  expect(problem).toEqual({ code, status: 422, title: expect.not.stringMatching(/[가-힣]/) });
  expect(await list(user)).toEqual([]);
});

test.each(['unavailable', 'drop-reply'])(
  'a holder check that meets %s can be tried again',
  async (mode) => {
    const user = await world.signUp();
    await world.bankFault(mode, { operation: 'holder' });
    expect((await add(user, '2223334445')).problem.code).toBe('BANK_UNAVAILABLE');
    expect((await add(user, '2223334445')).status).toBe(200);
  },
);

test('the bank may spell the holder with other spacing and case', async () => {
  const user = await world.signUp({ name: 'Jane Doe' });
  await world.changeBankAccount(
    { bankCode: '088', accountNumber: '3334445556' },
    { holderName: 'JANEDOE' },
  );
  expect((await add(user, '3334445556')).body.holderName).toBe('JANEDOE');
});

test.each([
  [{ accountNumber: '123456' }, 'accountNumber'],
  [{ accountNumber: '1'.repeat(17) }, 'accountNumber'],
  [{ accountNumber: '12345abc' }, 'accountNumber'],
  [{ bankCode: '999' }, 'bankCode'],
  [{ nickname: '가'.repeat(21) }, 'nickname'],
])('%j is refused, naming the field', async (wrong, field) => {
  const { problem } = await add(await world.signUp(), '12345678', wrong);
  expect(problem).toMatchObject({ code: 'INVALID_REQUEST', field });
});

test('an account is added once, however it is written and when requests race', async () => {
  const user = await world.signUp();
  const outcomes = await Promise.all(
    ['444-555-6667', '4445556667', '444 555 6667', '４４４５５５６６６７'].map((typed) =>
      add(user, typed),
    ),
  );
  expect(outcomes.map(({ problem }) => problem?.code).sort()).toEqual([
    ...Array(3).fill('ACCOUNT_DUPLICATE'),
    undefined,
  ]);
  expect((await add(user, '4445556667', { bankCode: '004' })).status).toBe(200);
});

test('20 racing requests leave ten accounts, and deleting one frees its place', async () => {
  const user = await world.signUp();
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, (_, n) => add(user, `555000${100 + n}`)),
  );
  const refused = outcomes.flatMap(({ problem }) => problem ?? []);
  expect(refused).toEqual(
    Array(10).fill(expect.objectContaining({ code: 'ACCOUNT_LIMIT', limit: 10 })),
  );

  const accounts = await list(user);
  expect(accounts).toHaveLength(10);
  await remove(user, accounts[3]);
  expect((await add(user, '555000200')).status).toBe(200);
  expect((await add(user, '555000201')).problem.code).toBe('ACCOUNT_LIMIT');
});

test('holder checks are limited for each user, so that accounts cannot be probed', async () => {
  const user = await world.signUp();
  for (let n = 0; n < HOLDER_CHECKS_PER_HOUR; n++)
    expect((await add(user, SPECIAL_ACCOUNTS.missing)).problem.code).toBe('ACCOUNT_UNKNOWN');
  expect((await add(user, '6667778889')).problem.code).toBe('HOLDER_CHECK_LIMIT');
  expect((await add(await world.signUp(), '6667778880')).status).toBe(200);
  await world.advance(HOUR_MS);
  expect((await add(user, '6667778889')).status).toBe(200);
});

test('the default is the chosen account, or else the oldest', async () => {
  const user = await world.signUp();
  const [first, second, third] = [
    await user.addAccount(),
    await user.addAccount(),
    await user.addAccount(),
  ];
  expect(await defaults(user)).toEqual([first.id]);

  await Promise.all([second, third].map((account) => change(user, account, { isDefault: true })));
  expect(await defaults(user)).toHaveLength(1);
  await change(user, third, { isDefault: true });
  expect(await defaults(user)).toEqual([third.id]);
  await remove(user, third);
  expect(await defaults(user)).toEqual([first.id]);
});

test('an account that the bank reports closed stops being the default, and cannot be used', async () => {
  const user = await world.signUp();
  const [closed, open] = [await user.addAccount(), await user.addAccount()];
  await change(user, closed, { isDefault: true });
  await world.changeBankAccount(closed, { closed: true });
  expect(await user.topUp(10_000, closed)).toMatchObject({
    status: 'Failed',
    failureReason: 'closedAccount',
  });

  expect(await list(user)).toMatchObject([
    { verified: false, isDefault: false },
    { id: open.id, isDefault: true },
  ]);
  expect((await change(user, closed, { isDefault: true })).problem.code).toBe('ACCOUNT_CLOSED');
  await expect(user.topUp(10_000, closed)).rejects.toMatchObject({ code: 'ACCOUNT_CLOSED' });
});

test('a nickname can be set, left alone and cleared', async () => {
  const user = await world.signUp();
  const account = await user.addAccount();
  const family = '👨‍👩‍👧'.repeat(20);
  expect((await change(user, account, { nickname: family })).body.nickname).toBe(family);
  expect((await change(user, account, {})).body.nickname).toBe(family);
  expect((await change(user, account, { nickname: ' ' })).body.nickname).toBeNull();
});

test('a deleted account keeps its mask in history, and can be added again', async () => {
  const user = await world.signUp();
  const account = await user.addAccount();
  const { id } = await user.topUp(10_000);
  expect((await remove(user, account)).status).toBe(204);

  expect((await user.call('GET /history')).items).toMatchObject([
    { counterparty: account.maskedNumber },
  ]);
  expect((await user.call('GET /top-ups/:id', { params: { id } })).account.maskedNumber).toBe(
    account.maskedNumber,
  );
  await expect(user.topUp(10_000, account)).rejects.toMatchObject({ code: 'ACCOUNT_NOT_FOUND' });
  expect((await add(user, account.accountNumber, { bankCode: account.bankCode })).status).toBe(200);
});

test('an account cannot be deleted while its top-up is pending or its payout is under way', async () => {
  const user = await world.signUp();
  const account = await user.addAccount();
  await world.bankFault('in-progress', { count: 2 });
  const { id } = await user.topUp(10_000);
  expect((await remove(user, account)).problem.code).toBe('ACCOUNT_IN_USE');
  await world.advance(MINUTE_MS);

  await user.call('POST /top-ups/:id/cancel', { params: { id }, body: user.money() });
  expect((await remove(user, account)).problem.code).toBe('ACCOUNT_IN_USE');
  await world.advance(MINUTE_MS);
  expect((await remove(user, account)).status).toBe(204);
});

test('an account cannot be deleted while its top-up is held', async () => {
  const user = await world.signUp();
  await expect(user.topUp(310_000)).rejects.toMatchObject({ code: 'UNDER_REVIEW' });
  expect((await remove(user, await user.account())).problem.code).toBe('ACCOUNT_IN_USE');
});

test("another user's account cannot be changed, deleted or charged", async () => {
  const [owner, other] = [await world.signUp(), await world.signUp()];
  const account = await owner.addAccount();
  expect((await change(other, account, { nickname: '내 것' })).problem.code).toBe(
    'ACCOUNT_NOT_FOUND',
  );
  expect((await remove(other, account)).problem.code).toBe('ACCOUNT_NOT_FOUND');
  await expect(other.topUp(10_000, account)).rejects.toMatchObject({ code: 'ACCOUNT_NOT_FOUND' });
  expect(await list(owner)).toMatchObject([{ id: account.id, nickname: null }]);
});
