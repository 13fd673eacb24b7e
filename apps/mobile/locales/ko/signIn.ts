import type { signInRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const signIn = {
  refusals: {} satisfies Partial<RefusalTexts<typeof signInRefusals>>,
};
