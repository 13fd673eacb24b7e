import type { malls as korean } from '../ko/malls';
import type { Translation } from '../types';

export const malls: Translation<typeof korean> = {
  refusals: {
    REQUEST_EXPIRED: 'The time to pay has run out. Order again at the mall.',
    REQUEST_USED: 'This order has already been dealt with. Check its status at the mall.',
    ORDER_REUSED: 'This order number has been used.',
    MALL_EXISTS: 'This shop already has a mall.',
    MALL_URL_INSECURE: "A mall's address must start with https://.",
  },
};
