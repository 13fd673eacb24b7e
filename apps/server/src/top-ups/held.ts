import { namesMatch } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { isUsable, type AccountRow } from '../bank-accounts/records';
import { bankAccounts } from '../bank-accounts/tables';
import type { Books, Reader } from '../platform/operation';
import { found } from '../platform/refused';
import { users } from '../sign-in/tables';
import { orderCharge } from './buy';
import { concludeTopUp } from './conclude';
import { updateTopUp, type TopUpRow } from './records';
import { topUps } from './tables';

/** The halves of a fraud review, which runs them under the user's wallet lock. */

export interface HeldTopUp {
  topUp: TopUpRow;
  account: AccountRow;
  userName: string | null;
}

export async function loadHeldTopUp({ db }: Reader, id: string): Promise<HeldTopUp> {
  const [held] = await db
    .select({ topUp: topUps, account: bankAccounts, userName: users.name })
    .from(topUps)
    .innerJoin(bankAccounts, eq(bankAccounts.id, topUps.accountId))
    .innerJoin(users, eq(users.id, topUps.userId))
    .where(eq(topUps.id, id));
  return found(held);
}

/** Charges the bank at the rate that the user saw, unless the account has stopped being theirs to use. */
export function releaseHeldTopUp(books: Books, { topUp, account, userName }: HeldTopUp): void {
  if (topUp.status !== 'Held') return;
  if (!isUsable(account)) return concludeTopUp(books, topUp, 'closedAccount');
  if (!namesMatch(account.holderName, userName ?? ''))
    return concludeTopUp(books, topUp, 'holderMismatch');
  updateTopUp(books, topUp.id, { status: 'Pending' });
  orderCharge(books, topUp, 'job');
}

export function rejectHeldTopUp(books: Books, { topUp }: HeldTopUp): void {
  if (topUp.status === 'Held') concludeTopUp(books, topUp, 'rejected');
}
