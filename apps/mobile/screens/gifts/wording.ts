import { formatPhone, type GiftStatus } from '@voucher/core';
import type { Gift } from '@voucher/core/api';
import type { TFunction } from 'i18next';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<GiftStatus, Tone> = {
  Held: 'warning',
  Sent: 'info',
  Claimed: 'success',
  Expired: 'neutral',
  Returned: 'neutral',
};

/** Names the other side. */
export function giftTitle(t: TFunction, gift: Gift): string {
  if (gift.direction === 'sent') return t('gifts.to', { name: gift.recipientName });
  return t(gift.senderId ? 'gifts.fromPerson' : 'gifts.fromCompany', { name: gift.senderName });
}

/** Tells the sender where the money is, and what happens next. */
export function explainToSender(t: TFunction, { status, returnReason, expiresAt }: Gift): string {
  return t(`gifts.explanation.${status === 'Returned' ? returnReason! : status}`, { expiresAt });
}

export function recipientLine({ name, phone }: { name: string; phone: string }): string {
  return `${name} · ${formatPhone(phone)}`;
}
