import type { ScreenTable } from '@/app/screenTable';

export type NotificationParams = {
  Inbox: undefined;
};

export const notificationScreens: Partial<ScreenTable<NotificationParams>> = {};
