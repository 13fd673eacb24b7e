import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS, later } from '@voucher/core';
import { createLog } from '@voucher/server';
import { createBank } from '@voucher/server/gateways/bank';
import { createGateway } from '@voucher/server/gateways/gateway';
import { createSms } from '@voucher/server/gateways/sms';
import { systemClock } from '@voucher/server/platform/clock';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createControls } from '../client/controls';
import { spawnStandIns } from '../testing/child';
import { SPECIAL_ACCOUNTS } from './special-accounts';
import { startStandIns } from './start';

const key = 'the-gateway-key';
const account = { bankCode: '004', accountNumber: '1234567890' };
const asker = { askerName: '홍길동', askerBirthDate: '1956-04-12' };
const withdrawal = { ...account, transferId: 'T1', direction: 'withdraw', amount: 1000 };
const inquiry = { transferId: 'T1' };

const gateway = (url, signing = {}, clock = systemClock) =>
  createGateway({ url, key, timeoutMs: 30_000, ...signing }, clock, createLog({ write() {} }));

let dataDir, standIns, bank, controls;
beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'voucher-test-'));
  standIns = await startStandIns({ dataDir, key, clock: systemClock });
  bank = createBank(gateway(`${standIns.url}/bank`));
  controls = createControls(standIns.url);
  await bank('holder', { ...account, ...asker });
});
afterEach(async () => {
  await standIns.close();
  rmSync(dataDir, { recursive: true });
});

test('an account stays in the name of whoever asked first', async () => {
  expect(await bank('holder', { ...account, ...asker, askerName: '김영희' })).toEqual({
    outcome: 'found',
    holderName: '홍길동',
  });
});

test('the special numbers stand for accounts that cannot be used', async () => {
  const ask = (accountNumber) => bank('holder', { ...account, ...asker, accountNumber });
  expect((await ask(SPECIAL_ACCOUNTS.someoneElses)).holderName).toBe('다른 예금주');
  expect(await ask(SPECIAL_ACCOUNTS.closed)).toEqual({ outcome: 'closedAccount' });
  expect(await ask(SPECIAL_ACCOUNTS.missing)).toEqual({ outcome: 'noAccount' });
  expect((await ask(SPECIAL_ACCOUNTS.empty)).holderName).toBe('홍길동');
  expect(await bank('transfer', { ...withdrawal, accountNumber: SPECIAL_ACCOUNTS.empty })).toEqual({
    outcome: 'refused',
    reason: 'funds',
  });
});

test('racing copies of a transfer move the money once', async () => {
  const replies = await Promise.all(Array.from({ length: 10 }, () => bank('transfer', withdrawal)));
  expect(replies.filter(({ outcome }) => outcome === 'done')).toHaveLength(1);
  expect(await controls.bankBalance(account)).toBe(4_999_000);
});

test.each([
  ['decline', 'refused', 'refused', 5_000_000],
  ['drop-request', undefined, 'notFound', 5_000_000],
  ['drop-reply', undefined, 'done', 4_999_000],
  ['unavailable', 'unavailable', 'notFound', 5_000_000],
  ['in-progress', 'inProgress', 'inProgress', 5_000_000],
])('the fault %s answers %s, and an inquiry then says %s', async (mode, answer, found, balance) => {
  await controls.bankFault(mode, { delayMs: HOUR_MS });
  expect((await bank('transfer', withdrawal))?.outcome).toBe(answer);
  expect((await bank('inquiry', inquiry)).outcome).toBe(found);
  expect(await controls.bankBalance(account)).toBe(balance);
  expect(await bank('transfer', { ...withdrawal, transferId: 'T2' })).toEqual({ outcome: 'done' });
});

test('a copy of a delayed transfer does not overtake it', async () => {
  await controls.bankFault('delay', { delayMs: HOUR_MS });
  const slow = bank('transfer', withdrawal);
  await expect.poll(() => bank('inquiry', inquiry)).toEqual({ outcome: 'inProgress' });
  expect(await bank('transfer', withdrawal)).toEqual({ outcome: 'duplicate' });
  await controls.clearFaults();
  expect(await slow).toEqual({ outcome: 'done' });
  expect(await controls.bankBalance(account)).toBe(4_999_000);
});

test('a request with the wrong key or an old timestamp moves nothing', async () => {
  const url = `${standIns.url}/bank`;
  const slowClock = { now: () => later(new Date(), -HOUR_MS) };
  expect(await createBank(gateway(url, { key: 'another' }))('transfer', withdrawal)).toBeNull();
  expect(await createBank(gateway(url, {}, slowClock))('transfer', withdrawal)).toBeNull();
  expect(await bank('inquiry', inquiry)).toEqual({ outcome: 'notFound' });
});

test('the statement lists every transfer once, across its pages', async () => {
  for (let number = 0; number < 5001; number++)
    standIns.bank.records.transfer({ ...withdrawal, transferId: `T${number}`, amount: 1 });
  const first = await bank('statement', { cursor: null });
  const second = await bank('statement', { cursor: first.nextCursor });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ transferId }) => transferId)).toEqual(
    Array.from({ length: 5001 }, (_, number) => `T${number}`),
  );
});

test('the records outlive a killed process and a half-written line', async () => {
  const options = { dataDir: join(dataDir, 'apart'), key };
  const killed = await spawnStandIns(options);
  const killedBank = createBank(gateway(`${killed.url}/bank`));
  await killedBank('holder', { ...account, ...asker });
  await killedBank('transfer', withdrawal);
  await killed.stop('SIGKILL');
  appendFileSync(join(options.dataDir, 'bank.jsonl'), '{"transfer":{"trans');

  for (const [transferId, outcome] of [
    ['T1', 'duplicate'],
    ['T2', 'done'],
    ['T2', 'duplicate'],
  ]) {
    const next = await startStandIns(options);
    const reply = await createBank(gateway(`${next.url}/bank`))('transfer', {
      ...withdrawal,
      transferId,
    });
    await next.close();
    expect(reply).toEqual({ outcome });
  }
});

test('a repeated SMS arrives once, and the inbox reads a number however it is written', async () => {
  const send = createSms(gateway(`${standIns.url}/sms`));
  const message = { messageId: randomUUID(), phone: '01023456789', text: '인증번호 [123456]' };
  await controls.smsFault('drop-reply');
  expect(await send(message)).toBe('unavailable');
  expect(await send(message)).toBe('accepted');
  await send({ ...message, messageId: randomUUID(), text: '선물 100000원' });
  expect((await controls.sms('+82 10-2345-6789')).map(({ code }) => code)).toEqual([
    undefined,
    '123456',
  ]);
});

test('a malformed control names its field', async () => {
  await expect(controls.bankFault('explode')).rejects.toMatchObject({
    problem: { status: 400, field: 'mode' },
  });
});
