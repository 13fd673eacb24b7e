/** Money is whole won, and rates are basis points. All rounding happens here, in integers. */

export const WHOLE_BPS = 10_000;

/** No single amount is larger, which keeps every product of amount and rate a safe integer. */
export const MAX_AMOUNT_WON = 1_000_000_000;

export function shareRoundedDown(amountWon: number, rateBps: number): number {
  return Number((BigInt(amountWon) * BigInt(rateBps)) / BigInt(WHOLE_BPS));
}

export function shareRoundedHalfUp(amountWon: number, rateBps: number): number {
  return Number((BigInt(amountWon) * BigInt(rateBps) + BigInt(WHOLE_BPS / 2)) / BigInt(WHOLE_BPS));
}

export function bpsToFraction(rateBps: number): number {
  return rateBps / WHOLE_BPS;
}

export function fractionToBps(rate: number): number {
  return Math.round(rate * WHOLE_BPS);
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}
