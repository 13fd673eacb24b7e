import { randomUUID } from 'node:crypto';
import { PAYMENT_REQUEST_LIFE_MS, later } from '@voucher/core';
import type { ParsedInput, PaymentRequest } from '@voucher/core/api';
import { and, eq, type SQL } from 'drizzle-orm';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { found, refuse } from '../platform/refused';
import { onWire } from '../platform/wire';
import { findOpenMall } from './records';
import { paymentRequests } from './tables';

/** Payment requests, as their mall sees them. */

export type RequestRow = typeof paymentRequests.$inferSelect;

export function requestLock(id: string): string {
  return `paymentRequest:${id}`;
}

export function hasExpired({ closed, expiresAt }: RequestRow, now: Date): boolean {
  return closed || expiresAt <= now;
}

export async function loadRequest(db: Queries, mallId: string, which: SQL): Promise<RequestRow> {
  const [request] = await db
    .select()
    .from(paymentRequests)
    .where(and(eq(paymentRequests.merchantId, mallId), which));
  return found(request);
}

/** Takes its turn with payments: afterwards the request has its payment, or never will. */
function closeRequest({ runner }: Context, { id, merchantId }: RequestRow): Promise<RequestRow> {
  const which = eq(paymentRequests.id, id);
  return runner.run({
    lane: 'paymentRequests',
    names: [requestLock(id)],
    wallets: [],
    load: ({ db }) => loadRequest(db, merchantId, which),
    decide(books, request) {
      books.write((db) => db.update(paymentRequests).set({ closed: true }).where(which));
      return { ...request, closed: true };
    },
  });
}

async function report(context: Context, stored: RequestRow): Promise<PaymentRequest> {
  const isToClose = !stored.paymentId && !stored.closed && hasExpired(stored, context.clock.now());
  const request = isToClose ? await closeRequest(context, stored) : stored;
  if (!request.paymentId)
    return { ...onWire(request), status: request.closed ? 'Expired' : 'Open', payment: null };

  const [row] = await context.db.select().from(payments).where(eq(payments.id, request.paymentId));
  const payment = found(row);
  return { ...onWire(request), status: payment.status, payment };
}

export async function readRequest(
  context: Context,
  mallId: string,
  id: string,
): Promise<PaymentRequest> {
  return report(context, await loadRequest(context.db, mallId, eq(paymentRequests.id, id)));
}

export async function createRequest(
  context: Context,
  mallId: string,
  order: ParsedInput<'POST /mall/payment-requests'>['body'],
): Promise<PaymentRequest> {
  const { db, clock } = context;
  if (!(await findOpenMall(db, mallId))) refuse('MERCHANT_UNAVAILABLE');
  const expiresAt = later(clock.now(), PAYMENT_REQUEST_LIFE_MS);
  await db
    .insert(paymentRequests)
    .values({ ...order, id: randomUUID(), merchantId: mallId, expiresAt })
    .onConflictDoNothing();

  const request = await loadRequest(db, mallId, eq(paymentRequests.orderId, order.orderId));
  if (request.price !== order.price || request.title !== order.title) refuse('ORDER_REUSED');
  return report(context, request);
}
