import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cardCheckDigit, readCardNumber } from './cards';

test.each([
  ['4242424242424242', '4242424242424242'],
  [' 4242-4242 4242.4242 ', '4242424242424242'],
  ['３７８２ ８２２４６３ １０００５', '378282246310005'],
  ['4242424242424243', null],
  ['424242424242', null],
  ['42424242424242424242', null],
  ['4242 **** **** 4242', null],
  ['', null],
])('the card number "%s" reads as %s', (typed, digits) => {
  expect(readCardNumber(typed)).toBe(digits);
});

test('one wrong digit never makes another card number', () => {
  const slips = [
    fc.stringMatching(/^\d{15}$/),
    fc.nat(15),
    fc.integer({ min: 1, max: 9 }),
  ] as const;
  fc.assert(
    fc.property(...slips, (start, at, by) => {
      const digits = [...start, cardCheckDigit(start)].map(Number);
      expect(readCardNumber(digits.join(''))).not.toBeNull();
      expect(readCardNumber(digits.with(at, (digits[at] + by) % 10).join(''))).toBeNull();
    }),
    { seed: 1 },
  );
});
