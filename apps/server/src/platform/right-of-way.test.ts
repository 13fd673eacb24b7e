import { expect, test } from 'vitest';
import { createRightOfWay } from './right-of-way';

test('with no payments about, nothing waits', () => {
  expect(createRightOfWay()('givesWay')).toBeUndefined();
});

test('a payment goes ahead of a rush, which all gets in, in the order that it came', async () => {
  const takeTurn = createRightOfWay();
  const admitted = [];
  takeTurn('payment');
  const rush = Array.from({ length: 50 }, (_, index) => index);
  const waits = rush.map((index) => takeTurn('givesWay').then(() => admitted.push(index)));

  await takeTurn('payment');
  await takeTurn(undefined);
  expect(admitted.length).toBeLessThan(rush.length);
  await Promise.all(waits);
  expect(admitted).toEqual(rush);
});
