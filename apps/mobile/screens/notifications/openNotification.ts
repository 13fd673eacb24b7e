import { CommonActions } from '@react-navigation/native';
import type { PushData } from '@voucher/core/api';
import { markRead } from '@/api/notifications';
import { navigationRef } from '@/app/navigation';
import type { StackParams } from '@/app/routes';

const SCREENS: Record<NonNullable<PushData['subject']>, keyof StackParams> = {
  payment: 'PaymentDetail',
  topUp: 'TopUpDetail',
  gift: 'GiftDetail',
  sale: 'SaleDetail',
  settlement: 'SettlementDetail',
  application: 'MerchantApplication',
};

/** Opens what a notification is about. An announcement is read in the inbox. */
export function openNotification({ id, subject, subjectId }: Partial<PushData>): void {
  // If this fails, the notification only stays unread.
  if (id) markRead(id).catch(() => {});
  const screen = subject && SCREENS[subject];
  navigationRef.dispatch(
    screen ? CommonActions.navigate(screen, { id: subjectId }) : CommonActions.navigate('Inbox'),
  );
}
