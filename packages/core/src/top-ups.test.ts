import { expect, test } from 'vitest';
import { chargeFor, checkTopUpAmount } from './top-ups';

test.each([
  [100_000, 1000, 90_000],
  [10_000, 0, 10_000],
  [10_000, 9999, 1],
  [30_000, 725, 27_825],
  [5, 1000, 5],
  [6, 1000, 5],
])('%i won at %i basis points off costs %i', (face, rateBps, charge) => {
  expect(chargeFor(face, rateBps)).toBe(charge);
});

test.each([
  [10_000, 0, undefined],
  [500_000, 0, undefined],
  [0, 0, 'TOP_UP_AMOUNT'],
  [9_999, 0, 'TOP_UP_AMOUNT'],
  [15_000, 0, 'TOP_UP_AMOUNT'],
  [510_000, 0, 'TOP_UP_AMOUNT'],
  [10_000, 490_000, undefined],
  [20_000, 490_000, 'MONTHLY_LIMIT'],
])('a top-up of %i won after %i this month is refused with %s', (face, monthTopUp, code) => {
  expect(checkTopUpAmount(face, monthTopUp)?.code).toBe(code);
});
