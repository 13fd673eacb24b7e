import type { Page } from '@voucher/core/api';

/** Spread into the options of an infinite query over any of the API's lists. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Pick<Page<unknown>, 'nextCursor'>): string | undefined =>
    nextCursor ?? undefined,
};
