import type { notifications as korean } from '../ko/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof korean> = {
  title: 'Notifications',
  bell: 'Notifications, {{unread}} unread',
  readAll: 'Mark all read',
  unread: 'New',
  types: { Payment: 'Activity', Notice: 'Notice', Promo: 'Promotion (ad)' },
  empty: {
    title: 'No notifications yet',
    body: 'Payment alerts, announcements and promotions appear here.',
  },
  promoPushes: {
    title: 'Promotions (ads)',
    note: 'Payment alerts come either way',
    on: 'Promotion alerts turned on, {{at, date}}',
    off: 'Promotion alerts turned off, {{at, date}}',
  },
  permission: {
    title: 'Turn on notifications',
    body: 'Know right away about a payment you did not make.',
    allow: 'Turn on',
    inBrowser: 'Change permissions in the site settings, beside the address bar.',
  },
  refusals: {},
};
