import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Gift } from '@voucher/core/api';
import { giftQueries } from '@/api/gifts';
import { usePolling } from '@/hooks/usePolling';

/** Follows a gift until it is claimed or returned. */
export function useLiveGift(id: string, known?: Gift): UseQueryResult<Gift> {
  const { refetchInterval, subscribed } = usePolling();
  return useQuery({
    ...giftQueries.one(id),
    initialData: known,
    subscribed,
    refetchInterval: ({ state: { data } }) =>
      data && data.status !== 'Claimed' && data.status !== 'Returned' ? refetchInterval : false,
  });
}
