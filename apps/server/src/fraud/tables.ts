import type { FraudRule } from '@voucher/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../sign-in/tables';

/** The operator's queue. A hold changes only under its user's wallet lock. */
export const holds = pgTable(
  'holds',
  {
    /** The id of the held top-up, payment or gift. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rule: text().$type<FraudRule>().notNull(),
    state: text().$type<'waiting' | 'kept' | 'closed'>().notNull().default('waiting'),
    decision: text().$type<'release' | 'reject'>(),
    operatorName: text(),
    note: text(),
    createdAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (t) => [index().on(t.state, t.createdAt, t.id)],
);
