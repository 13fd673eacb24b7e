import type { Language, ReturnReason } from '@voucher/core';
import { notify, wonText } from '../notifications/notify';
import type { Books } from '../platform/operation';
import type { GiftRow } from './tables';

type Text = Record<Language, string>;

const OUTCOMES: Record<Exclude<GiftRow['status'], 'Returned'> | ReturnReason, Text> = {
  Held: {
    ko: '을 검토 중이에요. 아직 전달되지 않았어요.',
    en: 'is under review. It has not been delivered.',
  },
  Sent: { ko: '은 그분이 가입하면 전달돼요.', en: 'will be delivered when they sign up.' },
  Claimed: { ko: '이 전달됐어요.', en: 'was delivered.' },
  nameMismatch: {
    ko: '이 이름이 달라 내 잔액으로 돌아왔어요.',
    en: 'is back in your balance: the name did not match.',
  },
  expired: {
    ko: '이 기한이 지나 내 잔액으로 돌아왔어요.',
    en: 'is back in your balance: it was not claimed in time.',
  },
  takenBack: {
    ko: '을 취소해서 내 잔액으로 돌아왔어요.',
    en: 'is back in your balance: you took it back.',
  },
  rejected: {
    ko: '이 승인되지 않아 내 잔액으로 돌아왔어요.',
    en: 'is back in your balance: it was not approved.',
  },
};

/** Tells each side where the gift now stands. The recipient hears only of a gift that is theirs. */
export function alertAbout(books: Books, gift: GiftRow): void {
  const won = wonText(gift.amount);
  const tell = (userId: string | null, text: Text): void => {
    if (userId)
      notify(books, userId, { type: 'Payment', subject: 'gift', subjectId: gift.id, text });
  };

  const outcome = OUTCOMES[gift.status === 'Returned' ? gift.returnReason! : gift.status];
  tell(gift.senderId, {
    ko: `${gift.recipientName}님께 보낸 선물 ${won.ko}${outcome.ko}`,
    en: `Your ${won.en} gift to ${gift.recipientName} ${outcome.en}`,
  });
  tell(gift.recipientUserId, {
    ko: `${gift.senderName}${gift.senderId ? '님이' : '에서'} ${won.ko}을 선물했어요. 지금 바로 쓸 수 있어요.`,
    en: `${gift.senderName} sent you ${won.en}. You can spend it now.`,
  });
}
