import { randomBytes } from 'node:crypto';
import { MINUTE_MS, later } from '@voucher/core';
import type { Books } from '../platform/operation';
import { transfers } from './tables';

/** How long a transfer is left to whoever is sending it. Overlap is safe: the bank takes an id once. */
export const LEASE_MS = MINUTE_MS;

export type Transfer = typeof transfers.$inferSelect;

/** With `caller`, the request passes the transfer to `deliver` once it has committed. */
export type Sender = 'caller' | 'job';

/** Commits a transfer with its id, before the bank hears of it. */
export function orderTransfer(
  books: Books,
  order: Pick<Transfer, 'userId' | 'direction' | 'recordId' | 'accountId' | 'amount'>,
  sender: Sender,
): Transfer {
  const transfer: Transfer = {
    ...order,
    // Banks allow 20 characters.
    id: randomBytes(10).toString('hex').toUpperCase(),
    status: 'Pending',
    refusal: null,
    attempts: sender === 'caller' ? 1 : 0,
    dueAt: sender === 'caller' ? later(books.now, LEASE_MS) : books.now,
    createdAt: books.now,
  };
  books.insert(transfers, transfer);
  return transfer;
}
