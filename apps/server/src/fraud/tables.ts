import type { FraudRule } from '@voucher/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../sign-in/tables';

/** The operator's queue. */
export const holds = pgTable(
  'holds',
  {
    /** The id of the held top-up, payment or gift. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rule: text().$type<FraudRule>().notNull(),
    createdAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (t) => [
    index()
      .on(t.createdAt, t.id)
      .where(sql`${t.reviewedAt} is null`),
  ],
);
