import type { ScreenTable } from '@/app/screenTable';

export type BankAccountParams = {
  BankAccounts: undefined; AddBankAccount: undefined;
};

export const bankAccountScreens: Partial<ScreenTable<BankAccountParams>> = {};
