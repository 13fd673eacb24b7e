import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Gift } from '@voucher/core/api';
import { giftQueries } from '@/api/gifts';
import { usePolling } from '@/hooks/usePolling';

const isFinished = (gift?: Gift): boolean =>
  gift?.status === 'Claimed' || gift?.status === 'Returned';

/** Follows a gift until it is claimed or returned. */
export function useLiveGift(id: string, known?: Gift): UseQueryResult<Gift> {
  const { refetchInterval, subscribed } = usePolling();
  return useQuery({
    ...giftQueries.one(id),
    initialData: known,
    subscribed,
    refetchInterval: (query) => !isFinished(query.state.data) && refetchInterval(query),
  });
}
