import { z } from 'zod';
import { fractionToBps, bpsToFraction } from '../money';
import { MAX_RATE } from '../operators';
import { day, id, idParams, instant, pageOf, pageQuery, personName, phone, text } from './fields';
import type { Refusals, Routes } from './route';

export const operatorRefusals = {
  WRONG_OPERATOR_PASSWORD: [403, 'The username or password is wrong.'],
  OPERATOR_LOCKED: [429, 'Too many wrong tries for this username. Wait and try again.'],
  PHONE_IN_USE: [409, 'Another user has this number.'],
} as const satisfies Refusals;

/** Everything that an operator can do. Each is written to the action log. */
export const OPERATOR_ACTIONS = [
  'signIn',
  'setRates',
  'correctUser',
  'addCompany',
  'addBudget',
  'sendGiftList',
  'releaseHold',
  'rejectHold',
  'clearHold',
  'approveMerchant',
  'rejectMerchant',
  'suspendMerchant',
  'restoreMerchant',
  'moveMerchant',
  'runSettlements',
  'saveMall',
  'replaceMallKey',
  'removeMall',
  'announce',
] as const;
export type OperatorAction = (typeof OPERATOR_ACTIONS)[number];

const loggedAction = z.object({
  id,
  operator: z.string().describe('The username'),
  action: z.enum(OPERATOR_ACTIONS),
  subjectId: id.nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: instant,
});
export type LoggedAction = z.infer<typeof loggedAction>;

const rate = z
  .number()
  .min(0)
  .max(MAX_RATE)
  .refine(
    (fraction) => Math.abs(bpsToFraction(fractionToBps(fraction)) - fraction) < 1e-9,
    'Expected a fraction in steps of 0.0001',
  );
const rates = z.object({ discountRate: rate, feeRate: rate });
export type Rates = z.infer<typeof rates>;

const foundUser = z.object({
  id,
  phone: z.string(),
  name: z.string(),
  birthDate: day.nullable(),
  balance: z.int(),
  fdsHold: z.boolean(),
  createdAt: instant,
});
export type FoundUser = z.infer<typeof foundUser>;

const stuckTransfer = z.object({
  id: z.string().describe('The id by which the bank knows it'),
  direction: z.enum(['withdraw', 'deposit']),
  amount: z.int(),
  userName: z.string().nullable(),
  userPhone: z.string(),
  bankCode: z.string(),
  maskedNumber: z.string(),
  attempts: z.int(),
  nextTryAt: instant,
  createdAt: instant,
});
export type StuckTransfer = z.infer<typeof stuckTransfer>;

const operator = z.object({ username: z.string() });

export const operatorRoutes = {
  'POST /operator/session': {
    summary: 'Signs an operator in',
    access: 'public',
    body: z.object({ username: text(60).toLowerCase(), password: z.string().max(200) }),
    reply: operator.extend({ accessToken: z.string() }),
  },
  'DELETE /operator/session': { summary: "Ends the operator's token", access: 'operator' },
  'GET /operator/actions': {
    summary: 'Who did what, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(loggedAction),
  },
  'GET /operator/rates': {
    summary: 'The top-up discount and the settlement fee, as fractions',
    access: 'operator',
    reply: rates,
  },
  'PUT /operator/rates': {
    summary: 'Sets the rates for later top-ups and settlements',
    access: 'operator',
    body: rates,
    reply: rates,
  },
  'GET /operator/users': {
    summary: 'Finds users by whole mobile number or whole name',
    access: 'operator',
    query: pageQuery.extend({ search: text(240).min(1) }),
    reply: pageOf(foundUser),
  },
  'PATCH /operator/users/:id': {
    summary: "Corrects a user's name or number. A new number signs out every device.",
    access: 'operator',
    params: idParams,
    body: z.object({
      name: personName.optional(),
      phone: phone.optional(),
      reason: text(200).min(1),
    }),
    reply: foundUser,
  },
  'GET /operator/stuck-transfers': {
    summary: 'Transfers that the bank has left undecided for five minutes, newest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(stuckTransfer),
  },
  'POST /operator/audit': {
    summary: 'Proves the books, and lists what does not add up',
    access: 'operator',
    reply: z.object({ ok: z.boolean(), problems: z.array(z.string()), checkedAt: instant }),
  },
} as const satisfies Routes;
