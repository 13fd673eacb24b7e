import type { merchantRefusals, settlementRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const merchant = {
  refusals: {} satisfies RefusalTexts<typeof merchantRefusals & typeof settlementRefusals>,
};
