import { z } from 'zod';
import { MERCHANT_CATEGORIES } from '../merchant-categories';
import { readMerchantCode } from '../merchant-code';
import { BENEFIT_TYPES } from '../promotions';
import { amountWon, id, idParams, instant, moneyCall } from './fields';
import type { Refusals, Routes } from './route';

export const paymentRefusals = {
  MERCHANT_NOT_FOUND: [404, 'No shop has this code.'],
  MERCHANT_UNAVAILABLE: [422, 'This shop cannot take vouchers now.'],
  OWN_MERCHANT: [422, 'An owner cannot pay their own shop.'],
} as const satisfies Refusals;

export const PAYMENT_CHANNELS = ['QR', 'Card', 'Online'] as const;
export const PAYMENT_STATUSES = ['Approved', 'Held', 'Declined', 'Cancelled'] as const;

export const merchantCode = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const code = readMerchantCode(typed);
    if (code) return code;
    context.addIssue({
      code: 'custom',
      message: 'Not a merchant code: expected eight digits with a right check digit',
    });
    return z.NEVER;
  });

export const promotion = z.object({
  id,
  merchantId: id,
  title: z.string(),
  benefitType: z.enum(BENEFIT_TYPES),
  value: z.int(),
  startsAt: instant,
  endsAt: instant,
});
export type Promotion = z.infer<typeof promotion>;

export const payee = z.object({
  id,
  merchantCode: z.string(),
  name: z.string(),
  category: z.enum(MERCHANT_CATEGORIES),
  address: z.string(),
  promotions: z.array(promotion).describe('Those running now'),
});
export type Payee = z.infer<typeof payee>;

export const payment = z.object({
  id,
  userId: id,
  merchantId: id,
  merchantName: z.string(),
  channel: z.enum(PAYMENT_CHANNELS),
  price: z.int(),
  promoDiscount: z.int(),
  amount: z.int(),
  fromGifts: z.int().describe('The part of amount that received vouchers paid'),
  status: z.enum(PAYMENT_STATUSES),
  idempotencyKey: id,
  createdAt: instant,
  approvedAt: instant.nullable(),
  endedAt: instant.nullable().describe('When it was cancelled or declined'),
});
export type Payment = z.infer<typeof payment>;

export const paymentRoutes = {
  'GET /payees/:merchantCode': {
    summary: 'The shop behind a scanned or typed code, if this user can pay it',
    access: 'user',
    priority: 'payment',
    params: z.object({ merchantCode }),
    reply: payee,
  },
  'POST /payments': {
    summary: 'Pays a shop by its QR or code',
    access: 'user',
    priority: 'payment',
    body: moneyCall.extend({ merchantCode, price: amountWon }),
    reply: payment,
  },
  'GET /payments/:id': {
    summary: "One of the user's payments",
    access: 'user',
    params: idParams,
    reply: payment,
  },
} as const satisfies Routes;
