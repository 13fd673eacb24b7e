import {
  bpsToFraction,
  cancelDeadline,
  leftIn,
  openAction,
  spendingToOpenRefund,
  type Lot,
} from '@voucher/core';
import type { TopUp } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { isUsable, type AccountRow } from '../bank-accounts/records';
import { loadLots } from '../ledger/reads';
import { bulkWrite } from '../platform/bulk-write';
import type { Context } from '../platform/context';
import type { Lookup } from '../platform/lookups';
import type { Books, Reader } from '../platform/operation';
import { found } from '../platform/refused';
import { onWire } from '../platform/wire';
import { readPayouts } from '../transfers/payouts';
import { payouts } from '../transfers/tables';
import type { topUps } from './tables';

export type TopUpRow = typeof topUps.$inferSelect;

type TopUpChange = Pick<TopUpRow, 'status'> &
  Partial<Pick<TopUpRow, 'failureReason' | 'completedAt'>>;
type AccountFacts = Pick<AccountRow, 'bankCode' | 'maskedNumber' | 'closedAt' | 'deletedAt'>;

export interface StoredTopUp {
  topUp: TopUpRow;
  account: AccountFacts & { id: string };
  /** Null until the bank has paid. */
  lot: Lot | null;
}

const storedTopUps: Lookup<
  TopUpRow & AccountFacts & Pick<Lot, 'used' | 'reserved' | 'refunded'> & { key: string }
> = {
  name: 'top-ups',
  text: `select t.id as key, t.id, t.user_id "userId", account_id "accountId", face_amount "faceAmount",
           discount_rate_bps "discountRateBps", charged_amount "chargedAmount", status,
           failure_reason "failureReason", t.created_at "createdAt", completed_at "completedAt",
           bank_code "bankCode", masked_number "maskedNumber", closed_at "closedAt", deleted_at "deletedAt",
           used, reserved, refunded
         from top_ups t join bank_accounts a on a.id = account_id left join lots on lots.id = t.id
         where t.id = any($1::uuid[])`,
};

export async function loadTopUp(
  { find }: Pick<Reader, 'find'>,
  userId: string,
  id: string,
): Promise<StoredTopUp> {
  const row = found((await find(storedTopUps, id)).find((each) => each.userId === userId));
  const { key, bankCode, maskedNumber, closedAt, deletedAt, used, reserved, refunded, ...topUp } =
    row;
  const { accountId, faceAmount: face, completedAt: createdAt } = topUp;
  return {
    topUp,
    account: { id: accountId, bankCode, maskedNumber, closedAt, deletedAt },
    lot: createdAt && { id, kind: 'topUp', face, used, reserved, refunded, createdAt },
  };
}

const updateTopUps = bulkWrite<TopUpChange & { id: string }>(
  'update top-ups',
  { id: 'uuid', status: 'text', failureReason: 'text', completedAt: 'timestamptz' },
  (given) => `update top_ups set status = given.status, failure_reason = "failureReason",
       completed_at = coalesce("completedAt", completed_at)
     from ${given} where top_ups.id = given.id`,
);

export function updateTopUp(books: Books, id: string, change: TopUpChange): void {
  books.writeBulk(updateTopUps, { id, ...change });
}

export async function readTopUp(context: Context, userId: string, id: string): Promise<TopUp> {
  const { db, clock } = context;
  const [{ topUp, account, lot }, walletLots] = await Promise.all([
    loadTopUp(context, userId, id),
    loadLots(context, userId),
  ]);
  const { discountRateBps, ...fields } = onWire(topUp);
  const action = lot && openAction(lot, discountRateBps, clock.now());
  return {
    ...fields,
    // Picked by hand: a pending or held top-up goes out where no schema drops other fields.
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
