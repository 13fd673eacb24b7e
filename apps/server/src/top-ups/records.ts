import {
  bpsToFraction,
  cancelDeadline,
  leftIn,
  openAction,
  spendingToOpenRefund,
  type Lot,
} from '@voucher/core';
import type { TopUp } from '@voucher/core/api';
import { and, eq } from 'drizzle-orm';
import { isUsable, type AccountRow } from '../bank-accounts/records';
import { bankAccounts } from '../bank-accounts/tables';
import { loadLots } from '../ledger/reads';
import { lots } from '../ledger/tables';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import type { Books } from '../platform/operation';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { readPayouts } from '../transfers/payouts';
import { payouts } from '../transfers/tables';
import { topUps } from './tables';

export type TopUpRow = typeof topUps.$inferSelect;

export interface StoredTopUp {
  topUp: TopUpRow;
  account: AccountRow;
  /** Null until the bank has paid. */
  lot: Lot | null;
}

export async function loadTopUp(db: Queries, userId: string, id: string): Promise<StoredTopUp> {
  const [stored] = await db
    .select({ topUp: topUps, account: bankAccounts, lot: lots })
    .from(topUps)
    .innerJoin(bankAccounts, eq(bankAccounts.id, topUps.accountId))
    .leftJoin(lots, eq(lots.id, topUps.id))
    .where(and(eq(topUps.id, id), eq(topUps.userId, userId)));
  return found(stored);
}

export function updateTopUp(books: Books, id: string, change: Partial<TopUpRow>): void {
  books.write((db) => db.update(topUps).set(change).where(eq(topUps.id, id)));
}

export async function readTopUp(context: Context, userId: string, id: string): Promise<TopUp> {
  const { db, clock } = context;
  const [{ topUp, account, lot }, walletLots] = await Promise.all([
    loadTopUp(db, userId, id),
    loadLots(context, userId),
  ]);
  const { discountRateBps, ...fields } = onWire(topUp);
  const action = lot && openAction(lot, discountRateBps, clock.now());
  return {
    ...fields,
    // Picked by hand: a held top-up goes out inside a refusal, where no schema drops the secrets.
    account: { id: account.id, bankCode: account.bankCode, maskedNumber: account.maskedNumber },
    discountRate: bpsToFraction(discountRateBps),
    usedAmount: lot?.used ?? 0,
    reservedAmount: lot?.reserved ?? 0,
    refundedAmount: lot?.refunded ?? 0,
    leftAmount: lot ? leftIn(lot) : 0,
    cancelDeadline: lot && cancelDeadline(lot.createdAt).toISOString(),
    action,
    actionAccountId: action && isUsable(account) ? account.id : null,
    spendingToRefund: lot && spendingToOpenRefund(lot, walletLots),
    payouts: lot?.refunded ? await readPayouts(db, eq(payouts.sourceId, id)) : [],
  };
}
