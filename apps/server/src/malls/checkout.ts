import { quotePrice } from '@voucher/core';
import type { Checkout, MoneyCall, Payment } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { runMoneyCall } from '../confirmation/money-call';
import { decidePurchase, loadPurchase } from '../payments/pay';
import { checkPayee, loadShop } from '../payments/payee';
import { readPayment } from '../payments/records';
import type { Context } from '../platform/context';
import type { Reader } from '../platform/operation';
import { ensure, refuse, refuseIfHeld } from '../platform/refused';
import { onWire } from '../platform/wire';
import type { Caller } from '../sign-in/guard';
import { findOpenMall } from './records';
import { hasExpired, loadRequest, requestLock, type RequestRow } from './requests';
import { paymentRequests } from './tables';

/** The app names the mall that it has open, so that one mall's page cannot collect for another. */
interface RequestAddress {
  mallId: string;
  id: string;
}

async function loadOpenRequest(
  { db, now }: Pick<Reader, 'db' | 'now'>,
  { mallId, id }: RequestAddress,
): Promise<RequestRow> {
  const request = await loadRequest(db, mallId, eq(paymentRequests.id, id));
  if (request.paymentId) refuse('REQUEST_USED');
  if (hasExpired(request, now)) refuse('REQUEST_EXPIRED');
  return (await findOpenMall(db, mallId)) ? request : refuse('MERCHANT_UNAVAILABLE');
}

export async function readCheckout(
  context: Context,
  userId: string,
  address: RequestAddress,
): Promise<Checkout> {
  const request = await loadOpenRequest({ db: context.db, now: context.clock.now() }, address);
  const shop = await loadShop(context, request);
  ensure(checkPayee(shop, userId));
  const { amount, promoDiscount } = quotePrice(request.price, shop.promotions);
  return { ...onWire(request), merchantName: shop.name, amount, promoDiscount };
}

export async function payRequest(
  context: Context,
  caller: Caller,
  address: RequestAddress,
  call: MoneyCall,
): Promise<Payment> {
  const { userId } = caller;
  const { id, made } = await runMoneyCall(context, caller, call, {
    lane: 'onlinePayments',
    target: [address.mallId, address.id],
    names: [requestLock(address.id)],
    async load(reader) {
      const request = await loadOpenRequest(reader, address);
      return { request, facts: await loadPurchase(reader, userId, request) };
    },
    decide(books, { request, facts }) {
      const { price } = request;
      const payment = decidePurchase(books, facts, { ...call, userId, channel: 'Online', price });
      books.write((db) =>
        db
          .update(paymentRequests)
          .set({ paymentId: payment.id })
          .where(eq(paymentRequests.id, request.id)),
      );
      return payment;
    },
  });
  return refuseIfHeld(made ?? (await readPayment(context.db, userId, id)));
}
