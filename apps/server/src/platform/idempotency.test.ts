import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';

const world = await useWorld();
const { merchantCode } = await world.addShop();

async function userWith(face) {
  const user = await world.signUp();
  await user.topUp(face);
  return user;
}

test('a call that fails in the server moves nothing, and its key can be sent again', async () => {
  const user = await userWith(10_000);
  const body = { ...user.money(), merchantCode, price: 777 };
  await world.db.execute(sql`alter table payments add constraint broken check (amount <> 777)`);
  const { status } = await user.send('POST /payments', { body });
  await world.db.execute(sql`alter table payments drop constraint broken`);

  expect(status).toBe(500);
  expect((await user.wallet()).balance).toBe(10_000);
  expect(await user.call('POST /payments', { body })).toMatchObject({ status: 'Approved' });
  expect((await user.wallet()).balance).toBe(9223);
});

test("one user's key means nothing to another", async () => {
  const [first, second] = [await userWith(10_000), await userWith(10_000)];
  const body = { ...first.money(), merchantCode, price: 1000 };
  await first.call('POST /payments', { body });
  const payment = await second.call('POST /payments', { body: { ...body, auth: second.auth } });
  expect(payment.userId).toBe(second.id);
  expect((await second.wallet()).balance).toBe(9000);
});
