import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MAX_AMOUNT_WON,
  WHOLE_BPS,
  bpsToFraction,
  fractionToBps,
  shareRoundedDown,
  shareRoundedHalfUp,
} from './money';

const amount = fc.integer({ min: 0, max: MAX_AMOUNT_WON });
const rate = fc.integer({ min: 0, max: WHOLE_BPS });

test.each([
  { won: 100_000, bps: 9000, down: 90_000, halfUp: 90_000 },
  { won: 5, bps: 9000, down: 4, halfUp: 5 },
  { won: 6, bps: 9000, down: 5, halfUp: 5 },
  { won: 1, bps: 4999, down: 0, halfUp: 0 },
  { won: 1, bps: 5000, down: 0, halfUp: 1 },
  // 100 × 0.29 is 28.999… in floating point.
  { won: 100, bps: 2900, down: 29, halfUp: 29 },
])(
  '$bps basis points of $won won is $down rounded down and $halfUp half up',
  ({ won, bps, down, halfUp }) => {
    expect(shareRoundedDown(won, bps)).toBe(down);
    expect(shareRoundedHalfUp(won, bps)).toBe(halfUp);
  },
);

test('a share misses the exact figure by less than a won, and by half at most when rounded half up', () => {
  fc.assert(
    fc.property(amount, rate, (won, bps) => {
      const excess = (share) => share * WHOLE_BPS - won * bps;
      expect(excess(shareRoundedDown(won, bps))).toSatisfy((by) => by <= 0 && by > -WHOLE_BPS);
      expect(excess(shareRoundedHalfUp(won, bps))).toSatisfy(
        (by) => by > -WHOLE_BPS / 2 && by <= WHOLE_BPS / 2,
      );
    }),
    { seed: 1 },
  );
});

test('every rate survives being sent as a fraction', () => {
  const rates = Array.from({ length: WHOLE_BPS + 1 }, (_, bps) => bps);
  expect(rates.filter((bps) => fractionToBps(bpsToFraction(bps)) !== bps)).toEqual([]);
});
