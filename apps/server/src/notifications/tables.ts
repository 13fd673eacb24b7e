import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

/** The inbox, and the outbox for push. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    type: text().$type<'Payment' | 'Notice' | 'Promo'>().notNull(),
    bodyKo: text().notNull(),
    bodyEn: text().notNull(),
    /** What a tap opens. */
    subject: text().$type<'payment' | 'topUp' | 'gift' | 'sale' | 'settlement' | 'application'>(),
    subjectId: uuid(),
    read: boolean().notNull().default(false),
    pushDueAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.createdAt, t.id),
    index()
      .on(t.pushDueAt)
      .where(sql`${t.pushDueAt} is not null`),
  ],
);
