import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefusalCode } from '@voucher/core';
import type { Me } from '@voucher/core/api';
import { isRefusal, type RefusalError } from './errors';
import { meQuery, setMe } from './me';
import { queryClient } from './queryClient';

const AUTH_REFUSALS = [
  'WRONG_CREDENTIAL',
  'METHOD_UNAVAILABLE',
  'AUTH_LOCKED',
] as const satisfies RefusalCode[];

/** Whether the server turned down the confirmation, and never looked at the request itself. */
export function isAuthRefusal(
  error: unknown,
): error is RefusalError & { code: (typeof AUTH_REFUSALS)[number] } {
  return AUTH_REFUSALS.some((code) => isRefusal(error, code));
}

/** Keeps the cached user's tries and lock in step, so that the next prompt opens with them. */
export function noteAuthRefusal({ details }: RefusalError): void {
  const me = queryClient.getQueryData(meQuery.queryKey);
  if (me) setMe({ ...me, ...details });
}

/** For a call that answers with the changed user, or with null if the user backed out. */
export function useChangeMe<Input>(
  send: (input: Input) => Promise<Me | null>,
): UseMutationResult<Me | null, Error, Input> {
  return useMutation({
    mutationFn: send,
    // The input can hold a password, which must not outlive its screen.
    gcTime: 0,
    onSuccess: (me) => me && setMe(me),
    onError: (error) => {
      if (isAuthRefusal(error)) noteAuthRefusal(error);
      // After a lost reply the change may have been made.
      else void queryClient.invalidateQueries(meQuery);
    },
  });
}
