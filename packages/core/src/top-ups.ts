import { WHOLE_BPS, shareRoundedHalfUp } from './money';
import type { Refusal } from './refusal';

export const TOP_UP_STEP_WON = 10_000;
const MAX_TOP_UP_WON = 500_000;
export const MONTHLY_TOP_UP_LIMIT_WON = 500_000;

/** What vouchers cost at a discount. It prices a top-up, and what a cancel or refund pays back. */
export function chargeFor(faceAmount: number, discountRateBps: number): number {
  return shareRoundedHalfUp(faceAmount, WHOLE_BPS - discountRateBps);
}

export function monthlyRoom(monthTopUp: number): number {
  return Math.max(0, MONTHLY_TOP_UP_LIMIT_WON - monthTopUp);
}

export function checkTopUpAmount(faceAmount: number, monthTopUp: number): Refusal | null {
  if (faceAmount < TOP_UP_STEP_WON || faceAmount > MAX_TOP_UP_WON || faceAmount % TOP_UP_STEP_WON)
    return { code: 'TOP_UP_AMOUNT', details: { step: TOP_UP_STEP_WON, max: MAX_TOP_UP_WON } };

  const room = monthlyRoom(monthTopUp);
  return faceAmount <= room
    ? null
    : { code: 'MONTHLY_LIMIT', details: { limit: MONTHLY_TOP_UP_LIMIT_WON, room } };
}
