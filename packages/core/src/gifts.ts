import { DAY_MS } from './korean-time';
import { checkBalance } from './lots';
import { namesMatch } from './names';
import type { Refusal } from './refusal';
import { characterCount } from './text';

export const DAILY_GIFT_LIMIT_WON = 500_000;
export const GIFT_LIFE_DAYS = 30;
export const GIFT_LIFE_MS = GIFT_LIFE_DAYS * DAY_MS;
export const MAX_GIFT_MESSAGE_LENGTH = 100;

/** Each return tells the sender that a name is wrong, so without a cap a name could be guessed. */
export const MAX_NAME_MISMATCHES_A_DAY = 5;

export const GIFT_STATUSES = ['Held', 'Sent', 'Claimed', 'Expired', 'Returned'] as const;
export type GiftStatus = (typeof GIFT_STATUSES)[number];

export const RETURN_REASONS = ['nameMismatch', 'expired', 'takenBack', 'rejected'] as const;
export type ReturnReason = (typeof RETURN_REASONS)[number];

/** What stands between a sender and the next gift. */
export interface GiftAllowance {
  /** The topped-up part of the balance. Received vouchers cannot be passed on. */
  giftable: number;
  leftToday: number;
  mismatchesLeftToday: number;
}

export function isValidGiftMessage(message: string): boolean {
  return characterCount(message.trim()) <= MAX_GIFT_MESSAGE_LENGTH;
}

export function checkGiftRecipient(senderPhone: string, recipientPhone: string): Refusal | null {
  return senderPhone === recipientPhone ? { code: 'GIFT_TO_SELF' } : null;
}

export function checkGiftAllowance(allowance: GiftAllowance, amount: number): Refusal | null {
  if (allowance.mismatchesLeftToday <= 0) return { code: 'TOO_MANY_NAME_MISMATCHES' };
  if (amount > allowance.leftToday)
    return { code: 'DAILY_GIFT_LIMIT', details: { left: allowance.leftToday } };
  return checkBalance(allowance.giftable, amount);
}

/** Where a gift goes. `registeredName` is null while nobody has signed up with the number. */
export function deliveryOf(
  recipientName: string,
  registeredName: string | null,
): 'Sent' | 'Claimed' | 'Returned' {
  if (registeredName === null) return 'Sent';
  return namesMatch(recipientName, registeredName) ? 'Claimed' : 'Returned';
}

/** An unclaimed gift is Expired from its last instant, even before its money has been put back. */
export function giftStatusAt(gift: { status: GiftStatus; expiresAt: Date }, now: Date): GiftStatus {
  return gift.status === 'Sent' && gift.expiresAt <= now ? 'Expired' : gift.status;
}

export function checkTakeBack(status: GiftStatus): Refusal | null {
  if (status === 'Sent') return null;
  if (status === 'Held') return { code: 'UNDER_REVIEW' };
  return { code: status === 'Claimed' ? 'GIFT_ALREADY_CLAIMED' : 'GIFT_ALREADY_RETURNED' };
}
