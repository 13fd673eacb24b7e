import type { topUpRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const topUps = {
  refusals: {} satisfies RefusalTexts<typeof topUpRefusals>,
};
