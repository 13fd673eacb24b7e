import type { ScreenTable } from '@/app/screenTable';
import { AddBankAccountScreen } from './AddBankAccountScreen';
import { BankAccountsScreen } from './BankAccountsScreen';

export type BankAccountParams = { BankAccounts: undefined; AddBankAccount: undefined };

export const bankAccountScreens: ScreenTable<BankAccountParams> = {
  BankAccounts: { component: BankAccountsScreen, path: 'bank-accounts', money: true },
  AddBankAccount: { component: AddBankAccountScreen, path: 'bank-accounts/new', money: true },
};
