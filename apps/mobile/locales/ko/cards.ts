import type { cardRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const cards = {
  refusals: {} satisfies RefusalTexts<typeof cardRefusals>,
};
