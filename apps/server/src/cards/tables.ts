import type { DeclineReason } from '@voucher/core/api';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../sign-in/tables';

/** The number itself is kept nowhere. */
export const cards = pgTable(
  'cards',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    maskedPan: text().notNull(),
    fingerprint: text().notNull().unique(),
    active: boolean().notNull(),
    registeredAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/**
 * The answer to each of the network's transactions. Its id is not a key of one user's: a repeat
 * must find it after the card was deleted or moved, and a reversal names no card.
 */
export const cardTransactions = pgTable(
  'card_transactions',
  {
    id: uuid().primaryKey(),
    /** Of the message's contents; null where the reversal came first. */
    fingerprint: text(),
    paymentId: uuid(),
    declineReason: text().$type<DeclineReason>(),
    createdAt: instant().notNull(),
  },
  (t) => [
    check(
      'card_transactions_answer',
      sql`(${t.paymentId} is null) <> (${t.declineReason} is null)`,
    ),
  ],
);
