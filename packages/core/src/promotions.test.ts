import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PERCENT_OFF, quotePrice } from './promotions';

const percent = (value) => ({ benefitType: 'PercentOff', value });
const won = (value) => ({ benefitType: 'AmountOff', value });

test.each([
  ['no promotion leaves the price', 5000, [], null, 0],
  ['a percentage rounds down', 999, [percent(10)], percent(10), 99],
  ['a percentage that saves nothing is not named', 9, [percent(10)], null, 0],
  ['an amount off needs a price above it', 1000, [won(1000)], null, 0],
  ['an amount off applies from one won above it', 1001, [won(1000)], won(1000), 1000],
  ['the amount off wins on a small price', 5000, [percent(10), won(1000)], won(1000), 1000],
  ['the percentage wins on a large price', 20_000, [percent(10), won(1000)], percent(10), 2000],
])('%s', (_, price, running, promotion, promoDiscount) => {
  expect(quotePrice(price, running)).toEqual({
    promotion,
    promoDiscount,
    amount: price - promoDiscount,
  });
});

test('only the best promotion applies, and at least one won is always paid', () => {
  const offers = fc.array(
    fc.oneof(
      fc.integer({ min: 1, max: MAX_PERCENT_OFF }).map(percent),
      fc.integer({ min: 1, max: 50_000 }).map(won),
    ),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), offers, (price, running) => {
      const { amount } = quotePrice(price, running);
      expect(amount).toBeGreaterThanOrEqual(1);
      expect(amount).toBe(
        Math.min(price, ...running.map((offer) => quotePrice(price, [offer]).amount)),
      );
    }),
    { seed: 1 },
  );
});
