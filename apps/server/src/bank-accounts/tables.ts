import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../sign-in/tables';

/** A deleted account keeps its row, since history shows its mask. */
export const bankAccounts = pgTable(
  'bank_accounts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    bankCode: text().notNull(),
    encryptedNumber: text().notNull(),
    /** `keys.fingerprint('accountNumber', digits)` */
    numberFingerprint: text().notNull(),
    maskedNumber: text().notNull(),
    holderName: text().notNull(),
    nickname: text(),
    /** The user picked it as their default. */
    preferred: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When the bank told us that it is closed. */
    closedAt: instant(),
    deletedAt: instant(),
  },
  (t) => [
    index().on(t.userId, t.createdAt),
    uniqueIndex()
      .on(t.userId, t.bankCode, t.numberFingerprint)
      .where(sql`${t.deletedAt} is null`),
  ],
);
