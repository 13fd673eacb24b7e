import type { Language } from '@voucher/core';
import { notify, wonText } from '../notifications/notify';
import type { Books } from '../platform/operation';
import type { Shop } from './payee';
import type { PaymentRow } from './records';

type Text = Record<Language, string>;

const TO_PAYER: Record<PaymentRow['status'], (shop: string, won: Text) => Text> = {
  Approved: (shop, won) => ({
    ko: `${shop}에서 ${won.ko}을 결제했어요.`,
    en: `You paid ${won.en} at ${shop}.`,
  }),
  Held: (shop, won) => ({
    ko: `${shop} ${won.ko} 결제를 검토하고 있어요. 아직 결제되지 않았어요.`,
    en: `Your ${won.en} payment at ${shop} is under review. It is not paid.`,
  }),
  Declined: (shop, won) => ({
    ko: `${shop} 결제가 승인되지 않아 ${won.ko}을 돌려드렸어요.`,
    en: `Your payment at ${shop} was declined. ${won.en} is back in your balance.`,
  }),
  Cancelled: (shop, won) => ({
    ko: `${shop} 결제가 취소되어 ${won.ko}을 돌려드렸어요.`,
    en: `Your payment at ${shop} was cancelled. ${won.en} is back in your balance.`,
  }),
};

const TO_SHOP: Partial<typeof TO_PAYER> = {
  Approved: (shop, won) => ({
    ko: `${won.ko} 결제를 받았어요. (${shop})`,
    en: `${won.en} received at ${shop}.`,
  }),
  Cancelled: (shop, won) => ({
    ko: `${won.ko} 결제가 취소됐어요. (${shop})`,
    en: `A sale of ${won.en} at ${shop} was cancelled.`,
  }),
};

/** Staff hear of a sale too: the owner is often not at the stall. */
export function alertAbout(
  books: Books,
  { id, userId, status, amount }: PaymentRow,
  shop: Shop,
): void {
  const won = wonText(amount);
  notify(books, userId, {
    type: 'Payment',
    subject: 'payment',
    subjectId: id,
    text: TO_PAYER[status](shop.name, won),
  });
  const text = TO_SHOP[status]?.(shop.name, won);
  if (!text) return;
  for (const memberId of shop.memberIds)
    notify(books, memberId, { type: 'Payment', subject: 'sale', subjectId: id, text });
}
