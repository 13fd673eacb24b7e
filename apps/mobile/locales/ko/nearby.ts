import type { nearbyRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const nearby = {
  refusals: {} satisfies RefusalTexts<typeof nearbyRefusals>,
};
