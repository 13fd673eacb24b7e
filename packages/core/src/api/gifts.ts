import { z } from 'zod';
import {
  GIFT_STATUSES,
  MAX_GIFT_MESSAGE_LENGTH,
  RETURN_REASONS,
  isValidGiftMessage,
} from '../gifts';
import {
  amountWon,
  id,
  idParams,
  instant,
  moneyCall,
  pageOf,
  pageQuery,
  personName,
  phone,
  text,
} from './fields';
import type { Refusals, Routes } from './route';

export const giftRefusals = {
  DAILY_GIFT_LIMIT: [422, 'Gifts are limited to 500,000 won a day.'],
  GIFT_TO_SELF: [422, "A gift cannot go to the sender's own number."],
  TOO_MANY_NAME_MISMATCHES: [422, 'Five gifts came back with a wrong name today. Try tomorrow.'],
  GIFT_ALREADY_CLAIMED: [409, 'The recipient has already claimed this gift.'],
  GIFT_ALREADY_RETURNED: [409, 'This gift has expired or has already come back.'],
} as const satisfies Refusals;

/** One character, as a person counts it, can take this many code units: a family emoji has 11. */
const UNITS_A_CHARACTER = 20;

const giftMessage = text(MAX_GIFT_MESSAGE_LENGTH * UNITS_A_CHARACTER).refine(
  isValidGiftMessage,
  `Expected at most ${MAX_GIFT_MESSAGE_LENGTH} characters`,
);

const direction = z.enum(['sent', 'received']);

export const gift = z.object({
  id,
  direction: direction.describe('Which side of the gift the caller is on'),
  senderId: id.nullable().describe('Null when a company sent it'),
  senderName: z.string(),
  recipientPhone: z.string(),
  recipientName: z.string().describe('As the sender typed it'),
  recipientUserId: id.nullable().describe('Set once it is claimed'),
  amount: z.int(),
  unspent: z.int().nullable().describe('What is left of it. Only the recipient is told.'),
  message: z.string(),
  status: z.enum(GIFT_STATUSES),
  returnReason: z.enum(RETURN_REASONS).nullable(),
  createdAt: instant,
  expiresAt: instant.describe('When it goes back if it is still unclaimed'),
  claimedAt: instant.nullable(),
  returnedAt: instant.nullable(),
});
export type Gift = z.infer<typeof gift>;

const recipient = z.object({ name: z.string(), phone: z.string() });
export type GiftRecipient = z.infer<typeof recipient>;

export const giftRoutes = {
  'POST /gifts': {
    summary: 'Gifts topped-up vouchers to a mobile number. A wrong name answers 2xx, Returned.',
    access: 'user',
    body: moneyCall.extend({
      recipientName: personName,
      recipientPhone: phone,
      amount: amountWon,
      message: giftMessage.default(''),
    }),
    reply: gift,
  },
  'GET /gifts': {
    summary: 'The gifts that the user sent or received, newest first',
    access: 'user',
    query: pageQuery.extend({ direction: direction.default('sent') }),
    reply: pageOf(gift),
  },
  'GET /gifts/:id': {
    summary: 'A gift that the user sent or received',
    access: 'user',
    params: idParams,
    reply: gift,
  },
  'POST /gifts/:id/take-back': {
    summary: 'Returns an unclaimed gift to its sender',
    access: 'user',
    params: idParams,
    body: moneyCall,
    reply: gift,
  },
  'POST /gifts/:id/dismiss': {
    summary: 'Takes a received gift off the list of new ones. Its money is not touched.',
    access: 'user',
    params: idParams,
  },
  'GET /new-gifts': {
    summary: 'The latest received gifts that are neither spent nor dismissed',
    access: 'user',
    reply: z.object({ items: z.array(gift), total: z.int() }),
  },
  'GET /gift-allowance': {
    summary: 'How much the user can gift now',
    access: 'user',
    reply: z.object({
      giftable: z.int().describe('The topped-up part of the balance'),
      leftToday: z.int(),
      mismatchesLeftToday: z.int(),
    }),
  },
  'GET /gift-recipients': {
    summary: 'The people whom the user gifted most recently',
    access: 'user',
    reply: z.object({ items: z.array(recipient) }),
  },
} as const satisfies Routes;
