import {
  PAYMENT_BURST_LIMIT,
  PAYMENT_BURST_WINDOW_MS,
  checkBalance,
  checkExpectedAmount,
  checkResetAllowance,
  ofKind,
  balanceOf,
  planDraws,
  quotePrice,
  screenPayment,
  screenedSince,
  type Lot,
  type ResetAllowance,
} from '@voucher/core';
import type { Payment } from '@voucher/core/api';
import { loadResetAllowance } from '../confirmation/reset-limit';
import { checkNotUnderReview, holdForReview } from '../fraud/hold';
import { leg, post, reserve, takeFromLots } from '../ledger/post';
import { loadLots } from '../ledger/reads';
import { newId } from '../platform/ids';
import type { Lookup } from '../platform/lookups';
import type { Books, LockedReader } from '../platform/operation';
import { ensure } from '../platform/refused';
import { alertAbout } from './alerts';
import { checkPayee, loadShop, type Shop, type ShopAddress } from './payee';
import { toPayment, type PaymentRow } from './records';
import { payments } from './tables';

/** Paying, for every channel: QR, card and online. */

export interface Purchase extends Pick<Payment, 'userId' | 'channel' | 'price' | 'idempotencyKey'> {
  expectedAmount?: number;
}

export type PurchaseFacts = [
  shop: Shop,
  lots: Lot[],
  recent: Pick<PaymentRow, 'createdAt'>[],
  allowance: ResetAllowance,
];

const recentPayments: Lookup<Pick<PaymentRow, 'createdAt'>> = {
  name: 'recent payments',
  text: `select asked as key, created_at "createdAt" from unnest($1::uuid[]) asked,
           lateral (select created_at from payments
                    where user_id = asked and created_at > $2::timestamptz - interval '${PAYMENT_BURST_WINDOW_MS} ms'
                    order by created_at desc limit ${PAYMENT_BURST_LIMIT}) recent`,
};

export function loadPurchase(
  reader: LockedReader,
  userId: string,
  address: ShopAddress,
): Promise<PurchaseFacts> {
  return Promise.all([
    loadShop(reader, address),
    loadLots(reader, userId),
    reader.find(recentPayments, userId),
    loadResetAllowance(reader, userId),
  ]);
}

/** Makes an Approved or a Held payment, or refuses. */
export function decidePurchase(
  books: Books,
  [shop, lots, recent, allowance]: PurchaseFacts,
  purchase: Purchase,
): Payment {
  const { userId, channel, idempotencyKey } = purchase;
  const wallet = books.wallet(userId);
  const { amount, promoDiscount } = quotePrice(purchase.price, shop.promotions);
  ensure(
    checkNotUnderReview(wallet) ??
      checkPayee(shop, userId) ??
      checkExpectedAmount(purchase.expectedAmount, amount) ??
      checkBalance(wallet.balance, amount) ??
      checkResetAllowance(allowance, amount),
  );

  const since = screenedSince(books.now, PAYMENT_BURST_WINDOW_MS, wallet.reviewedAt);
  const rule = screenPayment(recent.filter(({ createdAt }) => createdAt > since).length);
  const payment: PaymentRow = {
    id: newId(),
    userId,
    merchantId: shop.id,
    channel,
    amount,
    promoDiscount,
    fromGifts: Math.min(amount, balanceOf(ofKind(lots, 'gift'))),
    status: rule ? 'Held' : 'Approved',
    idempotencyKey,
    settlementId: null,
    createdAt: books.now,
    approvedAt: rule ? null : books.now,
    endedAt: null,
  };
  books.insert(payments, payment);
  const draws = planDraws(lots, amount);
  if (rule) {
    post(books, payment.id, 'holdPayment', [
      ...takeFromLots(userId, draws),
      ...reserve(userId, draws),
    ]);
    holdForReview(books, userId, payment.id, rule);
  } else {
    post(books, payment.id, 'pay', [
      ...takeFromLots(userId, draws),
      leg('merchant', shop.id, amount),
    ]);
  }
  alertAbout(books, payment, shop);
  return toPayment(payment, shop.name);
}
