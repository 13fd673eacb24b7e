import { MINUTE_MS } from './korean-time';

export const PAYMENT_REQUEST_LIFE_MS = 10 * MINUTE_MS;

const CHECKOUT = /^voucher-checkout:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** The id of the payment request that a mall's page has posted; null for any other message. */
export function readCheckoutMessage(message: string): string | null {
  return CHECKOUT.exec(message)?.[1] ?? null;
}
