import type { giftRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const gifts = {
  refusals: {} satisfies RefusalTexts<typeof giftRefusals>,
};
