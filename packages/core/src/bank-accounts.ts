import type { Refusal } from './refusal';
import { characterCount, typedDigits } from './text';

export const MAX_BANK_ACCOUNTS = 10;
export const MIN_ACCOUNT_DIGITS = 7;
export const MAX_ACCOUNT_DIGITS = 16;
export const MAX_NICKNAME_LENGTH = 20;

/** The digits of an account number however it is written; null if it cannot be one. */
export function readAccountNumber(typed: string): string | null {
  const digits = typedDigits(typed);
  return digits && digits.length >= MIN_ACCOUNT_DIGITS && digits.length <= MAX_ACCOUNT_DIGITS
    ? digits
    : null;
}

export function maskAccountNumber(digits: string): string {
  return `****${digits.slice(-4)}`;
}

export function isValidNickname(typed: string): boolean {
  return characterCount(typed.trim()) <= MAX_NICKNAME_LENGTH;
}

export function checkAccountLimit(accountCount: number): Refusal | null {
  return accountCount < MAX_BANK_ACCOUNTS
    ? null
    : { code: 'ACCOUNT_LIMIT', details: { limit: MAX_BANK_ACCOUNTS } };
}
