import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, later } from './korean-time';
import { leftIn, planDraws } from './lots';
import { openAction, spendingToOpenRefund } from './refund-policy';
import { chargeFor } from './top-ups';

const BOUGHT = new Date('2026-03-02T03:00:00Z');
const DEADLINE = later(BOUGHT, 7 * DAY_MS);
const lotWith = (changes) => ({
  id: 'a',
  kind: 'topUp',
  face: 100_000,
  used: 0,
  reserved: 0,
  refunded: 0,
  createdAt: BOUGHT,
  ...changes,
});
const cancel = (amount) => ({ kind: 'cancel', amount });
const refund = (amount) => ({ kind: 'refund', amount });

test.each([
  ['unused, in the last millisecond of day 7', {}, later(DEADLINE, -1), cancel(90_000)],
  ['unused, at the end of day 7', {}, DEADLINE, null],
  ['one won used', { used: 1 }, BOUGHT, null],
  ['one won reserved', { used: 1, reserved: 1 }, BOUGHT, null],
  ['one won under 60%', { used: 59_999 }, BOUGHT, null],
  ['exactly 60%', { used: 60_000 }, BOUGHT, refund(36_000)],
  ['60%, years later', { used: 60_000 }, later(BOUGHT, 2000 * DAY_MS), refund(36_000)],
  ['60% of which one won is reserved', { used: 60_000, reserved: 1 }, BOUGHT, null],
  ['60% beside a reservation', { used: 70_000, reserved: 10_000 }, BOUGHT, refund(27_000)],
  ['half a won to round', { used: 99_995 }, BOUGHT, refund(5)],
  ['all used', { used: 100_000 }, BOUGHT, null],
  ['cancelled', { refunded: 100_000 }, BOUGHT, null],
  ['refunded, then everything came back', { refunded: 40_000 }, BOUGHT, null],
  ['refunded, then a little came back', { used: 60_000, refunded: 30_000 }, BOUGHT, refund(9000)],
  [
    'a won came back that earlier rounding already paid',
    { used: 99_994, refunded: 5 },
    BOUGHT,
    null,
  ],
])('the open action of a top-up: %s', (_, changes, now, action) => {
  expect(openAction(lotWith(changes), 1000, now)).toEqual(action);
});

test('refunds in several parts pay what one refund of the whole would', () => {
  const parts = fc.array(fc.integer({ min: 1, max: 4000 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(parts, fc.integer({ min: 0, max: 9999 }), (returns, rateBps) => {
      const lot = lotWith({ used: 100_000 });
      let paid = 0;
      for (const returned of returns) {
        lot.used -= returned;
        const action = openAction(lot, rateBps, BOUGHT);
        if (action) lot.refunded += leftIn(lot);
        paid += action?.amount ?? 0;
      }
      expect(paid).toBe(chargeFor(lot.face - lot.used, rateBps));
    }),
    { seed: 1 },
  );
});

test.each([
  ['it is open', { used: 60_000 }],
  ['the rest is reserved', { used: 70_000, reserved: 60_000 }],
  ['spending would leave nothing', { used: 30_000, refunded: 40_000 }],
])('no spending is asked for when %s', (_, changes) => {
  expect(spendingToOpenRefund(lotWith(changes), [lotWith(changes)])).toBeNull();
});

test('spending the figure shown opens the refund, and one won less does not', () => {
  const anyLot = fc.record({
    kind: fc.constantFrom('gift', 'topUp'),
    used: fc.integer({ min: 0, max: 100_000 }),
    day: fc.integer({ min: -5, max: 5 }),
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 59_999 }), fc.array(anyLot), (used, others) => {
      const lot = lotWith({ used });
      const lots = [
        lot,
        ...others.map(({ day, ...other }, n) =>
          lotWith({ ...other, id: `b${n}`, createdAt: later(BOUGHT, day * DAY_MS) }),
        ),
      ];
      const actionAfter = (spent) => {
        const taken = planDraws(lots, spent).find((draw) => draw.lotId === lot.id)?.amount ?? 0;
        return openAction({ ...lot, used: used + taken }, 1000, DEADLINE);
      };
      const needed = spendingToOpenRefund(lot, lots);
      expect(actionAfter(needed)).toEqual(refund(36_000));
      expect(actionAfter(needed - 1)).toBeNull();
    }),
    { seed: 1 },
  );
});
