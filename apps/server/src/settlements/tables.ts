import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { merchants } from '../merchants/tables';
import { instant, won } from '../platform/columns';

/** Its status is its payout's. */
export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    paymentCount: integer().notNull(),
    grossSales: won().notNull(),
    fees: won().notNull(),
    netPaid: won().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.merchantId, t.createdAt, t.id),
    index().on(t.createdAt, t.id),
    check(
      'settlements_add_up',
      sql`${t.fees} >= 0 and ${t.netPaid} > 0 and ${t.fees} + ${t.netPaid} = ${t.grossSales}`,
    ),
  ],
);
