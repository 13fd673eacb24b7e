import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_LIST_BYTES, formatPhone } from '@voucher/core';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { gifts } from '../gifts/tables';
import { createRunner } from '../platform/runner';
import { createPool } from '../platform/database';
import { newPhone, useWorld } from '../testing/harness';
import { sendGiftLists } from './send';

const world = await useWorld();
const operator = await signInOperator(world);

const HEADER = ['이름', '휴대폰 번호', '금액', '메시지'];
const csv = (rows) => [HEADER, ...rows].map((row) => row.join()).join('\n');
const strangers = (count, amount = 1000) =>
  Array.from({ length: count }, () => ['김미가입', newPhone(), amount]);

const confirm = ({ id, amount }) =>
  operator.call('POST /operator/gift-lists/:id/confirm', {
    params: { id },
    body: { expectedAmount: amount },
  });
const reread = ({ id }) => operator.call('GET /operator/gift-lists/:id', { params: { id } });
const rowsOf = ({ id }, query = {}) =>
  operator.call('GET /operator/gift-lists/:id/rows', { params: { id }, query });
const outcomes = async (list) => (await rowsOf(list)).items.map(({ outcome }) => outcome);
const results = ({ id }, language) =>
  operator.call('GET /operator/gift-lists/:id/results', { params: { id }, query: { language } });

async function companyWith(budget) {
  const { id, name } = await operator.call('POST /operator/companies', {
    body: { name: `한빛상사 ${randomUUID()}` },
  });
  const params = { id };
  const company = {
    name,
    pay: (amount, idempotencyKey = randomUUID()) =>
      operator.call('POST /operator/companies/:id/budget', {
        params,
        body: { idempotencyKey, amount },
      }),
    read: () => operator.call('GET /operator/companies/:id', { params }),
    budget: async () => (await company.read()).budget,
    gifts: () => world.db.select().from(gifts).where(eq(gifts.companyId, id)),
    upload(content, occasion = '설 선물') {
      const form = new FormData();
      form.append('file', new Blob([content]), '명단.csv');
      return operator.call('POST /operator/companies/:id/gift-lists', {
        params,
        query: { occasion },
        form,
      });
    },
    async send(content, occasion?) {
      const list = await confirm(await company.upload(content, occasion));
      await world.runJobs();
      return reread(list);
    },
  };
  await company.pay(budget);
  return company;
}

describe('a budget', () => {
  test('is added once however often the same request arrives', async () => {
    const [company, key] = [await companyWith(1000), randomUUID()];
    await Promise.all(Array.from({ length: 10 }, () => company.pay(50_000, key)));
    await expect(company.pay(60_000, key)).rejects.toMatchObject({ code: 'KEY_REUSED' });
    expect(await company.read()).toMatchObject({
      bought: 51_000,
      budget: 51_000,
      payments: { length: 2 },
    });
  });

  test('belongs to a company that cannot be recorded twice', async () => {
    const { name } = await companyWith(1000);
    const again = await operator.send('POST /operator/companies', {
      body: { name: name.replace(' ', '') },
    });
    expect(again.problem.code).toBe('COMPANY_EXISTS');
  });

  test('that is one won short sends nothing, and sends all once it is made up', async () => {
    const company = await companyWith(2999);
    const list = await company.upload(csv(strangers(3)));
    await expect(confirm(list)).rejects.toMatchObject({
      problem: { code: 'OVER_BUDGET', shortfall: 1 },
    });
    await world.runJobs();
    expect(await company.gifts()).toEqual([]);

    await company.pay(1);
    await confirm(list);
    await world.runJobs();
    expect(await company.gifts()).toHaveLength(3);
    expect(await company.budget()).toBe(0);
  });

  test('covers only as many racing lists as it can pay for', async () => {
    const company = await companyWith(7000);
    const lists = await Promise.all(
      Array.from({ length: 8 }, () => company.upload(csv(strangers(2)))),
    );
    const confirmed = await Promise.allSettled(lists.map(confirm));
    expect(confirmed.filter(({ reason }) => reason?.code === 'OVER_BUDGET')).toHaveLength(5);
    expect(await company.budget()).toBe(1000);
    await world.runJobs();
    expect(await company.budget()).toBe(1000);
  });
});

