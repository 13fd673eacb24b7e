import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bankAccounts } from '../bank-accounts/tables';
import type { TransferRefusal } from '../gateways/bank';
import { instant, won } from '../platform/columns';
import { users } from '../sign-in/tables';

/** One instruction to the bank. It is committed before the bank hears of it, and is its own queue. */
export const transfers = pgTable(
  'transfers',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    direction: text().$type<'withdraw' | 'deposit'>().notNull(),
    /** The top-up that a withdrawal pays for, or the payout that a deposit delivers. */
    recordId: uuid().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => bankAccounts.id),
    amount: won().notNull(),
    status: text().$type<'Pending' | 'Done' | 'Refused'>().notNull(),
    refusal: text().$type<TransferRefusal>(),
    attempts: integer().notNull().default(0),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.recordId),
    index()
      .on(t.accountId)
      .where(sql`${t.status} = 'Pending'`),
    index()
      .on(t.dueAt)
      .where(sql`${t.status} = 'Pending'`),
  ],
);

/** Money owed to a user's bank account. */
export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<'cancel' | 'refund' | 'settlement'>().notNull(),
    /** The top-up or settlement that it pays. */
    sourceId: uuid().notNull(),
    accountId: uuid().references(() => bankAccounts.id),
    /** The vouchers given up for it, at face value. */
    faceAmount: won().notNull(),
    amount: won().notNull(),
    status: text().$type<'Sending' | 'Paid' | 'NeedsAccount'>().notNull(),
    /** Why the bank refused its last transfer, while it waits for another account. */
    refusal: text().$type<TransferRefusal>(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (t) => [index().on(t.userId, t.createdAt, t.id), index().on(t.sourceId)],
);
