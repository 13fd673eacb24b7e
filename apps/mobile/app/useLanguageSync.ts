import { useEffect } from 'react';
import { call } from '@/api/client';
import { meQuery, useMe } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage } from '@/stores/language';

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
