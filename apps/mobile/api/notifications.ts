import {
  queryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Notification, Page } from '@voucher/core/api';
import { useLanguage } from '@/stores/language';
import { call } from './client';
import { byCursor } from './paging';
import { keptOffline, queryClient } from './queryClient';

export const unreadQuery = queryOptions({
  queryKey: ['notifications', 'unread'],
  queryFn: () => call('GET /notifications/unread'),
  ...keptOffline,
});

export function useInbox(): UseInfiniteQueryResult<InfiniteData<Page<Notification>>> {
  const language = useLanguage();
  return useInfiniteQuery({
    queryKey: ['notifications', 'inbox', language],
    queryFn: ({ pageParam }) =>
      call('GET /notifications', { query: { language, cursor: pageParam } }),
    ...byCursor,
    ...keptOffline,
  });
}

/** Without an id, the whole inbox. */
export async function markRead(id?: string): Promise<void> {
  await (id
    ? call('POST /notifications/:id/read', { params: { id } })
    : call('POST /notifications/read'));
  await queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export const notificationSettingsQuery = queryOptions({
  queryKey: ['notificationSettings'],
  queryFn: () => call('GET /me/notification-settings'),
  ...keptOffline,
});

export async function setPromoPushes(promoPushes: boolean): Promise<void> {
  const saved = await call('PUT /me/notification-settings', { body: { promoPushes } });
  // A read that began before the change would otherwise land on top of it.
  await queryClient.cancelQueries(notificationSettingsQuery);
  queryClient.setQueryData(notificationSettingsQuery.queryKey, saved);
}

export function registerPushToken(token: string): Promise<void> {
  return call('POST /devices', { body: { token } });
}
