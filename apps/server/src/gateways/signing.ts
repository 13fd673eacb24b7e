import { createHmac } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@voucher/core';
import { sameSecret } from '../platform/keys';

/** Every gateway protocol signs its requests this way, in both directions. */

const TOLERANCE_MS = 5 * MINUTE_MS;

export interface SignedRequest {
  /** The last segment of the address, such as `transfer`, so that a body cannot be replayed elsewhere. */
  operation: string;
  body: string;
}

function signature(key: string, timestamp: string, { operation, body }: SignedRequest): string {
  return createHmac('sha256', key).update(`${timestamp}.${operation}.${body}`).digest('hex');
}

export function signedHeaders(
  key: string,
  request: SignedRequest,
  now: Date,
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / SECOND_MS));
  return {
    'content-type': 'application/json',
    'x-timestamp': timestamp,
    'x-signature': signature(key, timestamp, request),
  };
}

export function isSigned(
  key: string,
  request: SignedRequest,
  headers: Record<string, unknown>,
  now: Date,
): boolean {
  const timestamp = String(headers['x-timestamp']);
  return (
    Math.abs(now.getTime() - Number(timestamp) * SECOND_MS) <= TOLERANCE_MS &&
    sameSecret(String(headers['x-signature']), signature(key, timestamp, request))
  );
}
