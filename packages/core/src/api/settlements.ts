import { z } from 'zod';
import { day, id, idParams, instant, pageOf, pageQuery } from './fields';
import { merchant, sale } from './merchant-records';
import type { Refusals, Routes } from './route';

export const settlementRefusals = {} as const satisfies Refusals;

export const settlement = z.object({
  id,
  merchantId: id,
  merchantName: z.string(),
  periodStart: day,
  periodEnd: day.describe('The last day with a payment in it'),
  paymentCount: z.int(),
  grossSales: z.int(),
  fees: z.int(),
  netPaid: z.int(),
  status: z.enum(['Scheduled', 'Paid']),
  needsAccount: z.boolean().describe('It waits for the owner to pick a payout account'),
  account: z.object({ bankCode: z.string(), maskedNumber: z.string() }).nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
});
export type Settlement = z.infer<typeof settlement>;

const totals = z.object({ merchantCount: z.int(), paymentCount: z.int(), grossSales: z.int() });

const settlementRun = totals.extend({ fees: z.int(), netPaid: z.int() });
export type SettlementRun = z.infer<typeof settlementRun>;

export const settlementRoutes = {
  'GET /me/merchants/:id/settlements': {
    summary: "The shop's settlements, newest first, for its owner",
    access: 'user',
    params: idParams,
    query: pageQuery,
    reply: pageOf(settlement),
  },
  'PUT /me/merchants/:id/payout-account': {
    summary: "Picks one of the owner's accounts for payouts, and sends those that wait for one",
    access: 'user',
    params: idParams,
    body: z.object({ accountId: id }),
    reply: merchant,
  },
  'GET /settlements/:id': {
    summary: 'One settlement',
    access: 'user',
    params: idParams,
    reply: settlement,
  },
  'GET /settlements/:id/sales': {
    summary: "A settlement's payments, newest first",
    access: 'user',
    params: idParams,
    query: pageQuery,
    reply: pageOf(sale),
  },
  'GET /operator/settlements': {
    summary: 'All settlements, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(settlement),
  },
  'GET /operator/settlements/due': {
    summary: 'What a run would settle now',
    access: 'operator',
    reply: totals,
  },
  'POST /operator/settlement-runs': {
    summary: 'Settles all finished days. It is safe to repeat: a payment is settled once.',
    access: 'operator',
    reply: settlementRun,
  },
} as const satisfies Routes;
