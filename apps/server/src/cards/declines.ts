import type { Language, RefusalCode } from '@voucher/core';
import type { DeclineReason } from '@voucher/core/api';
import { notify, wonText } from '../notifications/notify';
import type { Books } from '../platform/operation';
import { Refused } from '../platform/refused';
import type { CardRow } from './records';

/** The terminal gets a reason and none of the figures, which would show the shop the balance. */
const REASONS: Partial<Record<RefusalCode, DeclineReason>> = {
  INSUFFICIENT_BALANCE: 'insufficientBalance',
  RESET_LIMIT: 'limit',
  UNDER_REVIEW: 'underReview',
  MERCHANT_NOT_FOUND: 'unknownMerchant',
  MERCHANT_UNAVAILABLE: 'merchantUnavailable',
  OWN_MERCHANT: 'ownMerchant',
};

const CAUSES: Partial<Record<DeclineReason, Record<Language, string>>> = {
  cardOff: { ko: '카드가 꺼져 있어요.', en: 'The card is switched off.' },
  locked: {
    ko: '비밀번호를 여러 번 틀려 잠시 잠겨 있어요.',
    en: 'Payments are locked for now, after too many wrong passwords.',
  },
  insufficientBalance: { ko: '잔액이 부족해요.', en: 'Your balance is too low.' },
  limit: {
    ko: '비밀번호 재설정 후 24시간 한도를 넘어요.',
    en: 'It is over the limit that follows a password reset.',
  },
  underReview: { ko: '안전 검토가 진행 중이에요.', en: 'Your wallet is under review.' },
};

/** Throws again whatever is not a payment's refusal. */
export function reasonFor(error: unknown): DeclineReason {
  const reason = error instanceof Refused && REASONS[error.refusal.code];
  if (!reason) throw error;
  return reason;
}

/** The app is closed, so this is how the holder learns why, or that someone else has the card. */
export function alertDecline(
  books: Books,
  { userId, maskedPan }: CardRow,
  price: number,
  reason: DeclineReason,
): void {
  const cause = CAUSES[reason];
  if (!cause) return;
  const won = wonText(price);
  notify(books, userId, {
    type: 'Payment',
    text: {
      ko: `카드(${maskedPan}) ${won.ko} 결제가 거절됐어요. ${cause.ko}`,
      en: `A payment of ${won.en} by card ${maskedPan} was declined. ${cause.en}`,
    },
  });
}
