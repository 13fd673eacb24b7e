import { describe, expect, test } from 'vitest';
import {
  checkGiftAllowance,
  checkTakeBack,
  deliveryOf,
  giftStatusAt,
  isValidGiftMessage,
} from './gifts';

describe('a gift message', () => {
  test.each([
    ['Hangul', '가'],
    ['decomposed Hangul', '각'.normalize('NFD')],
    ['a family emoji', '👨‍👩‍👧‍👦'],
    ['a flag', '🇰🇷'],
  ])('holds 100 characters of %s and no more', (_, character) => {
    expect(isValidGiftMessage(character.repeat(100))).toBe(true);
    expect(isValidGiftMessage(character.repeat(101))).toBe(false);
  });

  test('does not count the spaces around it', () => {
    expect(isValidGiftMessage(` ${'가'.repeat(100)}\n`)).toBe(true);
  });
});

describe('the allowance', () => {
  const allowance = { giftable: 80_000, leftToday: 100_000, mismatchesLeftToday: 1 };

  test('covers the topped-up balance to the won', () => {
    expect(checkGiftAllowance(allowance, 80_000)).toBeNull();
    expect(checkGiftAllowance(allowance, 80_001)).toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
      details: { shortfall: 1 },
    });
  });

  test('names the daily limit before the balance, since a top-up would not help', () => {
    expect(checkGiftAllowance(allowance, 100_001)).toEqual({
      code: 'DAILY_GIFT_LIMIT',
      details: { left: 100_000 },
    });
  });

  test('is closed once the wrong names for the day are used up', () => {
    expect(checkGiftAllowance({ ...allowance, mismatchesLeftToday: 0 }, 1)).toEqual({
      code: 'TOO_MANY_NAME_MISMATCHES',
    });
  });
});

test.each([
  ['nobody', null, 'Sent'],
  ['the same name', '홍길동', 'Claimed'],
  ['the same name as a Mac writes it', '홍 길동'.normalize('NFD'), 'Claimed'],
  ['another name', '홍길순', 'Returned'],
])('a gift to a number held by %s', (_, registeredName, status) => {
  expect(deliveryOf('홍길동', registeredName)).toBe(status);
});

test('only an unclaimed gift expires, and at its exact instant', () => {
  const expiresAt = new Date('2027-02-05T03:00:00Z');
  expect(giftStatusAt({ status: 'Sent', expiresAt }, new Date(+expiresAt - 1))).toBe('Sent');
  expect(giftStatusAt({ status: 'Sent', expiresAt }, expiresAt)).toBe('Expired');
  expect(giftStatusAt({ status: 'Claimed', expiresAt }, expiresAt)).toBe('Claimed');
  expect(giftStatusAt({ status: 'Held', expiresAt }, expiresAt)).toBe('Held');
});

test.each([
  ['Sent', undefined],
  ['Held', 'UNDER_REVIEW'],
  ['Claimed', 'GIFT_ALREADY_CLAIMED'],
  ['Expired', 'GIFT_ALREADY_RETURNED'],
  ['Returned', 'GIFT_ALREADY_RETURNED'],
] as const)('taking back a gift that is %s', (status, code) => {
  expect(checkTakeBack(status)?.code).toBe(code);
});
