import type { Payment } from '@voucher/core/api';
import { useTranslation } from 'react-i18next';
import type { DetailRowList } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme';

const TONES: Record<Payment['status'], Tone> = {
  Approved: 'success',
  Held: 'warning',
  Declined: 'danger',
  Cancelled: 'neutral',
};

interface Receipt {
  tone: Tone;
  headline: string;
  /** Where the money is, for every status but Approved. */
  explanation?: string;
  rows: DetailRowList;
}

/** A payment in words, for its result and its detail alike. */
export function useReceipt(payment: Payment): Receipt {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, price, promoDiscount, amount, fromGifts, approvedAt, endedAt } = payment;
  const fromTopUps = amount - fromGifts;
  const isPaid = status === 'Approved';

  return {
    tone: TONES[status],
    headline: t(`pay.headlines.${status}`),
    explanation: isPaid ? undefined : t(`pay.explanations.${status}`),
    rows: [
      approvedAt
        ? { label: t('pay.receipt.time'), value: format.dateTime(approvedAt) }
        : { label: t('pay.receipt.requestedAt'), value: format.dateTime(payment.createdAt) },
      endedAt !== null && {
        label: t(status === 'Cancelled' ? 'pay.receipt.cancelledAt' : 'pay.receipt.declinedAt'),
        value: format.dateTime(endedAt),
      },
      promoDiscount > 0 && { label: t('pay.receipt.price'), value: format.won(price) },
      promoDiscount > 0 && {
        label: t('pay.receipt.discount'),
        value: `−${format.won(promoDiscount)}`,
        color: 'greenText',
      },
      isPaid &&
        fromGifts > 0 && { label: t('pay.receipt.fromGifts'), value: format.won(fromGifts) },
      isPaid &&
        fromTopUps > 0 && { label: t('pay.receipt.fromTopUps'), value: format.won(fromTopUps) },
      { label: t('pay.receipt.channel'), value: t(`pay.channels.${payment.channel}`) },
    ],
  };
}
