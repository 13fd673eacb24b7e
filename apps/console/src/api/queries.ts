import {
  MutationCache,
  QueryClient,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Page, RouteInput, RouteName, RouteReply } from '@voucher/core/api';
import { call, type InputArgument } from './client';
import { onSessionChange } from './session';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    // Offline, an action must fail now, not wait and run when the operator has moved on.
    mutations: { networkMode: 'always' },
  },
  // Also after a failure, which often means that a colleague got there first.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});

onSessionChange(() => queryClient.clear());

/** Options for `useQuery` that read one route. */
export function routeQuery<Name extends RouteName>(
  name: Name,
  ...input: InputArgument<Name>
): UseQueryOptions<RouteReply<Name>> {
  return queryOptions({
    queryKey: [name, ...input] as readonly unknown[],
    queryFn: () => call(name, ...input),
  });
}

type ListRoute = {
  [Name in RouteName]: RouteReply<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type ItemOf<Name extends RouteName> = RouteReply<Name> extends Page<infer Item> ? Item : never;

export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads a route that answers `{items, nextCursor}`, a page at a time. */
export function usePages<Name extends ListRoute>(
  name: Name,
  input?: RouteInput<Name>,
  options: { refetchInterval?: number | false } = {},
): Pages<ItemOf<Name>> {
  const readPage = call as (name: Name, input: object) => Promise<Page<ItemOf<Name>>>;
  const { query } = Object(input) as { query?: object };
  return useInfiniteQuery({
    queryKey: [name, input],
    queryFn: ({ pageParam }) =>
      readPage(name, { ...input, query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}
