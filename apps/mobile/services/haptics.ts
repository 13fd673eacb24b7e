import * as Haptics from 'expo-haptics';

/** A phone that cannot vibrate must not break a payment. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export const haptics = {
  tap: (): void => play(Haptics.selectionAsync()),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
