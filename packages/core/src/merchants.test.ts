import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkSaleCancel,
  endOfDays,
  formatBizRegNo,
  isInKorea,
  formatStorePhone,
  isStorePhone,
  isValidBenefit,
  readBizRegNo,
  splitSettlement,
  tidyLine,
} from './merchants';

test.each([
  '123-45-67891',
  '1234567891',
  ' 123 45 67891 ',
  '１２３－４５－６７８９１',
  '\u202A123.45.67891',
])('the registration number %s is read as its ten digits', (typed) =>
  expect(readBizRegNo(typed)).toBe('1234567891'),
);

test.each(['123-45-67890', '123-45-6789', '123-45-678910', '123-45-6789a', '000-00-00000', ''])(
  'the registration number "%s" is refused',
  (typed) => expect(readBizRegNo(typed)).toBeNull(),
);

test('exactly one last digit completes a registration number, and it is read back as printed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100_000_000, max: 999_999_999 }), (stem) => {
      const valid = [...'0123456789'].map((digit) => stem + digit).filter(readBizRegNo);
      expect(valid).toHaveLength(1);
      expect(readBizRegNo(formatBizRegNo(valid[0]))).toBe(valid[0]);
    }),
    { seed: 1 },
  );
});

test('a district typed on a Mac or with stray spaces is the same district', () => {
  expect(tidyLine(` ${'수원시'.normalize('NFD')}\u3000 팔달구\u200B`)).toBe('수원시 팔달구');
});

test('a shop may give a landline, a nationwide number or none', () => {
  const good = [
    '',
    '02-123-4567',
    '(051) 234 5678',
    '1588-0000',
    '+82 2 123 4567',
    '0507-1234-5678',
  ];
  expect(good.filter(isStorePhone)).toEqual(good);
  expect(['1234', 'call me', '02-123-4567;1'].filter(isStorePhone)).toEqual([]);
});

test('Marado and Dokdo are in Korea; swapped coordinates are not', () => {
  expect(isInKorea({ lat: 33.11, lng: 126.27 })).toBe(true);
  expect(isInKorea({ lat: 37.24, lng: 131.87 })).toBe(true);
  expect(isInKorea({ lat: 126.98, lng: 37.57 })).toBe(false);
});

test.each([
  ['PercentOff', 0, false],
  ['PercentOff', 1, true],
  ['PercentOff', 90, true],
  ['PercentOff', 91, false],
  ['PercentOff', 1.5, false],
  ['AmountOff', 500_000, true],
  ['AmountOff', 500_001, false],
])('%s of %d is valid: %s', (benefitType, value, valid) => {
  expect(isValidBenefit({ benefitType, value })).toBe(valid);
});

test('a week that starts just after Korean midnight ends at the seventh midnight', () => {
  expect(endOfDays(new Date('2027-03-01T00:00:01+09:00'), 7)).toEqual(
    new Date('2027-03-08T00:00:00+09:00'),
  );
});

const sale = {
  status: 'Approved',
  approvedAt: new Date('2027-03-01T00:00:00+09:00'),
  settlementId: null,
};

test.each([
  ['in the last instant of its day', sale, '2027-03-01T23:59:59.999', undefined],
  ['at Korean midnight', sale, '2027-03-02T00:00:00', 'SALE_CANCEL_CLOSED'],
  ['once settled', { ...sale, settlementId: 'a' }, '2027-03-01T23:59:59', 'SALE_CANCEL_CLOSED'],
  ['twice', { ...sale, status: 'Cancelled' }, '2027-03-01T12:00:00', 'SALE_NOT_CANCELLABLE'],
  [
    'while held',
    { ...sale, status: 'Held', approvedAt: null },
    '2027-03-01T12:00:00',
    'SALE_NOT_CANCELLABLE',
  ],
])('cancelling a sale %s', (_, subject, now, code) => {
  expect(checkSaleCancel(subject, new Date(`${now}+09:00`))?.code).toBe(code);
});

test('the fee rounds down, and always leaves the merchant something', () => {
  expect(splitSettlement(9999, 150)).toEqual({ fees: 149, netPaid: 9850 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 ** 50 }), fc.nat(9999), (gross, rate) => {
      const { fees, netPaid } = splitSettlement(gross, rate);
      return fees >= 0 && netPaid >= 1 && fees + netPaid === gross;
    }),
    { seed: 1 },
  );
});

test.each([
  '02-123-4567',
  '02-1234-5678',
  '051-123-4567',
  '010-2345-6789',
  '0507-1234-5678',
  '1588-1234',
])('the shop number %s is shown so, typed with hyphens or without', (shown) => {
  expect([shown, shown.replaceAll('-', '')].map(formatStorePhone)).toEqual([shown, shown]);
});
