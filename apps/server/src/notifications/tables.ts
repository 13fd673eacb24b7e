import type { Announcement, Notification } from '@voucher/core/api';
import { bigint, boolean, index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { sessions } from '../sign-in/tables';

/** The inbox. */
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
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.createdAt, t.id)],
);

/** Notifications that commit together share a row, so that pushing them costs no write for each. */
export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    notificationIds: uuid().array().notNull(),
    /** False for payment alerts. */
    canWait: boolean().notNull(),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.canWait, t.dueAt)],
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

/** Requests to Expo whose receipts are still to be read. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tickets: json().$type<[id: string, token: string][]>().notNull(),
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
