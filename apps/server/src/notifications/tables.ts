import type { Announcement, Notification } from '@voucher/core/api';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { sessions } from '../sign-in/tables';

/** The inbox, and the outbox for push. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    type: text().$type<Notification['type']>().notNull(),
    bodyKo: text().notNull(),
    bodyEn: text().notNull(),
    /** What a tap opens. */
    subject: text().$type<NonNullable<Notification['subject']>>(),
    subjectId: uuid(),
    read: boolean().notNull().default(false),
    pushDueAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.createdAt, t.id),
    index('notifications_outbox_index')
      .on(sql`(${t.type} <> 'Payment')`, t.pushDueAt)
      .where(sql`${t.pushDueAt} is not null`),
  ],
);

/** A token ends with its session, so a signed-out phone gets no alerts. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (t) => [index().on(t.userId), index().on(t.sessionId)],
);

/** The users who have turned promotion pushes on, and when they did. */
export const promoConsents = pgTable('promo_consents', {
  userId: uuid().primaryKey(),
  createdAt: instant().notNull(),
});

/** Pushes whose receipts are still to be read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    token: text().notNull(),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.dueAt)],
);

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey(),
    type: text().$type<Announcement['type']>().notNull(),
    bodyKo: text().notNull(),
    bodyEn: text().notNull(),
    /** Inboxes are filled in the order of user ids, and have been up to this one. */
    lastUserId: uuid().notNull(),
    recipients: integer().notNull().default(0),
    createdAt: instant().notNull(),
    finishedAt: instant(),
  },
  (t) => [index().on(t.createdAt, t.id)],
);
