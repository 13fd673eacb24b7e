import {
  queryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Gift, Page, RouteReply } from '@voucher/core/api';
import { call } from './client';
import { byCursor } from './paging';
import { keptOffline, queryClient } from './queryClient';

type GiftListOptions = UseInfiniteQueryOptions<
  Page<Gift>,
  Error,
  InfiniteData<Page<Gift>>,
  QueryKey,
  string | undefined
>;

export const giftQueries = {
  one: (id: string): UseQueryOptions<Gift> => ({
    queryKey: ['gifts', 'one', id],
    queryFn: () => call('GET /gifts/:id', { params: { id } }),
  }),
  list: (direction: Gift['direction']): GiftListOptions => ({
    queryKey: ['gifts', 'list', direction],
    queryFn: ({ pageParam }) => call('GET /gifts', { query: { direction, cursor: pageParam } }),
    ...byCursor,
    ...keptOffline,
  }),
  /** Keyed by the received part of the balance: Home polls that, and a new gift always moves it. */
  fresh: (giftReceivedUnspent: number): UseQueryOptions<RouteReply<'GET /new-gifts'>> => ({
    queryKey: ['gifts', 'new', giftReceivedUnspent],
    queryFn: () => call('GET /new-gifts'),
  }),
  allowance: queryOptions({
    queryKey: ['gifts', 'allowance'],
    queryFn: () => call('GET /gift-allowance'),
  }),
  recipients: queryOptions({
    queryKey: ['gifts', 'recipients'],
    queryFn: () => call('GET /gift-recipients'),
    ...keptOffline,
  }),
};

export async function dismissGift(id: string): Promise<void> {
  await call('POST /gifts/:id/dismiss', { params: { id } });
  await queryClient.invalidateQueries({ queryKey: ['gifts', 'new'] });
}
