import type { bankAccounts as korean } from '../ko/bankAccounts';
import type { Translation } from '../types';

export const bankAccounts: Translation<typeof korean> = {
  title: 'Bank accounts',
  count: '{{number}} of {{limit}} accounts',
  listHint: 'Tap an account to make it the default, rename it or delete it.',
  add: 'Add account',
  account: 'Account',
  holder: 'Holder',
  addedOn: 'Added',
  default: 'Default',
  closed: 'Closed',
  closedHint: 'The bank has closed this account. Delete it and add another.',
  makeDefault: 'Make default',
  madeDefault: 'Top-up will offer this account first',
  empty: {
    title: 'No accounts yet',
    body: 'Add up to {{limit}} of your own accounts to top up from.',
  },
  bank: {
    label: 'Bank',
    choose: 'Choose a bank',
    search: 'Search banks',
    missing: 'Choose a bank.',
    noMatch: 'No bank matches',
    noMatchHint: 'Try part of the name, such as “Shinhan” or “KB”.',
  },
  nickname: {
    label: 'Nickname (optional)',
    example: 'For example, Groceries',
    tooLong: 'A nickname can have up to {{max}} characters.',
    change: 'Change nickname',
    done: 'Nickname saved',
  },
  form: {
    heading: 'Which account is it?',
    ownOnly: 'The account must be in your own name, {{name}}.',
    number: 'Account number',
    numberHint: 'Type it as it appears in your bankbook.',
    badNumber: 'An account number has {{min}} to {{max}} digits. Check it again.',
    submit: 'Check holder and add',
    checking: 'Checking with the bank',
    done: 'Account added',
  },
  remove: {
    action: 'Delete account',
    title: 'Delete this account?',
    body: 'This removes {{account}} from the app only. Your balance and history stay.',
    done: 'Account deleted',
  },
  picker: {
    change: 'Change',
    none: 'You need an account in your own name',
    manage: 'Manage accounts',
  },
  refusals: {
    ACCOUNT_LIMIT: 'You can register up to {{limit}} accounts. Delete one to add another.',
    ACCOUNT_DUPLICATE: 'You have already added this account.',
    ACCOUNT_UNKNOWN: 'This bank has no account with that number. Check the bank and the number.',
    ACCOUNT_CLOSED: 'This account is closed. Use another one.',
    HOLDER_MISMATCH: 'This account is not in your name. You can add only your own.',
    HOLDER_CHECK_LIMIT: 'You have checked too many accounts. Try again in an hour.',
    BANK_UNAVAILABLE:
      'The bank is not answering. Banks close briefly around midnight, so try again shortly.',
    ACCOUNT_NOT_FOUND: 'That account has been deleted. Choose another.',
    ACCOUNT_IN_USE:
      'A top-up or payout is under way on this account. You can delete it once that ends.',
  },
};
