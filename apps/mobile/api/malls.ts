import { infiniteQueryOptions, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { Checkout, Mall } from '@voucher/core/api';
import { call } from './client';
import { byCursor } from './paging';

export const mallsQuery = infiniteQueryOptions({
  queryKey: ['malls'],
  queryFn: ({ pageParam }) => call('GET /malls', { query: { cursor: pageParam } }),
  ...byCursor,
});

export function mallQuery(mallId: string): UseQueryOptions<Mall> {
  return queryOptions<Mall>({
    queryKey: ['mall', mallId],
    queryFn: () => call('GET /malls/:mallId', { params: { mallId } }),
    // The address decides whose messages are heard, so an old one is never reused.
    gcTime: 0,
  });
}

export function checkoutQuery(params: { mallId: string; id: string }): UseQueryOptions<Checkout> {
  return queryOptions<Checkout>({
    queryKey: ['checkout', params],
    queryFn: () => call('GET /malls/:mallId/payment-requests/:id', { params }),
    gcTime: 0,
  });
}
