import { z } from 'zod';
import { FRAUD_RULES } from '../fraud';
import { id, idParams, instant, pageOf, pageQuery, text } from './fields';
import type { Refusals, Routes } from './route';
import { walletRoutes } from './wallet';

export const fraudRefusals = {
  HOLD_ALREADY_REVIEWED: [409, 'Another operator has already decided this hold.'],
  HOLD_NOT_KEPT: [409, 'This hold is not being kept.'],
} as const satisfies Refusals;

const activity = walletRoutes['GET /history'].reply;

const state = z
  .enum(['waiting', 'kept', 'closed'])
  .describe('kept: the action is decided, but the user stays under review');

const hold = z.object({
  id: id.describe('The id of the held top-up, payment or gift'),
  rule: z.enum(FRAUD_RULES),
  state,
  createdAt: instant,
  user: z.object({ id, name: z.string(), phone: z.string(), createdAt: instant, balance: z.int() }),
  action: z.object({
    amount: z.int(),
    counterparty: z.string().describe("The shop's name, the account's mask or the recipient"),
    status: activity.shape.items.element.shape.status.describe(
      "The record's status now. A card payment, or one that waited 30 minutes, is Declined.",
    ),
  }),
  review: z
    .object({
      decision: z.enum(['release', 'reject']),
      operatorName: z.string(),
      note: z.string(),
      reviewedAt: instant,
    })
    .nullable(),
});
export type Hold = z.infer<typeof hold>;

const note = text(500).default('');
const decision = z.object({
  keepHold: z.boolean().default(false).describe('Leaves the user under review until it is lifted'),
  note,
});

export const fraudRoutes = {
  'GET /operator/holds': {
    summary: 'Fraud holds: open ones oldest first, closed ones newest first',
    access: 'operator',
    query: pageQuery.extend({ state: state.default('waiting') }),
    reply: pageOf(hold),
  },
  'GET /operator/holds/:id': {
    summary: 'One hold',
    access: 'operator',
    params: idParams,
    reply: hold,
  },
  'GET /operator/holds/:id/activity': {
    summary: "The held user's history, newest first",
    access: 'operator',
    params: idParams,
    query: pageQuery,
    reply: activity,
  },
  'POST /operator/holds/:id/release': {
    summary: 'Lets the held action go ahead, if its shop, account or recipient still allows it',
    access: 'operator',
    params: idParams,
    body: decision,
    reply: hold,
  },
  'POST /operator/holds/:id/reject': {
    summary: 'Stops the held action, and returns its money',
    access: 'operator',
    params: idParams,
    body: decision,
    reply: hold,
  },
  'POST /operator/holds/:id/lift': {
    summary: 'Ends a hold that was kept',
    access: 'operator',
    params: idParams,
    body: z.object({ note }),
    reply: hold,
  },
} as const satisfies Routes;
