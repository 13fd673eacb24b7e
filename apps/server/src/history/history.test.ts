import { expect, test } from 'vitest';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();
const user = await world.signUp();
const history = (query = {}) => user.call('GET /history', { query });
const kinds = async (query) => (await history(query)).items.map(({ kind }) => kind);

test('filters select by type, place and Korean month', async () => {
  await world.setTime('2026-03-31T23:59:59+09:00');
  await user.topUp(50_000);
  await world.advance(1000);
  await user.pay(await world.addShop(), 1000);
  await user.gift({ name: '김영희', phone: newPhone() }, 1000);

  expect(await kinds()).toEqual(['giftSent', 'payment', 'topUp']);
  expect(await kinds({ month: '2026-03' })).toEqual(['topUp']);
  expect(await kinds({ month: '2026-04', type: 'Gift' })).toEqual(['giftSent']);
  expect(await kinds({ place: 'Offline' })).toEqual(['payment']);
  expect(await kinds({ place: 'Online' })).toEqual([]);
  expect(await kinds({ type: 'Refund' })).toEqual([]);
});

test('pages miss and repeat nothing, also within one millisecond', async () => {
  const friend = await world.signUp();
  await friend.topUp(10_000);
  const sent = [];
  for (let count = 0; count < 35; count++) sent.unshift((await friend.gift(user, 1)).id);

  const page = (cursor) =>
    friend.call('GET /history', { query: { type: 'Gift', ...(cursor && { cursor }) } });
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(sent);
  expect(second.nextCursor).toBeNull();
  await expect(page('nonsense')).rejects.toMatchObject({ problem: { field: 'cursor' } });
});
