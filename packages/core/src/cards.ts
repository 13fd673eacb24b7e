import { resetLimitEnd } from './confirmation';
import { HOUR_MS, later } from './korean-time';
import { checkSaleCancel, type CancellableSale } from './merchants';
import type { Refusal } from './refusal';
import { typedDigits } from './text';

export const MAX_CARDS = 10;
export const MIN_CARD_DIGITS = 13;
export const MAX_CARD_DIGITS = 19;

/** A terminal that timed out just before midnight can still undo its payment for this long. */
const REVERSAL_GRACE_MS = HOUR_MS;

/** The Luhn digit that completes a card number. */
export function cardCheckDigit(digits: string): string {
  const sum = [...digits].reverse().reduce((total, digit, at) => {
    const value = Number(digit) * (at % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

/** The digits of a card number however it is written; null if it has a slip. */
export function readCardNumber(typed: string): string | null {
  const digits = typedDigits(typed);
  if (!digits || digits.length < MIN_CARD_DIGITS || digits.length > MAX_CARD_DIGITS) return null;
  return digits.endsWith(cardCheckDigit(digits.slice(0, -1))) ? digits : null;
}

export function checkCardLimit(cardCount: number): Refusal | null {
  return cardCount < MAX_CARDS ? null : { code: 'CARD_LIMIT', details: { limit: MAX_CARDS } };
}

/** A card pays with no confirmation, so whoever has just reset a password must not get one. */
export function checkCardAfterReset(passwordResetAt: Date | null, now: Date): Refusal | null {
  const until = resetLimitEnd(passwordResetAt, now);
  return until && { code: 'CARD_AFTER_RESET', details: { until: until.toISOString() } };
}

/** An approved card payment can be reversed while its shop could cancel it, or within the grace. */
export function isReversible(sale: CancellableSale, now: Date): boolean {
  const { approvedAt } = sale;
  const isInGrace = approvedAt !== null && now < later(approvedAt, REVERSAL_GRACE_MS);
  return !checkSaleCancel(sale, isInGrace ? approvedAt : now);
}
