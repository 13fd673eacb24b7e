import type { malls as korean } from '../ko/malls';
import type { Translation } from '../types';

export const malls: Translation<typeof korean> = {
  title: 'Malls',
  hint: 'Order online, and pay from your balance.',
  empty: 'No malls yet',
  emptyBody: 'New malls appear here as they open. Until then, try a shop nearby.',
  reload: 'Reload',
  failed: 'The mall did not open',
  failedBody: 'Check your connection and try again.',
  checkout: {
    order: 'Order',
    balance: 'Your balance',
    deadline: 'You can pay until {{expiresAt, time}}.',
    cannotPay: 'This order cannot be paid',
    back: 'Back to the mall',
  },
  refusals: {
    REQUEST_EXPIRED: 'The time to pay has run out. Order again at the mall.',
    REQUEST_USED: 'This order has already been dealt with. Check its status at the mall.',
    ORDER_REUSED: 'This order number has been used.',
    MALL_EXISTS: 'This shop already has a mall.',
    MALL_URL_INSECURE: "A mall's address must start with https://.",
  },
};
