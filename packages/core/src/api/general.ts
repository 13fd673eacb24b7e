import { z } from 'zod';
import { id } from './fields';
import type { Refusals, Routes } from './route';

export const generalRefusals = {
  INVALID_REQUEST: [400, 'The request is malformed.'],
  UNAUTHENTICATED: [401, 'The token is missing, expired or ended.'],
  FORBIDDEN: [403, 'This caller may not do that.'],
  NOT_FOUND: [404, 'There is no such thing.'],
  TOO_LARGE: [413, 'The request is too large.'],
  TOO_MANY_REQUESTS: [429, 'Too many requests. Wait and try again.'],
  SERVER_ERROR: [500, 'The server failed. Repeat the call with the same key.'],
  UNAVAILABLE: [503, 'A service that this call needs is not answering. Try again.'],
  KEY_REUSED: [409, 'This idempotency key belongs to another request.'],
  KEY_CLOSED: [409, 'This idempotency key was discarded.'],
  INSUFFICIENT_BALANCE: [422, 'Insufficient balance.'],
  AMOUNT_CHANGED: [409, 'The amount differs from the one that was shown.'],
  UNDER_REVIEW: [409, 'Under review.'],
} as const satisfies Refusals;

/** The body of every refusal. Its details, such as `shortfall`, stand beside `code`. */
export const problem = z.looseObject({
  code: z.string(),
  status: z.int(),
  title: z.string(),
  field: z.string().optional().describe('The malformed field'),
  detail: z.string().optional(),
  record: z.unknown().optional().describe('What was stored, for a held action'),
});

export const keyState = z.object({
  state: z.enum(['unseen', 'done', 'refused', 'closed']),
  recordId: id
    .nullable()
    .describe('The top-up, payment, gift or card that the call made or changed'),
  refusal: z
    .object({
      code: z.string(),
      details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    })
    .nullable(),
});
export type KeyState = z.infer<typeof keyState>;

const keyParams = z.object({ key: id });

export const generalRoutes = {
  'GET /health': {
    summary: 'Answers 200 when the server can reach its database',
    access: 'public',
    reply: z.object({ ok: z.literal(true) }),
  },
  'GET /idempotency-keys/:key': {
    summary: 'What became of a money call',
    access: 'user',
    params: keyParams,
    reply: keyState,
  },
  'DELETE /idempotency-keys/:key': {
    summary:
      'Closes an unseen key, so that a late copy of its call cannot run. A used key is only reported.',
    access: 'user',
    params: keyParams,
    reply: keyState,
  },
} as const satisfies Routes;
