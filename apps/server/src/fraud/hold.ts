import type { FraudRule, Refusal } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { wallets } from '../ledger/tables';
import type { Books, LockedWallet } from '../platform/operation';
import { holds } from './tables';

export function checkNotUnderReview(wallet: LockedWallet): Refusal | null {
  return wallet.fdsHold ? { code: 'UNDER_REVIEW' } : null;
}

/** Puts a held top-up, payment or gift in the operator's queue, and stops the user's next ones. */
export function holdForReview(
  books: Books,
  userId: string,
  recordId: string,
  rule: FraudRule,
): void {
  books.insert(holds, { id: recordId, userId, rule, createdAt: books.now });
  books.write((db) => db.update(wallets).set({ fdsHold: true }).where(eq(wallets.userId, userId)));
}
