import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { keptOffline } from './queryClient';

export const walletQuery = queryOptions({
  queryKey: ['wallet'],
  queryFn: () => call('GET /wallet'),
  ...keptOffline,
});
