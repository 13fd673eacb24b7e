import type { RefusalCode } from './api';

export type { RefusalCode };

/** The figures that a refusal's text needs, such as `shortfall` or `lockedUntil`. */
export type RefusalDetails = Record<string, string | number>;

/** A definite "no". Rules return one, or null when they have no objection. */
export interface Refusal {
  code: RefusalCode;
  details?: RefusalDetails;
}

/** Refuses when the client showed the user another figure than the server has now. */
export function checkExpectedAmount(expected: number | undefined, amount: number): Refusal | null {
  return expected === undefined || expected === amount
    ? null
    : { code: 'AMOUNT_CHANGED', details: { amount } };
}
