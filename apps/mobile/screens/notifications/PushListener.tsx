import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@voucher/core';
import { useEffect } from 'react';
import { registerPushToken } from '@/api/notifications';
import { queryClient } from '@/api/queryClient';
import { push } from '@/services/push';
import { usePermission } from '@/services/usePermission';
import { openNotification } from './openNotification';

const ASKED_KEY = 'askedForNotifications';

/** Mounted while a user is signed in. */
export function PushListener(): null {
  const { state, request } = usePermission('notifications');

  // Only once unprompted: Android stops asking after a second refusal. The banner takes over.
  useEffect(() => {
    if (state !== 'askable') return;
    void AsyncStorage.getItem(ASKED_KEY).then((asked) => {
      if (!asked) return Promise.all([AsyncStorage.setItem(ASKED_KEY, 'yes'), request()]);
    });
  }, [state, request]);

  // As a query, it is tried again on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['pushToken'],
    enabled: state === 'granted',
    staleTime: (query) => (query.state.data ? HOUR_MS : 0),
    async queryFn() {
      const token = await push.token();
      if (token) await registerPushToken(token);
      return token;
    },
  });

  useEffect(
    () =>
      push.listen({
        onArrival: () => void queryClient.invalidateQueries(),
        onTap: openNotification,
      }),
    [],
  );

  return null;
}
