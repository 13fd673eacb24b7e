import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { routeAddress } from '@voucher/core';

const POLL_MS = 1500;

/** Calls a route under /sandbox/api, named as in `POST /clock`. */
export async function control<Reply>(route: string, body?: unknown): Promise<Reply> {
  const { method, path } = routeAddress(route);
  const response = await fetch(`/sandbox/api${path}`, {
    method,
    headers: body === undefined ? {} : { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new Error(reply.title);
  return reply;
}

/** Keeps a GET route's reply current. */
export function useLive<Reply>(path: string): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path],
    queryFn: () => control<Reply>(`GET ${path}`),
    refetchInterval: POLL_MS,
  });
}

/** Calls a route that changes something, and then refreshes the page's data. */
export function useControl<Body = void, Reply = unknown>(
  route: string,
): UseMutationResult<Reply, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => control<Reply>(route, body),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
