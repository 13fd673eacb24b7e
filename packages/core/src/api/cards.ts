import { z } from 'zod';
import { MAX_CARD_DIGITS, MIN_CARD_DIGITS, readCardNumber } from '../cards';
import { amountWon, id, idParams, instant, moneyCall, pageOf } from './fields';
import { merchantCode } from './payments';
import type { Refusals, Routes } from './route';

export const cardRefusals = {
  CARD_LIMIT: [422, 'A user can register at most 10 cards.'],
  CARD_DUPLICATE: [409, 'The user has already registered this card.'],
  CARD_TAKEN: [409, 'This card belongs to another wallet.'],
  CARD_AFTER_RESET: [403, 'No card can be added for 24 hours after a password reset.'],
} as const satisfies Refusals;

const cardNumber = z
  .string()
  .max(60)
  .transform((typed, context) => {
    const digits = readCardNumber(typed);
    if (digits) return digits;
    context.addIssue({
      code: 'custom',
      message: `Not a card number: expected ${MIN_CARD_DIGITS} to ${MAX_CARD_DIGITS} digits with a right check digit`,
    });
    return z.NEVER;
  });

const paymentCard = z.object({
  id,
  userId: id,
  maskedPan: z.string(),
  active: z.boolean(),
  registeredAt: instant,
});
export type PaymentCard = z.infer<typeof paymentCard>;

const declineReason = z.enum([
  'unknownCard',
  'cardOff',
  'locked',
  'insufficientBalance',
  'limit',
  'underReview',
  'unknownMerchant',
  'merchantUnavailable',
  'ownMerchant',
  'reversed',
]);
export type DeclineReason = z.infer<typeof declineReason>;

const authorization = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('approved'),
    paymentId: id,
    amount: z.int().describe('What left the balance, and what the shop earns'),
    promoDiscount: z.int(),
  }),
  z.object({ outcome: z.literal('declined'), reason: declineReason }),
]);
export type Authorization = z.infer<typeof authorization>;

const reversal = z.object({
  outcome: z
    .enum(['reversed', 'tooLate'])
    .describe('reversed: this transaction has taken no money, and never will'),
});
export type Reversal = z.infer<typeof reversal>;

const transactionId = id.describe('Chosen by the network, and the same in every repeat');

export const cardRoutes = {
  'GET /cards': {
    summary: "The user's payment cards, oldest first",
    access: 'user',
    reply: pageOf(paymentCard),
  },
  'POST /cards': {
    summary: 'Registers a card, which then pays from the balance with no further confirmation',
    access: 'user',
    body: moneyCall.omit({ expectedAmount: true }).extend({ cardNumber }),
    reply: paymentCard,
  },
  'PATCH /cards/:id': {
    summary: 'Switches a card on or off',
    access: 'user',
    params: idParams,
    body: z.object({ active: z.boolean() }),
    reply: paymentCard,
  },
  'DELETE /cards/:id': { summary: 'Deletes a card', access: 'user', params: idParams },
  'POST /card-network/authorize': {
    summary: "Pays a shop from the balance of the card's wallet, or declines",
    access: 'cardNetwork',
    priority: 'payment',
    body: z.object({ transactionId, cardNumber, merchantCode, price: amountWon }),
    reply: authorization,
  },
  'POST /card-network/reverse': {
    summary: 'Undoes a transaction, also one that has not arrived yet',
    access: 'cardNetwork',
    body: z.object({ transactionId }),
    reply: reversal,
  },
} as const satisfies Routes;
