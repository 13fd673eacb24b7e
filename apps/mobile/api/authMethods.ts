import type { RefusalCode } from '@voucher/core';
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
