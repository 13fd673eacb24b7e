import type { UseQueryResult } from '@tanstack/react-query';
import type { TodaysSales, Workplace } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { OfflineBanner, QueryView } from '@/components';
import { StoreQrCard } from './StoreQrCard';
import { TabPage } from './TabPage';
import { TodayCard } from './TodayCard';

interface TillTabProps {
  workplace: Workplace;
  today: UseQueryResult<TodaysSales>;
}

/** The QR needs no connection, so customers can still pay while the shop's phone has none. */
export function TillTab({ workplace, today }: TillTabProps): ReactElement {
  return (
    <TabPage>
      <OfflineBanner query={today} />
      <QueryView query={today}>{(sales) => <TodayCard today={sales} />}</QueryView>
      <StoreQrCard workplace={workplace} />
    </TabPage>
  );
}
