import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dayAround,
  dayPeriod,
  koreanDay,
  koreanMonth,
  later,
  monthAround,
  monthPeriod,
} from './korean-time';

test('the day and the month turn at midnight in Korea', () => {
  const midnight = new Date('2026-12-31T15:00:00Z');
  expect([koreanDay(later(midnight, -1)), koreanMonth(later(midnight, -1))]).toEqual([
    '2026-12-31',
    '2026-12',
  ]);
  expect([koreanDay(midnight), koreanMonth(midnight)]).toEqual(['2027-01-01', '2027-01']);
});

test.each([
  ['2027-02', '2027-01-31T15:00:00Z', '2027-02-28T15:00:00Z'],
  ['2028-02', '2028-01-31T15:00:00Z', '2028-02-29T15:00:00Z'],
  ['2027-12', '2027-11-30T15:00:00Z', '2027-12-31T15:00:00Z'],
])('the month %s runs from %s to %s', (month, start, end) => {
  expect(monthPeriod(month)).toEqual({ start: new Date(start), end: new Date(end) });
});

test('every instant lies in its own day and month, and periods leave no gap', () => {
  const instants = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (instant) => {
      for (const periodOf of [
        (at) => dayPeriod(koreanDay(at)),
        (at) => monthPeriod(koreanMonth(at)),
      ]) {
        const { start, end } = periodOf(instant);
        expect(start <= instant && instant < end).toBe(true);
        expect(periodOf(end).start).toEqual(end);
      }
    }),
    { seed: 1 },
  );
});

test('the period around an instant follows the clock across midnight, and back', () => {
  const midnight = new Date('2026-12-31T15:00:00Z');
  for (const around of [dayAround, monthAround]) {
    expect(around(later(midnight, -1)).end).toEqual(midnight);
    expect(around(midnight).start).toEqual(midnight);
    expect(around(later(midnight, -1)).end).toEqual(midnight);
  }
});
