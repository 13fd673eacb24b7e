import type { ReturnReason } from '@voucher/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, won } from '../platform/columns';
import { users } from '../sign-in/tables';

/** A gift's status changes only under the lock on its recipient's number. */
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
    returnReason: text().$type<ReturnReason>(),
    /** The recipient has closed its card on Home. */
    dismissed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    claimedAt: instant(),
    returnedAt: instant(),
  },
  (t) => [
    index().on(t.senderId, t.createdAt, t.id),
    index().on(t.recipientUserId, t.claimedAt, t.id),
    index()
      .on(t.companyId)
      .where(sql`${t.companyId} is not null`),
    index()
      .on(t.recipientPhone)
      .where(sql`${t.status} = 'Sent'`),
    index()
      .on(t.expiresAt)
      .where(sql`${t.status} = 'Sent'`),
    check('gifts_one_sender', sql`(${t.senderId} is null) <> (${t.companyId} is null)`),
  ],
);

export type GiftRow = typeof gifts.$inferSelect;

/** The SMS outbox: gifts whose recipients have still to be told. */
export const giftTexts = pgTable(
  'gift_texts',
  {
    giftId: uuid().primaryKey(),
    tries: integer().notNull().default(0),
    dueAt: instant().notNull(),
  },
  (t) => [index().on(t.dueAt)],
);
