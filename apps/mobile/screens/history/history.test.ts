import { FORMATS } from '@/utils/format';
import { monthsBetween } from './months';
import { movementOf } from './movement';

it.each([
  ['topUp', 'Completed', 'in'],
  ['topUp', 'Refunded', 'in'],
  ['topUp', 'Pending', 'unsigned'],
  ['topUp', 'Held', 'unsigned'],
  ['topUp', 'Failed', 'void'],
  ['topUp', 'Cancelled', 'void'],
  ['cancel', 'Paid', 'unsigned'],
  ['refund', 'Sending', 'out'],
  ['refund', 'NeedsAccount', 'out'],
  ['payment', 'Approved', 'out'],
  ['payment', 'Held', 'unsigned'],
  ['payment', 'Declined', 'void'],
  ['payment', 'Cancelled', 'void'],
  ['giftSent', 'Sent', 'out'],
  ['giftSent', 'Claimed', 'out'],
  ['giftSent', 'Expired', 'unsigned'],
  ['giftSent', 'Returned', 'void'],
  ['giftReceived', 'Claimed', 'in'],
] as const)('reads a %s that is %s as %s', (kind, status, movement) => {
  expect(movementOf({ kind, status })).toBe(movement);
});

it('offers every month back to sign-up, cut at midnight in Korea', () => {
  const newYear = new Date('2026-12-31T15:00:00Z');
  expect(monthsBetween(new Date('2026-11-30T14:59:59Z'), newYear)).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
  expect(monthsBetween(new Date('2026-11-30T15:00:00Z'), newYear)).toEqual(['2027-01', '2026-12']);
  expect(monthsBetween(newYear, newYear)).toEqual(['2027-01']);
});

it('heads a row with its Korean day', () => {
  expect(FORMATS.ko.fullDay('2026-12-31T14:59:59Z')).toBe('2026년 12월 31일 (목)');
  expect(FORMATS.en.fullDay('2026-12-31T15:00:00Z')).toBe('Fri, Jan 1, 2027');
  expect(FORMATS.en.month('2027-01')).toBe('January 2027');
});
