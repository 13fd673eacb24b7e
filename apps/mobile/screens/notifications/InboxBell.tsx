import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unreadQuery } from '@/api/notifications';
import { IconButton, badgeText } from '@/components';
import { usePolling } from '@/hooks/usePolling';

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useQuery({ ...unreadQuery, ...usePolling(10 * SECOND_MS) }).data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={
        count > 0 ? t('notifications.bell', { unread: badgeText(count) }) : t('notifications.title')
      }
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
