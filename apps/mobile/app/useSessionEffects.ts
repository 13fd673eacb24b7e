import { useEffect } from 'react';
import { call } from '@/api/client';
import { meQuery, useMe } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { showToast } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { i18n } from '@/locales';
import { useLanguage } from '@/stores/language';
import { useSession } from '@/stores/session';

/** Notifications are written on the server, so it has to know the language on screen. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useOnline();
  const { data: me } = useMe();
  const differs = me?.step === 'ready' && me.language !== language;

  useEffect(() => {
    if (!differs || !isOnline) return;
    call('PUT /me/language', { body: { language } }).then(
      () => queryClient.invalidateQueries(meQuery),
      // The next launch or reconnection tries again.
      () => {},
    );
  }, [differs, isOnline, language]);
}

/** Says why the sign-in screen has appeared by itself. */
export function useExpiryNotice(): void {
  const endReason = useSession((state) => state.endReason);
  useEffect(() => {
    if (endReason === 'expired') showToast(i18n.t('common.sessionExpired'), 'info');
  }, [endReason]);
}
