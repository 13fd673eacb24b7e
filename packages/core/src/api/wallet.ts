import { z } from 'zod';
import { id, instant, month, pageOf, pageQuery } from './fields';
import { PAYMENT_CHANNELS } from './payments';
import type { Routes } from './route';

const HISTORY_TYPES = ['TopUp', 'Payment', 'Gift', 'Refund'] as const;
const HISTORY_PLACES = ['Online', 'Offline'] as const;

const wallet = z.object({
  userId: id,
  balance: z.int(),
  giftReceivedUnspent: z
    .int()
    .describe('The part of the balance that was received, and cannot be gifted or refunded'),
  monthTopUp: z.int(),
  monthlyLimit: z.int(),
  discountRate: z.number().describe('What a top-up made now would get, as a fraction'),
  fdsHold: z.boolean(),
});
export type Wallet = z.infer<typeof wallet>;

const historyItem = z.object({
  id,
  type: z.enum(HISTORY_TYPES),
  kind: z.enum(['topUp', 'payment', 'giftSent', 'giftReceived', 'cancel', 'refund']),
  recordId: id.describe('The top-up, payment or gift to open. For a cancel or refund, its top-up.'),
  counterparty: z.string().describe("The shop's or person's name, or the account's mask"),
  bankCode: z.string().nullable(),
  channel: z.enum(PAYMENT_CHANNELS).nullable(),
  amount: z.int().describe('In vouchers, at face value'),
  bankAmount: z.int().nullable().describe('What the bank charged or pays out'),
  status: z
    .enum([
      'Pending',
      'Held',
      'Completed',
      'Failed',
      'Cancelled',
      'Refunded',
      'Approved',
      'Declined',
      'Sent',
      'Claimed',
      'Expired',
      'Returned',
      'Sending',
      'Paid',
      'NeedsAccount',
    ])
    .describe("The record's status. For a cancel or refund, its payout's."),
  createdAt: instant,
});
export type HistoryItem = z.infer<typeof historyItem>;

export const walletRoutes = {
  'GET /wallet': { summary: "The balance and this month's top-ups", access: 'user', reply: wallet },
  'GET /history': {
    summary: 'Top-ups, payments, gifts and refunds, newest first. A place selects payments only.',
    access: 'user',
    query: pageQuery.extend({
      type: z.enum(HISTORY_TYPES).optional(),
      place: z.enum(HISTORY_PLACES).optional(),
      month: month.optional(),
    }),
    reply: pageOf(historyItem),
  },
} as const satisfies Routes;
