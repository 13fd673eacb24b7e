import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, won } from '../platform/columns';
import { users } from '../sign-in/tables';

export const gifts = pgTable(
  'gifts',
  {
    id: uuid().primaryKey(),
    senderId: uuid().references(() => users.id),
    companyId: uuid(),
    senderName: text().notNull(),
    /** The sender's device, for the fraud rule. */
    deviceId: uuid(),
    recipientPhone: text().notNull(),
    recipientName: text().notNull(),
    recipientUserId: uuid().references(() => users.id),
    amount: won().notNull(),
    message: text().notNull(),
    /** A Sent gift reads as Expired from `expiresAt` until it is Returned. */
    status: text().$type<'Held' | 'Sent' | 'Claimed' | 'Returned'>().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    claimedAt: instant(),
  },
  (t) => [
    index().on(t.senderId, t.createdAt, t.id),
    index().on(t.recipientUserId, t.claimedAt, t.id),
    index()
      .on(t.recipientPhone)
      .where(sql`${t.status} = 'Sent'`),
    index()
      .on(t.expiresAt)
      .where(sql`${t.status} = 'Sent'`),
    check('gifts_one_sender', sql`(${t.senderId} is null) <> (${t.companyId} is null)`),
  ],
);
