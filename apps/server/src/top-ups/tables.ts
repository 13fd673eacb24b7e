import type { TopUp } from '@voucher/core/api';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bankAccounts } from '../bank-accounts/tables';
import { instant, won } from '../platform/columns';
import { users } from '../sign-in/tables';

/** What has been used of a top-up is in its lot, which has the same id. */
export const topUps = pgTable(
  'top_ups',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => bankAccounts.id),
    faceAmount: won().notNull(),
    discountRateBps: integer().notNull(),
    chargedAmount: won().notNull(),
    status: text()
      .$type<'Pending' | 'Held' | 'Completed' | 'Failed' | 'Cancelled' | 'Refunded'>()
      .notNull(),
    failureReason: text().$type<TopUp['failureReason']>(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (t) => [index().on(t.userId, t.createdAt, t.id)],
);
