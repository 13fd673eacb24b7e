import type { Payment } from '@voucher/core/api';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, won } from '../platform/columns';

/** No foreign keys: each would make all of a busy shop's payments share a lock on its row. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    merchantId: uuid().notNull(),
    channel: text().$type<Payment['channel']>().notNull(),
    amount: won().notNull(),
    promoDiscount: won().notNull(),
    fromGifts: won().notNull(),
    status: text().$type<Payment['status']>().notNull(),
    idempotencyKey: uuid().notNull(),
    settlementId: uuid(),
    createdAt: instant().notNull(),
    approvedAt: instant(),
    endedAt: instant(),
  },
  (t) => [
    index().on(t.userId, t.createdAt, t.id),
    index().on(t.merchantId, t.approvedAt, t.id),
    // Finds both a settlement's payments and, under null, those still to settle.
    index().on(t.settlementId, t.merchantId),
    index()
      .on(t.createdAt)
      .where(sql`${t.status} = 'Held'`),
    check('payments_amounts', sql`${t.amount} > 0 and ${t.promoDiscount} >= 0`),
  ],
);
