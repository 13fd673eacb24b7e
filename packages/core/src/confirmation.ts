import { DAY_MS, MINUTE_MS, later } from './korean-time';
import type { Refusal } from './refusal';

export const AUTH_METHODS = ['password', 'pattern', 'biometric'] as const;
export type AuthMethod = (typeof AUTH_METHODS)[number];

export const PASSWORD_LENGTH = 6;
export const MIN_PATTERN_NODES = 4;
export const MAX_WRONG_TRIES = 5;
export const LOCK_MS = 30 * MINUTE_MS;

export const SMS_CODE_LENGTH = 6;
export const SMS_CODE_LIFE_MS = 3 * MINUTE_MS;
export const SMS_CODE_TRIES = 5;

const AFTER_RESET_MS = DAY_MS;
export const AFTER_RESET_LIMIT_WON = 50_000;

export interface Tries {
  wrongTries: number;
  lockedUntil: Date | null;
}

export function checkNotLocked({ lockedUntil }: Tries, now: Date): Refusal | null {
  return lockedUntil && lockedUntil > now
    ? { code: 'AUTH_LOCKED', details: { lockedUntil: lockedUntil.toISOString() } }
    : null;
}

/** The count after one more wrong try, and what to tell the user. */
export function countWrongTry(
  { wrongTries }: Tries,
  now: Date,
): { tries: Tries; refusal: Refusal } {
  const triesLeft = MAX_WRONG_TRIES - wrongTries - 1;
  const tries =
    triesLeft > 0
      ? { wrongTries: wrongTries + 1, lockedUntil: null }
      : { wrongTries: 0, lockedUntil: later(now, LOCK_MS) };
  return {
    tries,
    refusal: checkNotLocked(tries, now) ?? { code: 'WRONG_CREDENTIAL', details: { triesLeft } },
  };
}

/** `birthDate` is YYYY-MM-DD. */
export function checkPasswordStrength(password: string, birthDate: string): Refusal | null {
  if (new Set(password).size === 1) return { code: 'PASSWORD_REPEATED' };
  if ('01234567890'.includes(password) || '09876543210'.includes(password))
    return { code: 'PASSWORD_CONSECUTIVE' };
  if (password === birthDate.replaceAll('-', '').slice(2))
    return { code: 'PASSWORD_IS_BIRTH_DATE' };
  return null;
}

/** A pattern is its nodes in the order drawn, numbered 1 to 9 like a phone's keys: "1478". */
export function isValidPattern(pattern: string): boolean {
  return (
    /^[1-9]+$/.test(pattern) &&
    pattern.length >= MIN_PATTERN_NODES &&
    new Set(pattern).size === pattern.length
  );
}

/** When the limits that follow a password reset end; null if they do not apply now. */
export function resetLimitEnd(passwordResetAt: Date | null, now: Date): Date | null {
  const end = passwordResetAt && later(passwordResetAt, AFTER_RESET_MS);
  return end && end > now ? end : null;
}

/** What can still be paid or gifted after a password reset; null when no limit applies. */
export type ResetAllowance = { remaining: number; until: string } | null;

export function checkResetAllowance(allowance: ResetAllowance, amount: number): Refusal | null {
  return allowance && amount > allowance.remaining
    ? { code: 'RESET_LIMIT', details: allowance }
    : null;
}
