import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notificationSettingsQuery, setPromoPushes } from '@/api/notifications';
import { SwitchRow, showToast } from '@/components';
import { errorText } from '@/locales/errorText';

/** The Settings switch for advertising, which is pushed only to those who ask for it. */
export function PromoPushRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useQuery(notificationSettingsQuery);
  const change = useMutation({
    mutationFn: setPromoPushes,
    onSuccess: (_, isOn) =>
      showToast(t(`notifications.promoPushes.${isOn ? 'on' : 'off'}`, { at: Date.now() })),
    onError: (error) => showToast(errorText(t, error), 'danger'),
  });

  return (
    <SwitchRow
      icon="pricetag-outline"
      title={t('notifications.promoPushes.title')}
      subtitle={t('notifications.promoPushes.note')}
      value={settings.data?.promoPushes ?? false}
      disabled={settings.isLoading || change.isPending}
      onChange={change.mutate}
    />
  );
}
