import type { Refusal } from '@voucher/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import type { Mode } from './config';

/** One row: the scheme's central settings. */
export const settings = pgTable(
  'settings',
  {
    only: boolean().primaryKey().default(true),
    mode: text().$type<Mode>().notNull(),
    /** Shows that a server has the key with which this database's secrets were made. */
    keyCheck: text().notNull(),
    discountRateBps: integer().notNull().default(1000),
    feeRateBps: integer().notNull().default(0),
  },
  (t) => [
    check('settings_one_row', sql`${t.only}`),
    check(
      'settings_rates',
      sql`${t.discountRateBps} between 0 and 9999 and ${t.feeRateBps} between 0 and 9999`,
    ),
  ],
);

/** A key with neither a record nor a refusal was closed unused. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: uuid().notNull(),
    fingerprint: text(),
    recordId: uuid(),
    refusal: jsonb().$type<Refusal>(),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] })],
);

export const attempts = pgTable(
  'attempts',
  { subject: text().primaryKey(), count: integer().notNull(), windowEndsAt: instant().notNull() },
  (t) => [index().on(t.windowEndsAt)],
);
