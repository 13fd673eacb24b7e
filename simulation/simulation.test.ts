import { createDatabase } from '@voucher/sandbox/testing/postgres';
import { expect, test } from 'vitest';
import { simulate } from './simulate';

// Races decide whether the rarer operations are accepted, so only the common ones are required.
const ACCEPTED = ['topUp', 'pay', 'payByCard', 'gift'];
const DISTURBANCES = ['bankFault', 'clockJump', 'restart', 'rateChange', 'promotionChange'];

test('racing users, repeats, bank faults, clock jumps and a restart leave every won in its place', async () => {
  const databaseUrl = await createDatabase();
  const { counts, problems } = await simulate({ databaseUrl, seed: '1', operations: 400 });

  expect(problems).toEqual([]);
  for (const name of [...ACCEPTED, ...DISTURBANCES]) expect(counts[name], name).toBeGreaterThan(0);
});
