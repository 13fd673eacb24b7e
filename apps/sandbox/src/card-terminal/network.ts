import { randomInt } from 'node:crypto';
import { cardCheckDigit } from '@voucher/core';
import { signedHeaders } from '@voucher/server/gateways/signing';
import { callerOf, type Caller, type Transport } from '../client/http';
import type { Sandbox } from '../sandbox';

/** A made-up number whose check digit holds. */
export function newCardNumber(): string {
  const digits = `9999${randomInt(1e10, 1e11)}`;
  return digits + cardCheckDigit(digits);
}

/** Calls the API as the card network does, signing each message. */
export function cardNetwork({
  context: { config, clock },
  transport,
}: {
  context: Pick<Sandbox['context'], 'config' | 'clock'>;
  transport: Transport;
}): Caller {
  return callerOf((route, input) => {
    const signed = { operation: route.split('/').at(-1)!, body: JSON.stringify(input?.body) };
    const headers = signedHeaders(config.cardNetworkKey, signed, clock.now());
    return transport(route, { ...input, headers: { ...headers, ...input?.headers } });
  });
}
