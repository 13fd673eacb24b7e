import { z } from 'zod';
import { MERCHANT_CATEGORIES } from '../merchant-categories';
import { day, id, instant } from './fields';
import { payment } from './payments';

export const MERCHANT_STATUSES = ['Pending', 'Approved', 'Rejected', 'Suspended'] as const;
const role = z.enum(['Owner', 'Staff']);

export const merchant = z.object({
  id,
  ownerId: id,
  name: z.string(),
  bizRegNo: z.string(),
  category: z.enum(MERCHANT_CATEGORIES),
  province: z.string(),
  district: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hours: z.string(),
  phone: z.string(),
  description: z.string(),
  online: z.boolean(),
  mallUrl: z.string().nullable(),
  merchantCode: z.string(),
  qrCode: z.string(),
  status: z.enum(MERCHANT_STATUSES),
  licencePhotoPath: z.string().describe('Opens only for operators'),
  rejectReason: z.string().nullable(),
  suspendReason: z.string().nullable(),
  payoutAccountId: id.nullable(),
  createdAt: instant,
});
export type Merchant = z.infer<typeof merchant>;

export const reviewedMerchant = merchant.extend({
  ownerName: z.string().nullable(),
  ownerPhone: z.string(),
  licenceType: z.string().nullable().describe("The licence's media type; null without a licence"),
});
export type ReviewedMerchant = z.infer<typeof reviewedMerchant>;

/** As much of a merchant as its staff may see. */
export const workplace = merchant
  .pick({ id: true, name: true, merchantCode: true, qrCode: true })
  .extend({ role });
export type Workplace = z.infer<typeof workplace>;

export const employee = z.object({
  id,
  merchantId: id,
  userId: id.nullable(),
  phone: z.string(),
  role,
  status: z.enum(['Invited', 'Active', 'Removed']),
});
export type Employee = z.infer<typeof employee>;

/** A payment as the shop sees it, with nothing that names the customer. */
export const sale = payment
  .pick({
    id: true,
    merchantId: true,
    channel: true,
    price: true,
    promoDiscount: true,
    amount: true,
    status: true,
    endedAt: true,
  })
  .extend({
    approvedAt: instant,
    cancellable: z.boolean().describe('Whether the caller can cancel it now'),
  });
export type Sale = z.infer<typeof sale>;

export const todaysSales = z.object({
  day,
  total: z.int().describe('Cancelled payments are left out'),
  count: z.int(),
  latest: sale.nullable(),
  latestIsNew: z.boolean().describe("Approved within the last minute, by the server's clock"),
});
export type TodaysSales = z.infer<typeof todaysSales>;
