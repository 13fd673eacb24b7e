import type { UseQueryResult } from '@tanstack/react-query';
import type { TodaysSales } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useMerchantPages } from '@/api/merchants';
import { SaleList } from './SaleList';
import { TodayCard } from './TodayCard';

export function SalesTab({
  id,
  today,
}: {
  id: string;
  today: UseQueryResult<TodaysSales>;
}): ReactElement {
  const sales = useMerchantPages('GET /me/merchants/:id/sales', id);
  return <SaleList query={sales} header={<TodayCard query={today} />} />;
}
