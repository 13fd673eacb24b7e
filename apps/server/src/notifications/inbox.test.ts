import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { notify } from './notify';

const world = await useWorld();

async function userWithNotices(count: number) {
  const user = await world.signUp();
  await world.write((books) => {
    for (let n = 0; n < count; n++)
      notify(books, user.id, { type: 'Notice', text: { ko: `공지 ${n}`, en: `Notice ${n}` } });
  });
  return user;
}
const inbox = (user, query = {}) => user.call('GET /notifications', { query });
const unread = async (user) => (await user.call('GET /notifications/unread')).count;

test('a payment leaves an unread alert that opens it, in either language', async () => {
  const user = await world.signUp();
  await user.topUp(10_000);
  const payment = await user.pay(await world.addShop(), 3000);

  expect((await inbox(user)).items[0]).toMatchObject({
    type: 'Payment',
    body: expect.stringContaining('3,000원'),
    subject: 'payment',
    subjectId: payment.id,
    read: false,
  });
  expect((await inbox(user, { language: 'en' })).items[0].body).toContain('₩3,000');
});

test('the inbox pages from newest to oldest', async () => {
  const user = await userWithNotices(35);
  const first = await inbox(user);
  const second = await inbox(user, { cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ body }) => body)).toEqual(
    Array.from({ length: 35 }, (_, n) => `공지 ${34 - n}`),
  );
  expect(second.nextCursor).toBeNull();
});

test("reading lowers the user's own count only", async () => {
  const [user, other] = [await userWithNotices(3), await userWithNotices(2)];
  const params = { id: (await inbox(user)).items[0].id };
  await user.call('POST /notifications/:id/read', { params });
  await user.call('POST /notifications/:id/read', { params });
  expect(await unread(user)).toBe(2);
  await user.call('POST /notifications/read');
  expect([await unread(user), await unread(other)]).toEqual([0, 2]);
});

test("another user's notification is not found", async () => {
  const [user, other] = [await userWithNotices(1), await world.signUp()];
  for (const id of [(await inbox(user)).items[0].id, randomUUID()])
    expect((await other.send('POST /notifications/:id/read', { params: { id } })).status).toBe(404);
  expect(await unread(user)).toBe(1);
});
