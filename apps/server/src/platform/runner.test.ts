import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { audit } from '../ledger/audit';
import { useWorld } from '../testing/harness';
import { createPool } from './database';
import { createRunner } from './runner';
import { attempts } from './tables';

const world = await useWorld();

test('one bad operation does not fail those that would commit with it', async () => {
  const write = (subject, count) =>
    world.context.runner.run({
      lane: 'test',
      wallets: [],
      load: async () => undefined,
      decide: (books) => books.insert(attempts, { subject, count, windowEndsAt: books.now }),
    });
  const outcomes = await Promise.allSettled([
    write('g1', 1),
    write('g2', null),
    write('g3', 1),
    write('g4', 1),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
  const { rows } = await world.db.execute(
    sql`select subject from attempts where subject like 'g_' order by 1`,
  );
  expect(rows.map(({ subject }) => subject)).toEqual(['g1', 'g3', 'g4']);
});

test('runners that share only the database take turns at a wallet', async () => {
  const { id } = await world.signUp();
  const pool = createPool(world.context.config.database);
  const seen = await Promise.all(
    Array.from({ length: 30 }, () =>
      createRunner(pool, world.context.clock).run({
        lane: 'test',
        wallets: [id],
        load: async () => undefined,
        decide(books) {
          const { wrongTries } = books.wallet(id);
          const text = 'update wallets set wrong_tries = $1 where user_id = $2';
          books.write(() => ({ toSQL: () => ({ sql: text, params: [wrongTries + 1, id] }) }));
          return wrongTries;
        },
      }),
    ),
  );
  await pool.end();
  expect(new Set(seen).size).toBe(30);
});

test('the audit finds a balance that its entries do not explain', async () => {
  const { id } = await world.signUp();
  await world.db.execute(sql`update wallets set balance = 1 where user_id = ${id}`);
  const { problems } = await audit(world.context);
  await world.db.execute(sql`update wallets set balance = 0 where user_id = ${id}`);
  expect(problems).toEqual([
    expect.stringContaining('its entries'),
    expect.stringContaining('its lots'),
  ]);
});

test('entries cannot be changed', async () => {
  await expect(world.db.execute(sql`delete from entries`)).rejects.toMatchObject({
    cause: { code: 'P0001' },
  });
});
