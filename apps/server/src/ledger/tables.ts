import type { LotKind } from '@voucher/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, won } from '../platform/columns';
import { users } from '../sign-in/tables';

/** The row that every money operation locks. It also holds what must be decided under that lock. */
export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    balance: won().notNull().default(0),
    fdsHold: boolean().notNull().default(false),
    /** When an operator last reviewed this user's activity. */
    reviewedAt: instant(),
    wrongTries: integer().notNull().default(0),
    lockedUntil: instant(),
    passwordResetAt: instant(),
  },
  (t) => [check('wallets_not_negative', sql`${t.balance} >= 0`)],
);

export const lots = pgTable(
  'lots',
  {
    /** The id of its top-up or gift. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<LotKind>().notNull(),
    face: won().notNull(),
    used: won().notNull().default(0),
    reserved: won().notNull().default(0),
    refunded: won().notNull().default(0),
    /** The index reads this column, so that a payment that leaves something touches no index. */
    open: boolean()
      .notNull()
      .generatedAlwaysAs(sql`used + refunded < face`),
    createdAt: instant().notNull(),
  },
  (t) => [
    index()
      .on(t.userId)
      .where(sql`${t.open}`),
    check(
      'lots_within_face',
      sql`${t.reserved} between 0 and ${t.used} and ${t.refunded} >= 0 and ${t.used} + ${t.refunded} <= ${t.face}`,
    ),
    check('lots_gifts_stay_vouchers', sql`${t.kind} = 'topUp' or ${t.refunded} = 0`),
  ],
);

/**
 * What the scheme owes is positive, and where the money came from is negative.
 * - `wallet`: a user's spendable vouchers, by lot.
 * - `reserved`: a held action or an unclaimed gift. Its owner is the user or company that paid.
 * - `merchant`: sales not yet settled.
 * - `company`: a company's gift budget.
 * - `payout`: owed to a bank account, and not yet taken by the bank.
 * - `fees`: what the scheme kept from settlements.
 * - `bank`: money moved through the bank gateway.
 * - `discount`: the scheme's subsidy on top-ups.
 * - `companyPayments`: what companies paid for their budgets.
 */
export type Account =
  | 'wallet'
  | 'reserved'
  | 'merchant'
  | 'company'
  | 'payout'
  | 'fees'
  | 'bank'
  | 'discount'
  | 'companyPayments';

export type Movement =
  | 'topUp'
  | 'cancelTopUp'
  | 'refund'
  | 'payOut'
  | 'pay'
  | 'holdPayment'
  | 'approvePayment'
  | 'declinePayment'
  | 'cancelPayment'
  | 'sendGift'
  | 'claimGift'
  | 'returnGift'
  | 'buyBudget'
  | 'settle';

/** Append-only. The key lets a record make each movement once. */
export const entries = pgTable(
  'entries',
  {
    recordId: uuid().notNull(),
    movement: text().$type<Movement>().notNull(),
    line: smallint().notNull(),
    account: text().$type<Account>().notNull(),
    ownerId: uuid(),
    lotId: uuid(),
    amount: won().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.recordId, t.movement, t.line] }),
    index()
      .on(t.ownerId)
      .where(sql`${t.account} = 'company'`),
    index()
      .on(t.lotId)
      .where(sql`${t.lotId} is not null`),
  ],
);
