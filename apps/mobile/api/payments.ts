import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { Payee, Payment } from '@voucher/core/api';
import { call } from './client';
import { keptOffline } from './queryClient';

export function payeeQuery(merchantCode: string): UseQueryOptions<Payee> {
  return queryOptions<Payee>({
    queryKey: ['payees', merchantCode],
    queryFn: () => call('GET /payees/:merchantCode', { params: { merchantCode } }),
    // Each scan shows the shop and its promotions as they are now.
    gcTime: 0,
  });
}

export function paymentQuery(id: string): UseQueryOptions<Payment> {
  return queryOptions<Payment>({
    queryKey: ['payments', id],
    queryFn: () => call('GET /payments/:id', { params: { id } }),
    ...keptOffline,
  });
}
