import type { mallRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const malls = {
  refusals: {} satisfies RefusalTexts<typeof mallRefusals>,
};
