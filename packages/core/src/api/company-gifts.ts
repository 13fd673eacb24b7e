import { z } from 'zod';
import { ROW_OUTCOME_NAMES } from '../company-gifts';
import { LANGUAGES } from '../languages';
import { amountWon, id, idParams, instant, pageOf, pageQuery, personName, text } from './fields';
import type { Refusals, Routes } from './route';

export const companyGiftRefusals = {
  COMPANY_EXISTS: [409, 'A company of this name is already recorded.'],
  OVER_BUDGET: [422, "The list is above the company's budget. Nothing was sent."],
  NOTHING_TO_SEND: [422, 'No row of the list can be sent.'],
  LIST_ALREADY_SENT: [409, 'The list has been confirmed, so it cannot be discarded.'],
  LIST_TOO_LARGE: [413, 'The file is above 20 MB, or too large to unpack.'],
  LIST_TOO_LONG: [413, 'The list has more than 100,000 rows.'],
  LIST_UNREADABLE: [422, 'The file is damaged, locked, or neither CSV nor XLSX.'],
  LIST_OPEN_QUOTE: [422, 'A quotation mark in `row` is never closed.'],
  LIST_NO_HEADER: [422, 'No header names a name, a phone and an amount column.'],
  LIST_MISSING_COLUMN: [422, 'The header in `row` lacks `column`.'],
  LIST_TWO_COLUMNS: [422, 'The header in `row` has two columns that mean the same.'],
  LIST_TWO_SHEETS: [422, 'More than one sheet holds a list.'],
  LIST_NOT_IN_WON: [422, '`row` says that amounts are in another unit than the won.'],
  LIST_EMPTY: [422, 'There is no row under the header.'],
} as const satisfies Refusals;

const company = z.object({
  id,
  name: z.string(),
  bought: z.int().describe('All that the company has paid for'),
  budget: z.int().describe('What it can still gift'),
  createdAt: instant,
});
export type Company = z.infer<typeof company>;

const giftList = z.object({
  id,
  companyId: id,
  occasion: z.string(),
  fileName: z.string(),
  status: z.enum(['Draft', 'Sending', 'Sent']),
  giftCount: z.int().describe('The rows that confirming sends, or sent'),
  amount: z.int().describe('Their total'),
  sentCount: z.int(),
  createdAt: instant,
});
export type GiftList = z.infer<typeof giftList>;

export const ROW_GROUPS = [
  'ready',
  'problem',
  'alreadyGifted',
  'queued',
  'claimed',
  'waiting',
  'returned',
] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];

const giftListDetail = giftList.extend({
  company,
  rowCounts: z.record(z.enum(ROW_GROUPS), z.int()),
  recentlyGifted: z
    .int()
    .describe('In a draft: recipients whom the company gifted lately on another occasion'),
  ignoredColumns: z.array(z.string()),
});
export type GiftListDetail = z.infer<typeof giftListDetail>;

const listRow = z.object({
  row: z.int().describe('As the spreadsheet numbers it'),
  name: z.string(),
  phone: z.string().describe('As typed, if it could not be read'),
  amount: z.int().nullable(),
  typedAmount: z.string(),
  message: z.string(),
  group: z.enum(ROW_GROUPS),
  outcome: z.enum(ROW_OUTCOME_NAMES),
  otherRow: z.int().nullable().describe('The row with the same number'),
});
export type ListRow = z.infer<typeof listRow>;

export const companyGiftRoutes = {
  'GET /operator/companies': {
    summary: 'Companies that send gifts, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(company),
  },
  'POST /operator/companies': {
    summary: 'Records a company. Recipients see its name as the sender.',
    access: 'operator',
    body: z.object({ name: personName }),
    reply: company,
  },
  'GET /operator/companies/:id': {
    summary: 'A company, with its latest occasions and budget payments',
    access: 'operator',
    params: idParams,
    reply: company.extend({
      occasions: z.array(z.string()).describe('Latest first'),
      payments: z.array(z.object({ id, amount: z.int(), note: z.string(), createdAt: instant })),
    }),
  },
  'POST /operator/companies/:id/budget': {
    summary: 'Records that the company has paid for vouchers at face value, once for each key',
    access: 'operator',
    params: idParams,
    body: z.object({ idempotencyKey: id, amount: amountWon, note: text(200).default('') }),
    reply: company,
  },
  'GET /operator/companies/:id/gift-lists': {
    summary: "A company's lists, newest first",
    access: 'operator',
    params: idParams,
    query: pageQuery,
    reply: pageOf(giftList),
  },
  'POST /operator/companies/:id/gift-lists': {
    summary: 'Reads a list of recipients into a draft. Nothing is sent yet.',
    access: 'operator',
    params: idParams,
    query: z.object({
      occasion: personName.describe('A number gets one gift on each occasion of a company'),
    }),
    upload: '`file`: CSV or XLSX, up to 20 MB and 100,000 rows',
    reply: giftListDetail,
  },
  'GET /operator/gift-lists/:id': {
    summary: "A list's totals and progress",
    access: 'operator',
    params: idParams,
    reply: giftListDetail,
  },
  'GET /operator/gift-lists/:id/rows': {
    summary: 'Each row, with its problem or result',
    access: 'operator',
    params: idParams,
    query: z.object({
      group: z.enum(ROW_GROUPS).optional(),
      cursor: z
        .string()
        .regex(/^\d{1,7}$/)
        .optional(),
    }),
    reply: pageOf(listRow),
  },
  'GET /operator/gift-lists/:id/results': {
    summary: 'Every row, with its problem or result',
    access: 'operator',
    params: idParams,
    query: z.object({ language: z.enum(LANGUAGES).default('ko') }),
    download: 'CSV in UTF-8 with a byte order mark',
  },
  'POST /operator/gift-lists/:id/confirm': {
    summary: 'Sets the budget aside and starts sending. A repeat changes nothing.',
    access: 'operator',
    params: idParams,
    body: z.object({ expectedAmount: z.int().min(0).describe('The total that was shown') }),
    reply: giftListDetail,
  },
  'DELETE /operator/gift-lists/:id': {
    summary: 'Discards a draft',
    access: 'operator',
    params: idParams,
  },
} as const satisfies Routes;
