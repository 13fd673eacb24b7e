import fc from 'fast-check';
import { expect, test } from 'vitest';
import { balanceOf, checkBalance, inSpendingOrder, leftIn, planDraws } from './lots';
import { sumOf } from './money';

const lot = (id, kind, day, figures = {}) => ({
  id,
  kind,
  face: 10_000,
  used: 0,
  reserved: 0,
  refunded: 0,
  createdAt: new Date(2027, 0, day),
  ...figures,
});

test('spending takes the oldest gift first, then the oldest top-up', () => {
  const lots = [
    lot('new top-up', 'topUp', 2),
    lot('new gift', 'gift', 4),
    lot('old top-up', 'topUp', 1),
    lot('old gift', 'gift', 3),
  ];
  expect(planDraws(lots, 25_000)).toEqual([
    { lotId: 'old gift', amount: 10_000 },
    { lotId: 'new gift', amount: 10_000 },
    { lotId: 'old top-up', amount: 5000 },
  ]);
});

test('what was used or refunded cannot be spent again', () => {
  const lots = [
    lot('refunded', 'topUp', 1, { used: 6000, refunded: 4000 }),
    lot('used', 'topUp', 2, { used: 7000 }),
  ];
  expect(planDraws(lots, 3000)).toEqual([{ lotId: 'used', amount: 3000 }]);
  expect(() => planDraws(lots, 3001)).toThrow('1 won short');
});

test('the whole balance can be spent, and a won more is refused with the shortfall', () => {
  expect(checkBalance(5000, 5000)).toBeNull();
  expect(checkBalance(5000, 5001)).toEqual({
    code: 'INSUFFICIENT_BALANCE',
    details: { balance: 5000, shortfall: 1 },
  });
});

test('draws add up, empty each lot before the next, and ignore the order in which lots were loaded', () => {
  const wallets = fc
    .array(
      fc.tuple(fc.constantFrom('gift', 'topUp'), fc.integer({ min: 1, max: 3 }), fc.nat(9999)),
      { minLength: 1 },
    )
    .map((rows) =>
      rows.map(([kind, day, used], index) => lot(`lot ${index}`, kind, day, { used })),
    );
  fc.assert(
    fc.property(wallets, fc.nat(), (lots, pick) => {
      const amount = (pick % balanceOf(lots)) + 1;
      const draws = planDraws(lots, amount);
      const whole = inSpendingOrder(lots).map((each) => ({ lotId: each.id, amount: leftIn(each) }));
      expect(sumOf(draws, (draw) => draw.amount)).toBe(amount);
      expect(draws.slice(0, -1)).toEqual(whole.slice(0, draws.length - 1));
      expect(draws.at(-1).amount).toBeLessThanOrEqual(whole[draws.length - 1].amount);
      expect(planDraws([...lots].reverse(), amount)).toEqual(draws);
    }),
    { seed: 1 },
  );
});
