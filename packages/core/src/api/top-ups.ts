import { z } from 'zod';
import { TOP_UP_ACTIONS } from '../refund-policy';
import { accountLabel } from './bank-accounts';
import { amountWon, id, idParams, instant, moneyCall, pageOf, pageQuery } from './fields';
import type { Refusals, Routes } from './route';

export const topUpRefusals = {
  TOP_UP_AMOUNT: [422, 'A top-up is 10,000 to 500,000 won, in steps of 10,000.'],
  MONTHLY_LIMIT: [422, "This would pass the month's top-up limit."],
  CANCEL_NOT_ALLOWED: [409, 'Only an unused top-up can be cancelled, within 7 days.'],
  REFUND_NOT_ALLOWED: [409, 'A refund needs 60% of the top-up used, and something left.'],
  PAYOUT_ACCOUNT_NEEDED: [
    422,
    'The account that paid is deleted or closed. Name another in accountId.',
  ],
  PAYOUT_ACCOUNT_FIXED: [422, 'The money goes back to the account that it came from.'],
  PAYOUT_UNDER_WAY: [409, 'This payout is already being sent, or has been paid.'],
} as const satisfies Refusals;

const TOP_UP_STATUSES = [
  'Pending',
  'Held',
  'Completed',
  'Failed',
  'Cancelled',
  'Refunded',
] as const;
const PAYOUT_STATUSES = ['Sending', 'Paid', 'NeedsAccount'] as const;
const BANK_REFUSALS = ['funds', 'limit', 'closedAccount', 'declined'] as const;

export const payout = z.object({
  id,
  kind: z.enum([...TOP_UP_ACTIONS, 'settlement']),
  faceAmount: z.int().describe('The vouchers given up for it'),
  amount: z.int(),
  status: z.enum(PAYOUT_STATUSES),
  account: accountLabel.nullable().describe('Where it goes, or the account that refused it'),
  refusal: z.enum(BANK_REFUSALS).nullable().describe('Why it needs another account'),
  createdAt: instant,
  paidAt: instant.nullable(),
});
export type Payout = z.infer<typeof payout>;

export const topUp = z.object({
  id,
  userId: id,
  accountId: id,
  account: accountLabel,
  faceAmount: z.int(),
  discountRate: z.number().describe('The rate that it was bought at, as a fraction'),
  chargedAmount: z.int(),
  usedAmount: z.int(),
  reservedAmount: z.int().describe('The part of usedAmount in held actions and unclaimed gifts'),
  refundedAmount: z.int().describe('Face value given up by a cancel or refunds'),
  leftAmount: z.int(),
  status: z.enum(TOP_UP_STATUSES),
  failureReason: z
    .enum([...BANK_REFUSALS, 'rejected', 'holderMismatch'])
    .nullable()
    .describe("The bank's reason, or the outcome of a review"),
  createdAt: instant,
  completedAt: instant.nullable(),
  cancelDeadline: instant.nullable().describe('An unused top-up can be cancelled before this'),
  action: z.object({ kind: z.enum(TOP_UP_ACTIONS), amount: z.int() }).nullable(),
  actionAccountId: id
    .nullable()
    .describe(
      'Where the action pays. Null when there is no action, or the user must pick an account.',
    ),
  spendingToRefund: z
    .int()
    .nullable()
    .describe('How much more spending opens a refund, counting the vouchers spent first'),
  payouts: z.array(payout).describe('Its cancel or refunds, oldest first'),
});
export type TopUp = z.infer<typeof topUp>;

const topUpUse = z.object({
  id: id.describe('The payment or gift'),
  kind: z.enum(['payment', 'gift']),
  counterparty: z.string(),
  amount: z.int().describe('What it took from this top-up'),
  reserved: z.boolean().describe('Held or unclaimed, so it may come back'),
  createdAt: instant,
});
export type TopUpUse = z.infer<typeof topUpUse>;

const payBackCall = moneyCall.extend({
  accountId: id.optional().describe('Needed only when the account that paid is deleted or closed'),
});

export const topUpRoutes = {
  'POST /top-ups': {
    mayBePending: true,
    summary:
      'Buys vouchers from a bank account. Answers 202, Pending, while the bank has not decided. expectedAmount is the charge.',
    access: 'user',
    priority: 'givesWay',
    body: moneyCall.extend({ accountId: id, faceAmount: amountWon }),
    reply: topUp,
  },
  'GET /top-ups/:id': {
    summary: "One of the user's top-ups, with the action that is open",
    access: 'user',
    params: idParams,
    reply: topUp,
  },
  'GET /top-ups/:id/uses': {
    summary: 'What a top-up was spent on, newest first',
    access: 'user',
    params: idParams,
    query: pageQuery,
    reply: pageOf(topUpUse),
  },
  'POST /top-ups/:id/cancel': {
    summary: 'Cancels an unused top-up, and pays back the whole charge',
    access: 'user',
    params: idParams,
    body: payBackCall,
    reply: topUp,
  },
  'POST /top-ups/:id/refund': {
    summary: 'Refunds what is left of a top-up, at the rate that it was bought at',
    access: 'user',
    params: idParams,
    body: payBackCall,
    reply: topUp,
  },
  'PUT /payouts/:id/account': {
    summary: "Sends a payout that is waiting for an account to one of the user's own",
    access: 'user',
    params: idParams,
    body: z.object({ accountId: id }),
    reply: payout,
  },
} as const satisfies Routes;
