import { DAY_MS, HOUR_MS, MINUTE_MS } from './korean-time';

export const FRAUD_RULES = ['paymentBurst', 'topUpAfterNewAccount', 'giftFromNewDevice'] as const;
export type FraudRule = (typeof FRAUD_RULES)[number];

export const PAYMENT_BURST_WINDOW_MS = 10 * MINUTE_MS;
export const PAYMENT_BURST_LIMIT = 5;
export const NEW_ACCOUNT_MS = HOUR_MS;
export const NEW_DEVICE_MS = DAY_MS;
const LARGE_AMOUNT_WON = 300_000;

/** A held payment that nobody reviews in this time is declined: the customer has paid cash by then. */
export const HELD_PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Where a rule starts to look: activity that an operator has reviewed does not count again. */
export function screenedSince(now: Date, windowMs: number, reviewedAt: Date | null): Date {
  return new Date(Math.max(now.getTime() - windowMs, reviewedAt?.getTime() ?? 0));
}

export function screenPayment(recentPaymentCount: number): FraudRule | null {
  return recentPaymentCount >= PAYMENT_BURST_LIMIT ? 'paymentBurst' : null;
}

export function screenTopUp(faceAmount: number, hasNewAccount: boolean): FraudRule | null {
  return hasNewAccount && faceAmount > LARGE_AMOUNT_WON ? 'topUpAfterNewAccount' : null;
}

/** `giftedWon` is the device's total with this gift included. */
export function screenGift(giftedWon: number, isNewDevice: boolean): FraudRule | null {
  return isNewDevice && giftedWon >= LARGE_AMOUNT_WON ? 'giftFromNewDevice' : null;
}
