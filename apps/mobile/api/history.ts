import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { HistoryItem, Page, RouteInput } from '@voucher/core/api';
import { call } from './client';
import { byCursor } from './paging';
import { keptOffline } from './queryClient';

export type HistoryFilter = Omit<RouteInput<'GET /history'>['query'], 'cursor'>;

/** Home reads the unfiltered list too, so History works offline without ever having been opened. */
export function useHistory(
  filter: HistoryFilter = {},
): UseInfiniteQueryResult<InfiniteData<Page<HistoryItem>>> {
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam }) => call('GET /history', { query: { ...filter, cursor: pageParam } }),
    subscribed: useIsFocused(),
    ...byCursor,
    ...keptOffline,
  });
}
