import { createDatabase } from '@voucher/sandbox/testing/postgres';
import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('racing users, repeats, bank faults, clock jumps and a restart leave every won in its place', async () => {
  const databaseUrl = await createDatabase();
  const { counts, problems } = await simulate({ databaseUrl, seed: '1', operations: 400 });

  expect(problems).toEqual([]);
  // Races decide whether the rarer operations are accepted, so only the common ones are required.
  for (const name of ['topUp', 'pay', 'gift', 'bankFault', 'clockJump', 'restart'])
    expect(counts[name], name).toBeGreaterThan(0);
});
