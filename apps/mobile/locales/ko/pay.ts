import type { paymentRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const pay = {
  refusals: {} satisfies Partial<RefusalTexts<typeof paymentRefusals>>,
};
