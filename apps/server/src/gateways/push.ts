import { SECOND_MS } from '@voucher/core';
import { Expo } from 'expo-server-sdk';
import { Pool } from 'undici';
import type { Config } from '../platform/config';

const TIMEOUT_MS = 10 * SECOND_MS;

export type PushService = Pick<
  Expo,
  'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'
>;

export function createPush({ url = 'https://exp.host', accessToken }: Config['push']): PushService {
  // The SDK has no option for an address or a time limit. A pool gives it both.
  const httpAgent = new Pool(new URL(url).origin, {
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  return new Expo({ accessToken, httpAgent });
}
