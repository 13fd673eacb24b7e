import { expect, test } from 'vitest';
import {
  checkNotLocked,
  checkPasswordStrength,
  countWrongTry,
  isValidPattern,
  resetLimitEnd,
} from './confirmation';
import { later } from './korean-time';

const now = new Date('2027-01-06T10:00:00Z');

test('four wrong tries count down, the fifth locks for 30 minutes, and then five tries start again', () => {
  let tries = { wrongTries: 0, lockedUntil: null };
  const wrongTry = (at) => {
    const counted = countWrongTry(tries, at);
    tries = counted.tries;
    return counted.refusal;
  };
  for (const triesLeft of [4, 3, 2, 1])
    expect(wrongTry(now)).toEqual({ code: 'WRONG_CREDENTIAL', details: { triesLeft } });

  const end = new Date('2027-01-06T10:30:00Z');
  expect(wrongTry(now)).toEqual({
    code: 'AUTH_LOCKED',
    details: { lockedUntil: end.toISOString() },
  });
  expect(checkNotLocked(tries, later(end, -1)).code).toBe('AUTH_LOCKED');
  expect(checkNotLocked(tries, end)).toBeNull();
  expect(wrongTry(end).details).toEqual({ triesLeft: 4 });
});

test.each([
  ['777777', 'PASSWORD_REPEATED'],
  ['012345', 'PASSWORD_CONSECUTIVE'],
  ['123456', 'PASSWORD_CONSECUTIVE'],
  ['567890', 'PASSWORD_CONSECUTIVE'],
  ['654321', 'PASSWORD_CONSECUTIVE'],
  ['098765', 'PASSWORD_CONSECUTIVE'],
  ['550301', 'PASSWORD_IS_BIRTH_DATE'],
])('the password %s is refused as %s', (password, code) => {
  expect(checkPasswordStrength(password, '1955-03-01')).toEqual({ code });
});

test.each(['550302', '123457', '777778'])('the password %s is accepted', (password) => {
  expect(checkPasswordStrength(password, '1955-03-01')).toBeNull();
});

test('a pattern is four to nine different nodes', () => {
  const patterns = ['1478', '123456789', '147', '1471', '0147', '14 78', ''];
  expect(patterns.filter(isValidPattern)).toEqual(['1478', '123456789']);
});

test('the limits after a reset last 24 hours', () => {
  const end = new Date('2027-01-07T10:00:00Z');
  expect(resetLimitEnd(now, later(end, -1))).toEqual(end);
  expect(resetLimitEnd(now, end)).toBeNull();
  expect(resetLimitEnd(null, now)).toBeNull();
});
