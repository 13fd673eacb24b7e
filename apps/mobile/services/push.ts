import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { getLocales } from 'expo-localization';

export interface PushListeners {
  /** A push arrived while the app was open. */
  onArrival(): void;
  /** The user tapped a push, also the one that launched the app. */
  onTap(data: Record<string, unknown>): void;
}

export interface Push {
  /** Null where push is not set up, or Expo's service cannot be reached. */
  token(): Promise<string | null>;
  /** Returns the function that stops listening. */
  listen(listeners: PushListeners): () => void;
}

/** Does nothing on iOS. The system settings show the name, in the phone's own language. */
export async function createAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: getLocales()[0].languageCode === 'ko' ? '결제 알림과 소식' : 'Payment alerts and news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const push: Push = {
  async token() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.pushProjectId;
    if (!projectId) return null;
    try {
      await createAlertChannel();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    } catch {
      // It throws offline, and always in Expo Go on Android. The inbox works without it.
      return null;
    }
  },

  listen({ onArrival, onTap }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function tapped(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Or the next sign-in would open the same item again.
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => onArrival()),
      Notifications.addNotificationResponseReceivedListener(tapped),
    ];
    tapped(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
