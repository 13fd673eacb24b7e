import type { Notification } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusBadge, Text, type IconName } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { openNotification } from './openNotification';

const ICONS: Record<Notification['type'], IconName> = {
  Payment: 'wallet-outline',
  Notice: 'megaphone-outline',
  Promo: 'pricetag-outline',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, body, read, subject, createdAt } = notification;
  return (
    <ListRow
      icon={ICONS[type]}
      tone={read ? 'neutral' : 'info'}
      title={`${t(`notifications.types.${type}`)} · ${format.time(createdAt)}`}
      chevron={subject !== null}
      onPress={() => openNotification(notification)}
    >
      <Text color={read ? 'secondary' : 'text'}>{body}</Text>
      {!read && <StatusBadge label={t('notifications.unread')} tone="info" />}
    </ListRow>
  );
}
