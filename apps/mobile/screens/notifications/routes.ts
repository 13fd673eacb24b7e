import type { ScreenTable } from '@/app/screenTable';
import { InboxScreen } from './InboxScreen';

export type NotificationParams = {
  Inbox: undefined;
};

export const notificationScreens: ScreenTable<NotificationParams> = {
  Inbox: { component: InboxScreen, path: 'inbox' },
};
