import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me } from '@voucher/core/api';
import { biometrics } from '@/services/biometrics';
import { endSession, useSession } from '@/stores/session';
import { call } from './client';
import { keptOffline, queryClient } from './queryClient';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => call('GET /me'),
  ...keptOffline,
});

export function useMe(): UseQueryResult<Me> {
  const sessionId = useSession((state) => state.session?.id);
  return useQuery({ ...meQuery, enabled: sessionId !== undefined });
}

/** For the routes that answer with the user. */
export function setMe(me: Me): void {
  // A read that began before the change would otherwise land on top of it.
  void queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, me);
}

export async function signOut(): Promise<void> {
  // Without a network the device still forgets its tokens, and nobody else holds them.
  await call('POST /auth/sign-out').catch(() => {});
  await Promise.all([endSession('signedOut'), biometrics.forget()]);
}
