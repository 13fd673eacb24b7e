import { HELD_PAYMENT_TIMEOUT_MS, later, type Draw } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { leg, post, releaseReserved, returnToLots } from '../ledger/post';
import { loadDraws } from '../ledger/reads';
import type { Books, Reader } from '../platform/operation';
import { found } from '../platform/refused';
import { alertAbout } from './alerts';
import { checkPayee, loadShop, type Shop } from './payee';
import type { PaymentRow } from './records';
import { payments } from './tables';

/** What can happen to a payment after it is made. The payer's wallet must be locked. */

export interface StoredPayment {
  payment: PaymentRow;
  shop: Shop;
  draws: Draw[];
}

/** For an operation's `moreWallets`. */
export async function payerOf({ db }: Reader, paymentId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: payments.userId })
    .from(payments)
    .where(eq(payments.id, paymentId));
  return rows.map(({ userId }) => userId);
}

/** Locks the row too, since a settlement stamps it without taking the wallet. */
export async function loadStoredPayment(reader: Reader, paymentId: string): Promise<StoredPayment> {
  const [row] = await reader.db
    .select()
    .from(payments)
    .where(eq(payments.id, paymentId))
    .for('update');
  const payment = found(row);
  const [shop, draws] = await Promise.all([
    loadShop(reader, { merchantId: payment.merchantId }),
    loadDraws(reader, paymentId),
  ]);
  return { payment, shop, draws };
}

function conclude(
  books: Books,
  { payment, shop }: StoredPayment,
  from: PaymentRow['status'],
  change: Partial<PaymentRow>,
): PaymentRow {
  if (payment.status !== from || payment.settlementId)
    throw new Error(`A ${payment.status} payment cannot become ${change.status}.`);
  books.write((db) => db.update(payments).set(change).where(eq(payments.id, payment.id)));
  const concluded = { ...payment, ...change };
  alertAbout(books, concluded, shop);
  return concluded;
}

export function declineHeldPayment(books: Books, stored: StoredPayment): PaymentRow {
  const { payment, draws } = stored;
  post(books, payment.id, 'declinePayment', [
    ...releaseReserved(payment.userId, draws),
    ...returnToLots(payment.userId, draws),
  ]);
  return conclude(books, stored, 'Held', { status: 'Declined', endedAt: books.now });
}

/** Declines it instead if its shop can no longer be paid, or the customer has waited too long. */
export function releaseHeldPayment(books: Books, stored: StoredPayment): PaymentRow {
  const { payment, shop, draws } = stored;
  if (checkPayee(shop, payment.userId) || payment.createdAt <= heldPaymentCutoff(books.now))
    return declineHeldPayment(books, stored);
  post(books, payment.id, 'approvePayment', [
    ...releaseReserved(payment.userId, draws),
    leg('merchant', shop.id, payment.amount),
  ]);
  return conclude(books, stored, 'Held', { status: 'Approved', approvedAt: books.now });
}

/** The caller has checked that the payment is Approved and not settled. */
export function cancelPayment(books: Books, stored: StoredPayment): PaymentRow {
  const { payment, shop, draws } = stored;
  post(books, payment.id, 'cancelPayment', [
    leg('merchant', shop.id, -payment.amount),
    ...returnToLots(payment.userId, draws),
  ]);
  return conclude(books, stored, 'Approved', { status: 'Cancelled', endedAt: books.now });
}

/** A payment held since this time, or longer, is overdue. */
export function heldPaymentCutoff(now: Date): Date {
  return later(now, -HELD_PAYMENT_TIMEOUT_MS);
}
