import type { UseQueryResult } from '@tanstack/react-query';
import type { TodaysSales, Workplace } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { OfflineBanner, QueryView } from '@/components';
import { StoreQrCard } from './StoreQrCard';
import { TabPage } from './TabPage';
import { TodayCard } from './TodayCard';
import { useIsLive } from './useTodaysSales';

interface TillTabProps {
  workplace: Workplace;
  today: UseQueryResult<TodaysSales>;
}

/** The QR needs no connection, so customers can still pay while the shop's phone has none. */
export function TillTab({ workplace, today }: TillTabProps): ReactElement {
  const isLive = useIsLive(today);
  const sales = <QueryView query={today}>{() => <TodayCard query={today} />}</QueryView>;
  const isUnavailable = !isLive && !today.data;
  return (
    <TabPage>
      <OfflineBanner query={today} />
      {!isUnavailable && sales}
      <StoreQrCard workplace={workplace} />
      {isUnavailable && sales}
    </TabPage>
  );
}
