import { z } from 'zod';
import { tidyLine } from '../merchants';
import { amountWon, id, idParams, instant, moneyCall, pageOf, pageQuery, text } from './fields';
import { merchant } from './merchant-records';
import { PAYMENT_STATUSES, merchantCode, payment } from './payments';
import type { Refusals, Routes } from './route';

export const mallRefusals = {
  REQUEST_EXPIRED: [410, 'This payment request has expired.'],
  REQUEST_USED: [409, 'A payment has already been made for this request.'],
  ORDER_REUSED: [409, 'This order id belongs to another payment request.'],
  MALL_EXISTS: [409, 'This merchant already has a mall.'],
  MALL_URL_INSECURE: [422, "A mall's address must start with https://."],
} as const satisfies Refusals;

const mallUrl = text(500)
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: 'Expected an https:// address' }))
  .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), 'An address cannot hold a user name');

const mall = merchant
  .pick({ id: true, name: true, description: true })
  .extend({ mallUrl: z.string() });
export type Mall = z.infer<typeof mall>;

const managedMall = mall.extend({
  merchantCode: z.string(),
  status: merchant.shape.status,
  keyIssuedAt: instant,
});
export type ManagedMall = z.infer<typeof managedMall>;

const issuedKey = z.object({
  id,
  name: z.string(),
  key: z.string().describe('Shown this once, and not stored'),
});
export type IssuedKey = z.infer<typeof issuedKey>;

const paymentRequest = z.object({
  id,
  orderId: z.string(),
  title: z.string(),
  price: z.int(),
  status: z
    .enum(['Open', 'Expired', ...PAYMENT_STATUSES])
    .describe('Only Approved is paid. Open and Held can still become so.'),
  expiresAt: instant,
  payment: payment.pick({ id: true, amount: true, promoDiscount: true }).nullable(),
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

const checkout = paymentRequest
  .pick({ id: true, title: true, price: true, expiresAt: true })
  .extend(payment.pick({ merchantName: true, promoDiscount: true, amount: true }).shape);
export type Checkout = z.infer<typeof checkout>;

const ofRequest = { access: 'user', params: z.object({ mallId: id, id }) } as const;
const ofMall = { access: 'operator', params: idParams } as const;

export const mallRoutes = {
  'GET /malls': {
    summary: 'The affiliate malls, oldest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(mall),
  },
  'GET /malls/:mallId': {
    summary: 'One affiliate mall',
    access: 'user',
    params: z.object({ mallId: id }),
    reply: mall,
  },
  'GET /malls/:mallId/payment-requests/:id': {
    summary: "What one of this mall's requests would cost, if this user can pay it",
    ...ofRequest,
    reply: checkout,
  },
  'POST /malls/:mallId/payment-requests/:id/pay': {
    summary: "Pays one of this mall's requests",
    ...ofRequest,
    body: moneyCall,
    reply: payment,
  },
  'POST /mall/payment-requests': {
    summary: 'A mall asks to be paid for an order. A repeat returns the same request.',
    access: 'mall',
    priority: 'payment',
    body: z.object({
      orderId: text(64).min(1).describe("The mall's own id, new for each attempt to pay"),
      title: text(100).overwrite(tidyLine).min(1).describe('What is bought, shown to the user'),
      price: amountWon,
    }),
    reply: paymentRequest,
  },
  'GET /mall/payment-requests/:id': {
    summary: 'A mall asks what became of its request',
    access: 'mall',
    params: idParams,
    reply: paymentRequest,
  },
  'GET /operator/malls': {
    summary: 'Every mall, oldest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(managedMall),
  },
  'POST /operator/malls': {
    summary: 'Gives an approved merchant a mall and its key',
    access: 'operator',
    body: z.object({ merchantCode, mallUrl }),
    reply: issuedKey,
  },
  'PATCH /operator/malls/:id': {
    summary: "Changes a mall's address",
    ...ofMall,
    body: z.object({ mallUrl }),
  },
  'POST /operator/malls/:id/key': {
    summary: 'Issues a new key. The old one stops working at once.',
    ...ofMall,
    reply: issuedKey,
  },
  'DELETE /operator/malls/:id': {
    summary: 'Takes a mall out of the app, and ends its key',
    ...ofMall,
  },
} as const satisfies Routes;
