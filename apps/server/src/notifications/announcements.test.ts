import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { newPhone, useWorld } from '../testing/harness';
import { USERS_PER_CHUNK, deliverAnnouncements } from './announcements';

const world = await useWorld();
const operator = await signInOperator(world);
const user = await world.signUp();

const draft = (fields = {}) => ({
  id: randomUUID(),
  type: 'Notice',
  bodyKo: '추석 연휴 안내',
  ...fields,
});
const announce = (body) => operator.send('POST /operator/announcements', { body });
const latest = async () =>
  (await operator.call('GET /operator/announcements', { query: {} })).items[0];

test('an announcement reaches inbox and phone once, also when it is submitted twice', async () => {
  const token = 'ExponentPushToken[reader]';
  await user.call('POST /devices', { body: { token } });
  await world.verifyPhone(newPhone());
  const body = draft();
  expect([(await announce(body)).status, (await announce(body)).status]).toEqual([200, 200]);
  expect((await announce({ ...body, bodyKo: '다른 내용' })).problem.code).toBe('KEY_REUSED');
  await world.runJobs();

  const { items } = await user.call('GET /notifications', { query: { language: 'en' } });
  expect(items).toMatchObject([{ type: 'Notice', body: '추석 연휴 안내', subject: null }]);
  expect((await world.control('GET /push')).items).toMatchObject([{ to: token }]);
  expect(await latest(), 'a half-signed-up number is left out').toMatchObject({ recipients: 1 });
});

test('a promotion always reaches the inbox, and the phone only while the user wants it', async () => {
  await user.call('POST /devices', { body: { token: 'ExponentPushToken[reader]' } });
  const want = (promoPushes) =>
    user.call('PUT /me/notification-settings', { body: { promoPushes } });
  async function isPushed(bodyKo) {
    await announce(draft({ type: 'Promo', bodyKo }));
    await world.runJobs();
    const { items } = await user.call('GET /notifications', { query: {} });
    expect(items.map(({ body }) => body)).toContain(bodyKo);
    return (await world.control('GET /push')).items.some(({ body }) => body === bodyKo);
  }

  expect(await isPushed('첫 혜택')).toBe(false);
  await Promise.all([want(true), want(true)]);
  expect(await user.call('GET /me/notification-settings')).toEqual({ promoPushes: true });
  expect(await isPushed('둘째 혜택')).toBe(true);
  await want(false);
  expect(await isPushed('셋째 혜택')).toBe(false);
});

test.each([' ', '가'.repeat(501)])('an empty or overlong text is refused', async (bodyKo) => {
  expect((await announce(draft({ bodyKo }))).problem).toMatchObject({ field: 'bodyKo' });
});

test('a large audience is reached in chunks, each user once, with two servers at work', async () => {
  const crowd = 2 * USERS_PER_CHUNK + 10;
  await world.db.execute(sql`
    insert into users (id, phone, name, language, created_at)
    select gen_random_uuid(), '0101' || lpad(n::text, 7, '0'), '손님', 'ko', ${world.now()} from generate_series(1, ${crowd}::int) n`);
  await world.advance(1000);
  await announce(draft({ bodyKo: '모두에게' }));

  await deliverAnnouncements.run(world.context);
  expect(await latest()).toMatchObject({ recipients: USERS_PER_CHUNK, finishedAt: null });
  await Promise.all([world.runJobs(), deliverAnnouncements.run(world.context)]);
  await world.runJobs();

  expect(await latest()).toMatchObject({ recipients: crowd + 1, finishedAt: expect.any(String) });
  const { rows } = await world.db.execute(
    sql`select count(*) sent, count(distinct user_id) users from notifications where body_ko = '모두에게'`,
  );
  expect(rows).toEqual([{ sent: crowd + 1, users: crowd + 1 }]);
});
