import { DAY_MS, later } from './korean-time';
import { balanceOf, inSpendingOrder, leftIn, type Lot } from './lots';
import { shareRoundedHalfUp } from './money';
import { chargeFor } from './top-ups';

export const CANCEL_WINDOW_DAYS = 7;
export const REFUND_THRESHOLD_BPS = 6000;

export const TOP_UP_ACTIONS = ['cancel', 'refund'] as const;

export interface TopUpAction {
  kind: (typeof TOP_UP_ACTIONS)[number];
  /** What goes back to the bank. */
  amount: number;
}

/** The first instant at which a top-up can no longer be cancelled. */
export function cancelDeadline(completedAt: Date): Date {
  return later(completedAt, CANCEL_WINDOW_DAYS * DAY_MS);
}

export function refundThreshold(faceAmount: number): number {
  return shareRoundedHalfUp(faceAmount, REFUND_THRESHOLD_BPS);
}

/** Reserved money may come back, so it does not count as used here. */
function shortOfThreshold(lot: Lot): number {
  return Math.max(0, refundThreshold(lot.face) - (lot.used - lot.reserved));
}

/** Rounds the running total, so that several refunds pay exactly what a single one would. */
function paidBackFor(lot: Lot, discountRateBps: number): number {
  return (
    chargeFor(lot.refunded + leftIn(lot), discountRateBps) -
    chargeFor(lot.refunded, discountRateBps)
  );
}

/** The one way, if any, in which what is left of a top-up's lot can go back to the bank. */
export function openAction(lot: Lot, discountRateBps: number, now: Date): TopUpAction | null {
  const amount = paidBackFor(lot, discountRateBps);
  if (amount === 0) return null;
  if (leftIn(lot) === lot.face && now < cancelDeadline(lot.createdAt))
    return { kind: 'cancel', amount };
  return shortOfThreshold(lot) === 0 ? { kind: 'refund', amount } : null;
}

/**
 * How much more the user must spend before this lot can be refunded, counting the lots that are
 * spent first. Null where spending cannot open a refund: it is open, or nothing would be left.
 */
export function spendingToOpenRefund(lot: Lot, walletLots: readonly Lot[]): number | null {
  const short = shortOfThreshold(lot);
  if (short === 0 || short >= leftIn(lot)) return null;
  const ordered = inSpendingOrder(walletLots);
  const position = ordered.findIndex(({ id }) => id === lot.id);
  return balanceOf(ordered.slice(0, position)) + short;
}
