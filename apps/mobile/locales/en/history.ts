import type { history as korean } from '../ko/history';
import type { Translation } from '../types';

export const history: Translation<typeof korean> = {
  title: 'History',
  type: 'Type',
  types: { All: 'All', TopUp: 'Top-up', Payment: 'Payment', Gift: 'Gift', Refund: 'Refund' },
  place: 'Where you paid',
  places: { Any: 'Anywhere', Online: 'Online', Offline: 'Offline' },
  month: 'Month',
  allMonths: 'All months',
  kinds: {
    topUp: 'Top-up',
    payment: 'Payment',
    giftSent: 'Gift sent',
    giftReceived: 'Gift received',
    cancel: 'Top-up cancel',
    refund: 'Refund',
  },
  channels: { QR: 'QR', Card: 'Card', Online: 'Online' },
  statuses: {
    Pending: 'Checking',
    Held: 'Under review',
    Failed: 'Failed',
    Cancelled: 'Cancelled',
    Refunded: 'Rest refunded',
    Declined: 'Declined',
    Sent: 'Unclaimed',
    Expired: 'Expired',
    Returned: 'Returned',
    Sending: 'On its way',
    Paid: 'Paid out',
    NeedsAccount: 'Pick an account',
  },
  charged: 'Paid {{amount, won}}',
  toAccount: '{{amount, won}} to bank',
  empty: {
    title: 'No activity yet',
    body: 'Your top-ups, payments and gifts will appear here.',
    action: 'Make your first top-up',
  },
  noMatch: {
    title: 'Nothing matches',
    body: 'Try another type or month.',
    action: 'Show everything',
  },
};
