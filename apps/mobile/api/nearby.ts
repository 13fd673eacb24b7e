import {
  queryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { MerchantSearch, NearbyMerchant, Page } from '@voucher/core/api';
import { call } from './client';
import { byCursor } from './paging';

export const districtsQuery = queryOptions({
  queryKey: ['districts'],
  queryFn: () => call('GET /districts'),
});

export function useMerchants(
  search: MerchantSearch,
): UseInfiniteQueryResult<InfiniteData<Page<NearbyMerchant>>> {
  return useInfiniteQuery({
    queryKey: ['nearby', search],
    queryFn: ({ pageParam }) => call('GET /merchants', { query: { ...search, cursor: pageParam } }),
    ...byCursor,
  });
}
