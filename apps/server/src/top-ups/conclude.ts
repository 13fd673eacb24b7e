import type { Language } from '@voucher/core';
import { leg, openLot, post } from '../ledger/post';
import { notify, wonText } from '../notifications/notify';
import type { Books } from '../platform/operation';
import { updateTopUp, type TopUpRow } from './records';

type Text = Record<Language, string>;

const ALERTS = {
  Held: (won) => ({
    ko: `${won.ko} 충전을 검토하고 있어요. 아직 출금되지 않았어요.`,
    en: `Your ${won.en} top-up is under review. You have not been charged.`,
  }),
  Completed: (won) => ({ ko: `${won.ko}을 충전했어요.`, en: `You topped up ${won.en}.` }),
  Failed: (won) => ({
    ko: `${won.ko}을 충전하지 못했어요. 계좌에서 빠져나간 돈은 없어요.`,
    en: `Your ${won.en} top-up failed. No money left your account.`,
  }),
} satisfies Record<string, (won: Text) => Text>;

export function alertAbout(books: Books, topUp: TopUpRow, status: keyof typeof ALERTS): void {
  notify(books, topUp.userId, {
    type: 'Payment',
    subject: 'topUp',
    subjectId: topUp.id,
    text: ALERTS[status](wonText(topUp.faceAmount)),
  });
}

/** Ends a pending or held top-up: it fails for the reason given, or else the bank has paid. */
export function concludeTopUp(
  books: Books,
  topUp: TopUpRow,
  failureReason: TopUpRow['failureReason'],
): void {
  const { id, userId, faceAmount, chargedAmount } = topUp;
  if (failureReason) {
    updateTopUp(books, id, { status: 'Failed', failureReason });
    return alertAbout(books, topUp, 'Failed');
  }
  updateTopUp(books, id, { status: 'Completed', completedAt: books.now });
  post(books, id, 'topUp', [
    openLot(userId, { id, kind: 'topUp', face: faceAmount }),
    leg('bank', null, -chargedAmount),
    leg('discount', null, chargedAmount - faceAmount),
  ]);
  alertAbout(books, topUp, 'Completed');
}
