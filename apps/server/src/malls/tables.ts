import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { merchants } from '../merchants/tables';
import { instant, won } from '../platform/columns';

/** A mall has its merchant's id, and its address is in the merchant's row. */
export const malls = pgTable(
  'malls',
  {
    id: uuid()
      .primaryKey()
      .references(() => merchants.id),
    keyFingerprint: text().notNull().unique(),
    keyIssuedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.createdAt, t.id)],
);

export const paymentRequests = pgTable(
  'payment_requests',
  {
    /** Wholly random: whoever knows it can read the order's title. */
    id: uuid().primaryKey(),
    merchantId: uuid().notNull(),
    orderId: text().notNull(),
    title: text().notNull(),
    price: won().notNull(),
    expiresAt: instant().notNull(),
    /** Set before the mall is told Expired, so that a payment already on its way cannot follow. */
    closed: boolean().notNull().default(false),
    paymentId: uuid(),
  },
  (t) => [uniqueIndex().on(t.merchantId, t.orderId)],
);
