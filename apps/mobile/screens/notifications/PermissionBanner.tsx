import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { usePermission } from '@/services/usePermission';

/** Notifications are the one required permission, so this stays until it is granted. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { state, allow } = usePermission('notifications');
  if (state !== 'askable' && state !== 'blocked') return null;
  return (
    <Banner
      icon="notifications"
      title={t('notifications.permission.title')}
      body={t('notifications.permission.body')}
      action={{
        label: t(state === 'blocked' ? 'common.openSettings' : 'notifications.permission.allow'),
        onPress: allow,
      }}
    />
  );
}