describe('a list', () => {
  test('is previewed, then follows the claim, name and expiry rules', async () => {
    const [user, namesake] = [await world.signUp(), await world.signUp({ name: '이영희' })];
    const [joiner, absent] = strangers(2, 20_000);
    const company = await companyWith(1_000_000);
    const draft = await company.upload(
      csv([
        [user.name, user.phone, 600_000, '새해 복'],
        ['이영히', namesake.phone, 10_000],
        joiner,
        absent,
        ['박번호', '02-123-4567', 5000],
      ]),
    );
    await world.runJobs();
    expect(draft).toMatchObject({
      status: 'Draft',
      fileName: '명단.csv',
      giftCount: 4,
      amount: 650_000,
    });
    expect(await outcomes(draft)).toEqual(['ready', 'ready', 'ready', 'ready', 'notMobile']);
    expect(await company.gifts()).toEqual([]);

    await confirm(draft);
    await world.runJobs();
    expect(await outcomes(draft)).toEqual([
      'claimed',
      'nameMismatch',
      'waiting',
      'waiting',
      'notMobile',
    ]);
    expect(await company.budget()).toBe(360_000);
    expect(await world.sms(joiner[1])).toHaveLength(1);
    expect((await user.call('GET /new-gifts')).items).toMatchObject([
      { senderName: company.name, message: '새해 복' },
    ]);
    expect(await user.pay(await world.addShop(), 600_000)).toMatchObject({ status: 'Approved' });

    const joined = await world.signUp({ name: joiner[0], phone: joiner[1] });
    expect(await joined.wallet()).toMatchObject({ giftReceivedUnspent: 20_000 });
    await world.advance(30 * DAY_MS);
    expect(await outcomes(draft)).toEqual([
      'claimed',
      'nameMismatch',
      'claimed',
      'expired',
      'notMobile',
    ]);
    expect(await company.budget()).toBe(380_000);
  });

  test('pages its rows, also within one group', async () => {
    const rows = strangers(70).map((row, index) => (index % 2 ? [row[0], '', row[2]] : row));
    const list = await (await companyWith(1000)).upload(csv(rows));
    const first = await rowsOf(list, { group: 'problem' });
    const second = await rowsOf(list, { group: 'problem', cursor: first.nextCursor });
    expect(list.rowCounts).toMatchObject({ ready: 35, problem: 35 });
    expect([...first.items, ...second.items].map(({ row }) => row)).toEqual(
      Array.from({ length: 35 }, (_, index) => 3 + 2 * index),
    );
    expect(second.nextCursor).toBeNull();
  });

  test('can be discarded, or is forgotten after a week, unless it was confirmed', async () => {
    const company = await companyWith(9000);
    const discard = ({ id }) =>
      operator.call('DELETE /operator/gift-lists/:id', { params: { id } });
    const sent = await company.send(csv(strangers(1)));
    const [discarded, left] = [
      await company.upload(csv(strangers(1))),
      await company.upload(csv(strangers(1))),
    ];

    await discard(discarded);
    await expect(confirm(discarded)).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(discard(sent)).rejects.toMatchObject({ code: 'LIST_ALREADY_SENT' });
    await world.advance(7 * DAY_MS);
    await expect(reread(left)).rejects.toMatchObject({ code: 'NOT_FOUND' });
    expect(await reread(sent)).toMatchObject({ status: 'Sent' });
  });

  test.each([1, 100_000])('that is %d bytes above 20 MB is refused', async (excess) => {
    const company = await companyWith(1000);
    await expect(company.upload(Buffer.alloc(MAX_LIST_BYTES + excess, 'a'))).rejects.toMatchObject({
      code: 'LIST_TOO_LARGE',
    });
  });

  test('has results that stay text in Excel, and that can be uploaded again', async () => {
    const [company, phone] = [await companyWith(9000), newPhone()];
    const list = await company.send(
      csv([
        ['=SUM(A1)', phone, 1000, '@모두'],
        ['홍길동', newPhone(), '50,000원'],
      ]),
    );
    const file = await results(list, 'en');

    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parse(file, { bom: true })[1]).toEqual([
      "'=SUM(A1)",
      formatPhone(phone),
      '1000',
      "'@모두",
      'Waiting for sign-up',
      '2',
    ]);
    expect((await rowsOf(await company.upload(await results(list, 'ko')))).items).toMatchObject([
      { name: '=SUM(A1)', outcome: 'alreadyGifted' },
      { outcome: 'noAmount' },
    ]);
  });
});

