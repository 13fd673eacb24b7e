import type { HistoryItem } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

export function RecordStatus({ status }: Pick<HistoryItem, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone={status === 'Held' ? 'warning' : 'neutral'}>{t(`fraud.statuses.${status}`)}</Badge>
  );
}
