import { expect, test } from 'vitest';
import { readAmount } from './typed-amounts';

test.each([
  '50000',
  '50,000',
  ' 50,000원 ',
  '50,000 원',
  '₩50,000',
  '￦ 50,000',
  '\\50,000',
  'KRW 50,000',
  '50 000',
  '50\u202F000',
  '50000.0',
  '50,000.00',
  '５００００',
  '5만',
  '5만 원',
  '50천원',
])('%j is 50,000 won', (typed) => {
  expect(readAmount(typed)).toEqual({ amount: 50_000 });
});

test('Korean units add up', () => {
  expect(readAmount('12만 5천원')).toEqual({ amount: 125_000 });
});

test.each([
  ['', 'noAmount'],
  ['50.000', 'unclearAmount'],
  ['50,00', 'unclearAmount'],
  ['5E+04', 'unclearAmount'],
  ['0', 'badAmount'],
  ['-50000', 'badAmount'],
  ['(50,000)', 'badAmount'],
  ['50000.5', 'badAmount'],
  ['5,0000', 'badAmount'],
  ['$50', 'badAmount'],
  ['1000000001', 'badAmount'],
  ['미정', 'badAmount'],
])('%j is not guessed at: %s', (typed, problem) => {
  expect(readAmount(typed)).toEqual({ problem });
});