describe('nobody is paid twice', () => {
  test('when Confirm arrives ten times, which is logged once', async () => {
    const company = await companyWith(100_000);
    const list = await company.upload(csv(strangers(3)));
    await Promise.all(Array.from({ length: 10 }, () => confirm(list)));
    await world.runJobs();
    await confirm(list);
    expect(await company.budget()).toBe(97_000);
    const { items } = await operator.call('GET /operator/actions');
    expect(items.filter(({ subjectId }) => subjectId === list.id)).toMatchObject([
      { action: 'sendGiftList', details: { count: 3, amount: 3000 } },
    ]);
  });

  test('when the list comes again as XLSX, in another order, before the first has gone out', async () => {
    const [company, rows] = [await companyWith(100_000), strangers(3)];
    await confirm(await company.upload(csv(rows)));
    const cells = rows.toReversed().map(([name, phone, amount]) => [name, Number(phone), amount]);
    const again = await company.upload(
      await writeExcelFile([HEADER, ...cells]).toBuffer(),
      '설선물',
    );

    expect(again).toMatchObject({ giftCount: 0, rowCounts: { alreadyGifted: 3 } });
    await expect(confirm(again)).rejects.toMatchObject({ code: 'NOTHING_TO_SEND' });
    await world.runJobs();
    expect(await company.gifts()).toHaveLength(3);
  });

  test('when two operators confirm overlapping lists at once', async () => {
    const [company, shared] = [await companyWith(100_000), strangers(5)];
    const lists = [
      await company.upload(csv([...shared, ...strangers(1)])),
      await company.upload(csv([...strangers(1), ...shared])),
    ];
    const confirmed = await Promise.allSettled(lists.map(confirm));
    const late = confirmed.findIndex(({ reason }) => reason?.code === 'AMOUNT_CHANGED');

    expect(await confirm(await reread(lists[late]))).toMatchObject({ giftCount: 1 });
    await world.runJobs();
    expect(await company.gifts()).toHaveLength(7);
  });

  test('when a few rows are corrected: only those that got nothing are sent', async () => {
    const [paid, misspelt, phone] = [
      await world.signUp(),
      await world.signUp({ name: '이영희' }),
      newPhone(),
    ];
    const company = await companyWith(100_000);
    await company.send(
      csv([
        [paid.name, paid.phone, 1000],
        ['이영히', misspelt.phone, 1000],
        ['박번호', phone.slice(0, -2), 1000],
      ]),
    );
    const corrected = csv([
      [paid.name, paid.phone, 2000],
      ['이영희', misspelt.phone, 1000],
      ['박번호', phone, 1000],
    ]);

    expect(await outcomes(await company.send(corrected))).toEqual([
      'alreadyGifted',
      'claimed',
      'waiting',
    ]);
    expect(await company.upload(corrected)).toMatchObject({ giftCount: 0 });
    expect(await company.budget()).toBe(97_000);
  });

  test('when sending fails halfway and two servers take it up', async () => {
    const [company, rows] = [await companyWith(1_000_000), strangers(700)];
    const list = await confirm(await company.upload(csv(rows)));
    const breakAtRow400 = `alter table gifts add constraint broken check (recipient_phone <> '${rows[400][1]}')`;
    await world.db.execute(sql.raw(breakAtRow400));
    await expect(world.runJobs()).rejects.toThrow('broken');
    await world.db.execute(sql`alter table gifts drop constraint broken`);

    const halfway = await reread(list);
    expect(halfway.status).toBe('Sending');
    expect(halfway.sentCount).toBeGreaterThan(0);
    expect(await company.gifts()).toHaveLength(halfway.sentCount);

    const { context } = world;
    const pool = createPool(context.config.database);
    const otherServer = { ...context, runner: createRunner(pool, context.clock) };
    await Promise.all(
      [context, otherServer].map(async (server) => {
        while (await sendGiftLists.run(server));
      }),
    ).finally(() => pool.end());
    expect(await reread(list)).toMatchObject({
      status: 'Sent',
      sentCount: 700,
      company: { budget: 300_000 },
    });
    expect(await company.gifts()).toHaveLength(700);
  });
});

test('a new occasion gifts the same people again, with a warning for 30 days', async () => {
  const [company, user] = [await companyWith(100_000), await world.signUp()];
  const file = csv([[user.name, user.phone, 1000]]);
  await company.send(file, '설 선물');
  expect(await company.upload(file, '창립 기념')).toMatchObject({
    giftCount: 1,
    recentlyGifted: 1,
  });
  expect(await (await companyWith(1000)).upload(file, '설 선물')).toMatchObject({
    giftCount: 1,
    recentlyGifted: 0,
  });

  await world.advance(30 * DAY_MS);
  expect(await company.upload(file, '추석 선물')).toMatchObject({ recentlyGifted: 0 });
  await company.send(file, '추석 선물');
  expect(await user.wallet()).toMatchObject({ balance: 2000 });
  expect((await company.read()).occasions).toEqual(['추석 선물', '설 선물']);
});
