import { MERCHANT_CATEGORIES, type Benefit, type MerchantCategory } from '@voucher/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bankAccounts } from '../bank-accounts/tables';
import { instant } from '../platform/columns';
import { users } from '../sign-in/tables';

export const merchants = pgTable(
  'merchants',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    merchantCode: text().notNull().unique(),
    name: text().notNull(),
    bizRegNo: text().notNull(),
    category: text().$type<MerchantCategory>().notNull(),
    province: text().notNull(),
    district: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    hours: text().notNull().default(''),
    phone: text().notNull().default(''),
    description: text().notNull().default(''),
    online: boolean().notNull().default(false),
    mallUrl: text(),
    status: text().$type<'Pending' | 'Approved' | 'Rejected' | 'Suspended'>().notNull(),
    rejectReason: text(),
    suspendReason: text(),
    payoutAccountId: uuid().references(() => bankAccounts.id),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.ownerId),
    index().on(t.createdAt, t.id),
    index().on(t.status, t.createdAt, t.id),
    index('merchants_biz_reg_no_search_index').on(t.bizRegNo),
    index('merchants_name_prefix_index').on(t.name.op('text_pattern_ops')),
    uniqueIndex()
      .on(t.bizRegNo)
      .where(sql`${t.status} <> 'Rejected'`),
    index()
      .on(t.province, t.district, t.name, t.id)
      .where(sql`${t.status} = 'Approved'`),
    // At Korea's latitude a degree of longitude is 0.81 of a degree of latitude.
    index('merchants_position_index')
      .using('gist', sql`point(${t.lng} * 0.81, ${t.lat})`)
      .where(sql`${t.status} = 'Approved'`),
    // A search for a rare category would otherwise pass every nearer shop.
    ...MERCHANT_CATEGORIES.map((category) =>
      index(`merchants_${category}_position_index`)
        .using('gist', sql`point(${t.lng} * 0.81, ${t.lat})`)
        .where(sql`${t.status} = 'Approved' and ${t.category} = '${sql.raw(category)}'`),
    ),
  ],
);

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** In the database, so that any server can read them. */
export const licences = pgTable('licences', {
  merchantId: uuid()
    .primaryKey()
    .references(() => merchants.id),
  mediaType: text().notNull(),
  content: bytes().notNull(),
});

/** The owner has a row too. */
export const employees = pgTable(
  'employees',
  {
    id: uuid().primaryKey(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    userId: uuid().references(() => users.id),
    phone: text().notNull(),
    role: text().$type<'Owner' | 'Staff'>().notNull(),
    status: text().$type<'Invited' | 'Active' | 'Removed'>().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex()
      .on(t.merchantId, t.phone)
      .where(sql`${t.status} <> 'Removed'`),
    index().on(t.userId),
    index().on(t.phone),
  ],
);

export const promotions = pgTable(
  'promotions',
  {
    id: uuid().primaryKey(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    title: text().notNull(),
    benefitType: text().$type<Benefit['benefitType']>().notNull(),
    value: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (t) => [index().on(t.merchantId, t.endsAt)],
);
