import type { bankAccountRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const bankAccounts = {
  refusals: {} satisfies RefusalTexts<typeof bankAccountRefusals>,
};
