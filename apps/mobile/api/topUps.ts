import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Payout, TopUp, TopUpUse } from '@voucher/core/api';
import { usePolling } from '@/hooks/usePolling';
import { call } from './client';
import { byCursor } from './paging';
import { keptOffline, queryClient } from './queryClient';

const topUpKey = (id: string): string[] => ['topUps', id];

/** Follows a top-up while it is in view: the bank, a review or the clock can change it. */
export function useTopUp(id: string): UseQueryResult<TopUp> {
  return useQuery({
    queryKey: topUpKey(id),
    queryFn: () => call('GET /top-ups/:id', { params: { id } }),
    ...keptOffline,
    ...usePolling(),
  });
}

/** For the routes that answer with a top-up. */
export function setTopUp(topUp: TopUp): void {
  // A poll that began before the change would otherwise land on top of it.
  void queryClient.cancelQueries({ queryKey: topUpKey(topUp.id), exact: true });
  queryClient.setQueryData(topUpKey(topUp.id), topUp);
}

export function useTopUpUses({
  id,
  usedAmount,
  reservedAmount,
}: TopUp): UseInfiniteQueryResult<InfiniteData<Page<TopUpUse>>> {
  return useInfiniteQuery({
    // The figures are in the key, so that the list is read again when they change.
    queryKey: [...topUpKey(id), 'uses', usedAmount, reservedAmount],
    queryFn: ({ pageParam }) =>
      call('GET /top-ups/:id/uses', { params: { id }, query: { cursor: pageParam } }),
    ...byCursor,
  });
}

export function redirectPayout(id: string, accountId: string): Promise<Payout> {
  return call('PUT /payouts/:id/account', { params: { id }, body: { accountId } }).finally(() =>
    queryClient.invalidateQueries(),
  );
}
