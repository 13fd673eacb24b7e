import type { TopUp } from '@voucher/core/api';
import { useTranslation } from 'react-i18next';
import type { DetailRow } from '@/components';
import { useFormat } from '@/hooks/useFormat';

type Price = Pick<TopUp, 'faceAmount' | 'discountRate' | 'chargedAmount'>;

/** How a top-up's charge is worked out. */
export function usePriceRows({
  faceAmount,
  discountRate,
  chargedAmount,
}: Price): Record<'face' | 'discount' | 'charge', DetailRow> {
  const { t } = useTranslation();
  const format = useFormat();
  const discount = faceAmount - chargedAmount;
  return {
    face: { label: t('topUps.faceAmount'), value: format.won(faceAmount) },
    discount: {
      label: t('topUps.discount', { rate: discountRate }),
      value: `${discount > 0 ? '−' : ''}${format.won(discount)}`,
      color: 'greenText',
    },
    charge: { label: t('topUps.charge'), value: format.won(chargedAmount), strong: true },
  };
}
