import { expect, test } from 'vitest';
import {
  PAYMENT_BURST_WINDOW_MS,
  screenGift,
  screenPayment,
  screenTopUp,
  screenedSince,
} from './fraud';

test('the fifth payment in the window passes and the sixth is held', () => {
  expect([4, 5].map(screenPayment)).toEqual([null, 'paymentBurst']);
});

test('a top-up is held only above 300,000 won, and only after a new account', () => {
  expect(screenTopUp(310_000, true)).toBe('topUpAfterNewAccount');
  expect(screenTopUp(300_000, true)).toBeNull();
  expect(screenTopUp(500_000, false)).toBeNull();
});

test('a gift is held once a new device has gifted 300,000 won', () => {
  expect(screenGift(300_000, true)).toBe('giftFromNewDevice');
  expect(screenGift(299_999, true)).toBeNull();
  expect(screenGift(500_000, false)).toBeNull();
});

test('activity before a review is not screened again', () => {
  const at = (time) => new Date(`2027-01-06T${time}:00Z`);
  const since = (reviewedAt) => screenedSince(at('10:00'), PAYMENT_BURST_WINDOW_MS, reviewedAt);
  expect(since(null)).toEqual(at('09:50'));
  expect(since(at('09:00'))).toEqual(at('09:50'));
  expect(since(at('09:57'))).toEqual(at('09:57'));
});
