import { readBirthDate } from './birthDate';

const now = new Date('2027-01-06T00:00:00Z');

test.each([
  '19550301',
  '550301',
  '1955-03-01',
  '1955. 3. 1.',
  '1955년 3월 1일',
  ' １９５５０３０１ ',
  '55/3/1',
])('%j is the first of March 1955', (typed) =>
  expect(readBirthDate(typed, now)).toBe('1955-03-01'),
);

test('six digits never mean a day that has not come', () => {
  expect(readBirthDate('050301', now)).toBe('2005-03-01');
  expect(readBirthDate('270301', now)).toBe('1927-03-01');
});

test.each(['', '1955', '1955031', '19550230', '19551301', '20270107', '18991231', '03/01/1955'])(
  '%j is no birth date',
  (typed) => expect(readBirthDate(typed, now)).toBeNull(),
);
