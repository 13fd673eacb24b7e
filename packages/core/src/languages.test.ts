import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWon } from './languages';

test('won are grouped as Intl groups them in Korean', () => {
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: -2000, max: 2000 }), fc.maxSafeInteger()), (amount) => {
      const figure = amount.toLocaleString('ko-KR');
      expect([formatWon(amount, 'ko'), formatWon(amount, 'en')]).toEqual([
        `${figure}원`,
        `₩${figure}`,
      ]);
    }),
    { seed: 1 },
  );
});
