import { DAY_MS } from '@voucher/core';
import { useWorld } from '@voucher/server/testing/harness';
import { expect, test } from 'vitest';
import { signInOperator } from './operator';

const world = await useWorld();

test('many calls that find the session ended do not lock the operator out', async () => {
  const operator = await signInOperator(world);
  await world.advance(2 * DAY_MS);
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => operator.send('GET /operator/holds', { query: {} })),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
});
