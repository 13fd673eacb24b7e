import type { bankAccounts as korean } from '../ko/bankAccounts';
import type { Translation } from '../types';

export const bankAccounts: Translation<typeof korean> = {
  refusals: {},
};
