import type { GiftList } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

const TONES = { Draft: 'warning', Sending: 'info', Sent: 'success' } as const;

export function ListStatus({ list }: { list: GiftList }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={TONES[list.status]}>{t(`companyGifts.status.${list.status}`)}</Badge>;
}
