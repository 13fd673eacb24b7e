import type { BankAccount } from '@voucher/core/api';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../platform/database';
import type { Lookup } from '../platform/lookups';
import type { Books } from '../platform/operation';
import { refuse } from '../platform/refused';
import { onWire } from '../platform/wire';
import { bankAccounts } from './tables';

export type AccountRow = typeof bankAccounts.$inferSelect;

/** The columns by which other records name an account. */
export const accountLabel = {
  id: bankAccounts.id,
  bankCode: bankAccounts.bankCode,
  maskedNumber: bankAccounts.maskedNumber,
};

type AccountState = Pick<AccountRow, 'id' | 'closedAt' | 'deletedAt'>;

/** Every account that a user has had, for the paths that a rush of top-ups runs through. */
export const accountsEver: Lookup<
  AccountState & Pick<AccountRow, 'bankCode' | 'encryptedNumber' | 'createdAt'>
> = {
  name: 'accounts ever',
  text: `select user_id as key, id, bank_code "bankCode", encrypted_number "encryptedNumber",
           created_at "createdAt", closed_at "closedAt", deleted_at "deletedAt"
         from bank_accounts where user_id = any($1::uuid[])`,
};

/** Those that are not deleted, oldest first. The user's wallet lock guards them. */
export function loadAccounts(db: Queries, userId: string): Promise<AccountRow[]> {
  return db
    .select()
    .from(bankAccounts)
    .where(and(eq(bankAccounts.userId, userId), isNull(bankAccounts.deletedAt)))
    .orderBy(bankAccounts.createdAt, bankAccounts.id);
}

export function isUsable(account: Pick<AccountRow, 'closedAt' | 'deletedAt'>): boolean {
  return !account.closedAt && !account.deletedAt;
}

export function ownAccount<Account extends AccountState>(
  accounts: readonly Account[],
  id: string,
): Account {
  return (
    accounts.find((account) => account.id === id && !account.deletedAt) ??
    refuse('ACCOUNT_NOT_FOUND')
  );
}

export function usableAccount<Account extends AccountState>(
  accounts: readonly Account[],
  id: string,
): Account {
  const account = ownAccount(accounts, id);
  return isUsable(account) ? account : refuse('ACCOUNT_CLOSED');
}

export function updateAccount(books: Books, id: string, change: Partial<AccountRow>): void {
  books.write((db) => db.update(bankAccounts).set(change).where(eq(bankAccounts.id, id)));
}

/** `accounts` is the user's whole list, which decides the default. */
export function toBankAccount(account: AccountRow, accounts: readonly AccountRow[]): BankAccount {
  const usable = accounts.filter(isUsable);
  const byDefault = usable.find(({ preferred }) => preferred) ?? usable[0];
  return {
    ...onWire(account),
    verified: isUsable(account),
    isDefault: account.id === byDefault?.id,
  };
}
