import type { RowProblem } from '@voucher/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, won } from '../platform/columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  nameKey: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const budgetPayments = pgTable(
  'budget_payments',
  {
    id: uuid().primaryKey(),
    idempotencyKey: uuid().notNull().unique(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    amount: won().notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.companyId, t.createdAt)],
);

export const giftLists = pgTable(
  'gift_lists',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    occasion: text().notNull(),
    occasionKey: text().notNull(),
    fileName: text().notNull(),
    ignoredColumns: jsonb().$type<string[]>().notNull(),
    /** Nobody sees a list while it is Reading, since only some of its rows are stored. */
    status: text().$type<'Reading' | 'Draft' | 'Sending' | 'Sent'>().notNull(),
    giftCount: integer().notNull().default(0),
    amount: won().notNull().default(0),
    /** These three commit with the gifts that they count, so a crash loses no place. */
    sentThroughRow: integer().notNull().default(0),
    sentCount: integer().notNull().default(0),
    sentAmount: won().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.companyId, t.createdAt, t.id),
    index()
      .on(t.status, t.createdAt)
      .where(sql`${t.status} <> 'Sent'`),
  ],
);

export const giftListRows = pgTable(
  'gift_list_rows',
  {
    listId: uuid()
      .notNull()
      .references(() => giftLists.id, { onDelete: 'cascade' }),
    row: integer().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    amount: won(),
    typedAmount: text().notNull(),
    message: text().notNull(),
    problem: text().$type<RowProblem>(),
    otherRow: integer(),
    alreadyGifted: boolean().notNull().default(false),
    /** Chosen in advance, so that the database would refuse a second gift for the row. */
    giftId: uuid().notNull(),
  },
  (t) => [primaryKey({ columns: [t.listId, t.row] })],
);

/** The one gift that a number has on an occasion. Another may replace it only once it is Returned. */
export const occasionGifts = pgTable(
  'occasion_gifts',
  {
    phone: text().notNull(),
    companyId: uuid().notNull(),
    occasionKey: text().notNull(),
    giftId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.phone, t.companyId, t.occasionKey] })],
);
