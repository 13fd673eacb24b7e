import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import type { RouteReply } from '@voucher/core/api';
import { myMerchantsQuery } from '@/api/merchants';
import { usePolling } from '@/hooks/usePolling';

const WAITING_POLL_MS = 3 * SECOND_MS;
const POLL_MS = 30 * SECOND_MS;

/** An approval or an invitation shows without signing in again; an applicant's comes soonest. */
export function useMyMerchants(): UseQueryResult<RouteReply<'GET /me/merchants'>> {
  return useQuery({
    ...myMerchantsQuery,
    ...usePolling(),
    refetchInterval: ({ state }) =>
      state.data?.application?.status === 'Pending' ? WAITING_POLL_MS : POLL_MS,
  });
}
