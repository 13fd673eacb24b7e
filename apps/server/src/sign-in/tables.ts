import type { Language } from '@voucher/core';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    phone: text().notNull().unique(),
    /** Null until sign-up is finished; only then does the number count as registered. */
    name: text(),
    birthDate: date(),
    language: text().$type<Language>().notNull(),
    passwordHash: text(),
    createdAt: instant().notNull(),
  },
  (t) => [
    // The back office's search, which ignores spaces and case.
    index('users_name_search_index').on(sql`lower(replace(${t.name}, ' ', ''))`, t.createdAt, t.id),
  ],
);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    secretHash: text(),
    /** The fraud rules treat the device as new until then. Null until it is first enrolled. */
    newUntil: instant(),
    /** Set once the device is enrolled. */
    passwordVerifier: text(),
    patternVerifier: text(),
    biometricVerifier: text(),
    createdAt: instant().notNull(),
  },
  (t) => [uniqueIndex().on(t.userId, t.secretHash)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id),
    /** Counts the refresh token's rotations. */
    generation: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.deviceId), index().on(t.expiresAt)],
);

export const smsCodes = pgTable('sms_codes', {
  phone: text().primaryKey(),
  codeHash: text().notNull(),
  language: text().$type<Language>().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
