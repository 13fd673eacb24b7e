import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';

const world = await useWorld();
const shop = await world.addShop();

async function userWith(face) {
  const user = await world.signUp();
  await user.topUp(face);
  return user;
}
const unspentOf = async (user, { id }) =>
  (await user.call('GET /gifts/:id', { params: { id } })).unspent;

test('the gift that was claimed first is spent first', async () => {
  const [user, friend] = [await world.signUp(), await userWith(10_000)];
  const older = await friend.gift(user, 3000);
  await world.advance(1);
  const newer = await friend.gift(user, 3000);

  await user.pay(shop, 4000);
  expect([await unspentOf(user, older), await unspentOf(user, newer)]).toEqual([0, 2000]);
});

test('received money that a shop gives back still cannot be passed on or paid out', async () => {
  const [user, friend] = [await world.signUp(), await userWith(10_000)];
  const topUp = await user.topUp(10_000);
  const gift = await friend.gift(user, 5000);
  const { id } = await user.pay(shop, 8000);
  await shop.owner.call('POST /sales/:id/cancel', { params: { id }, body: shop.owner.money() });

  expect(await unspentOf(user, gift)).toBe(5000);
  await expect(user.gift(friend, 10_001)).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });
  const { action } = await user.call('GET /top-ups/:id', { params: { id: topUp.id } });
  expect(action).toEqual({ kind: 'cancel', amount: 9000 });
});
