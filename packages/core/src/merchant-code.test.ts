import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMerchantCode, merchantCodeFor, readMerchantCode } from './merchant-code';

const codes = fc.nat(9_999_999).map(merchantCodeFor);

test('a code is read back as it is printed', () => {
  fc.assert(
    fc.property(codes, (code) => readMerchantCode(formatMerchantCode(code)) === code),
    { seed: 1 },
  );
});

test('no wrong digit and no swap of neighbours leads to another shop', () => {
  fc.assert(
    fc.property(codes, (code) => {
      const slips = [...code].flatMap((digit, at) => [
        ...[...'0123456789'].map((other) => code.slice(0, at) + other + code.slice(at + 1)),
        code.slice(0, at) + code.charAt(at + 1) + digit + code.slice(at + 2),
      ]);
      expect(slips.filter((slip) => slip !== code && readMerchantCode(slip))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a missing or extra digit is refused, even where the check digit would hold', () => {
  const code = merchantCodeFor(572);
  expect(code).toBe('00005724');
  expect([code.slice(1), `0${code}`, ''].map(readMerchantCode)).toEqual([null, null, null]);
});
