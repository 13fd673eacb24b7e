import type { home as korean } from '../ko/home';
import type { Translation } from '../types';

export const home: Translation<typeof korean> = {
  greeting: 'Hello',
  name: '{{name}}',
  balance: 'Voucher balance',
  hide: 'Hide balance',
  show: 'Show balance',
  hidden: 'Balance hidden',
  toppedUp: 'Topped up {{amount, won}}',
  received: 'Received {{amount, won}}',
  discount: 'Top up now at {{rate, percent}} off',
  monthTopUp: 'Top-ups this month',
  ofLimit: '{{used, won}} / {{limit, won}}',
  actions: { topUp: 'Top-up', pay: 'Pay', gift: 'Gift', malls: 'Malls' },
  underReview: {
    title: 'Under review',
    body: 'For your safety, top-ups, payments and gifts are paused until the review ends. You can still receive gifts, cancel and refund.',
  },
  recent: 'Recent activity',
};
