import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Merchant, RouteName, RouteReply } from '@voucher/core/api';
import { usePolling } from '@/hooks/usePolling';
import type { Attachment } from '@/services/attachments';
import { call, upload } from './client';
import { byCursor } from './paging';
import { keptOffline, queryClient } from './queryClient';

const MERCHANTS = 'merchants';

export const myMerchantsQuery = queryOptions({
  queryKey: [MERCHANTS],
  queryFn: () => call('GET /me/merchants'),
  ...keptOffline,
});

type RecordRoute = Extract<
  RouteName,
  `GET /${'me/merchants' | 'sales' | 'settlements'}/:id${string}`
>;
type ListRoute = Extract<RecordRoute, `${string}/${'sales' | 'settlements'}`>;
const read = call as (name: RecordRoute, input: object) => Promise<never>;

/** Reads what belongs to one shop, sale or settlement. With `pollMs` it stays live while in view. */
export function useMerchantQuery<Name extends RecordRoute>(
  name: Name,
  id: string,
  pollMs = Infinity,
): UseQueryResult<RouteReply<Name>> {
  return useQuery({
    queryKey: [MERCHANTS, name, id],
    queryFn: () => read(name, { params: { id } }),
    ...usePolling(pollMs),
  });
}

export function useMerchantPages<Name extends ListRoute>(
  name: Name,
  id: string,
  pollMs = Infinity,
): UseInfiniteQueryResult<InfiniteData<RouteReply<Name>>> {
  return useInfiniteQuery({
    queryKey: [MERCHANTS, name, id],
    queryFn: ({ pageParam }) => read(name, { params: { id }, query: { cursor: pageParam } }),
    ...byCursor,
    ...usePolling(pollMs),
  });
}

export function refreshMerchants(name?: RecordRoute): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: name ? [MERCHANTS, name] : [MERCHANTS] });
}

/** A failure refreshes too, since a call whose answer was lost may have gone through. */
export function useMerchantChange<Reply, Input = void>(
  change: (input: Input) => Promise<Reply>,
  onDone?: (reply: Reply) => void,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess: (reply) => onDone?.(reply),
    onSettled: () => refreshMerchants(),
  });
}

export function applyAsMerchant(fields: object, licence: Attachment): Promise<Merchant> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('licence', licence.part);
  return upload('POST /merchant-applications', form);
}
