import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { markRead, unreadQuery, useInbox } from '@/api/notifications';
import { Button, EmptyState, PagedList, Screen, showToast } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/locales/errorText';
import { NotificationRow } from './NotificationRow';
import { PermissionBanner } from './PermissionBanner';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inbox = useInbox();
  const readAll = useMutation({
    mutationFn: () => markRead(),
    onError: (error) => showToast(errorText(t, error), 'danger'),
  });
  const hasUnread = (useQuery(unreadQuery).data?.count ?? 0) > 0;

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      headerRight={
        hasUnread && (
          <Button
            compact
            variant="quiet"
            label={t('notifications.readAll')}
            busy={readAll.isPending}
            onPress={readAll.mutate}
          />
        )
      }
    >
      <PagedList
        query={inbox}
        header={<PermissionBanner />}
        groupBy={({ createdAt }) => format.day(createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
          />
        }
      />
    </Screen>
  );
}
