import { z } from 'zod';
import { MERCHANT_CATEGORIES } from '../merchant-categories';
import {
  KOREA_BOUNDS,
  MAX_AMOUNT_OFF_WON,
  MAX_OPEN_PROMOTIONS,
  MAX_STAFF,
  MERCHANT_TEXT_LIMITS as LIMITS,
  PROVINCES,
  isStorePhone,
  isValidBenefit,
  readBizRegNo,
  tidyLine,
} from '../merchants';
import { BENEFIT_TYPES, MAX_PERCENT_OFF } from '../promotions';
import { id, idParams, moneyCall, pageOf, pageQuery, phone, text } from './fields';
import {
  MERCHANT_STATUSES,
  employee,
  merchant,
  reviewedMerchant,
  sale,
  todaysSales,
  workplace,
} from './merchant-records';
import { promotion } from './payments';
import type { Refusals, Routes } from './route';

export * from './merchant-records';

export const merchantRefusals = {
  ALREADY_APPLIED: [409, 'This user already has a shop, or an application under review.'],
  BIZ_REG_NO_TAKEN: [409, 'This registration number is already in use.'],
  LICENCE_TYPE: [415, 'The licence must be a JPEG, PNG, WebP or PDF file.'],
  LICENCE_TOO_LARGE: [413, 'The licence is larger than 10 MB.'],
  MERCHANT_NOT_APPROVED: [403, 'Merchant Mode is open only while the shop is approved.'],
  OWNER_ONLY: [403, 'Only the owner may do that.'],
  ALREADY_EMPLOYEE: [409, 'This number is already on the staff.'],
  STAFF_LIMIT: [422, `A shop can have at most ${MAX_STAFF} staff.`],
  PROMOTION_LIMIT: [422, `A shop can have at most ${MAX_OPEN_PROMOTIONS} promotions at a time.`],
  SALE_NOT_CANCELLABLE: [409, 'Only an approved payment can be cancelled.'],
  SALE_CANCEL_CLOSED: [409, 'A payment can be cancelled only on the day it was approved.'],
  MERCHANT_STATUS_CHANGED: [409, "The merchant's status no longer allows this."],
  POSITION_REQUIRED: [422, "Enter the shop's position to approve it."],
} as const satisfies Refusals;

const line = (maxLength: number): z.ZodString =>
  text(maxLength * 4)
    .overwrite(tidyLine)
    .min(1)
    .max(maxLength);

const degrees = (axis: 'lat' | 'lng'): z.ZodCoercedNumber<number> =>
  z.coerce
    .number<number>()
    .min(KOREA_BOUNDS[axis].min, 'Outside Korea')
    .max(KOREA_BOUNDS[axis].max, 'Outside Korea');

const position = z
  .object({ lat: degrees('lat').optional(), lng: degrees('lng').optional() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'Give both lat and lng, or neither',
  });

/** The text parts of an application. */
export const merchantApplication = position.safeExtend({
  name: line(LIMITS.name),
  bizRegNo: text(40)
    .refine(readBizRegNo, 'Expected ten digits with a right check digit')
    .transform((typed) => readBizRegNo(typed)!),
  category: z.enum(MERCHANT_CATEGORIES),
  province: z.enum(PROVINCES),
  district: line(LIMITS.district),
  address: line(LIMITS.address),
});
export type MerchantApplication = z.infer<typeof merchantApplication>;

const newPromotion = z
  .object({
    title: line(LIMITS.promotionTitle),
    benefitType: z.enum(BENEFIT_TYPES),
    value: z.int(),
    days: z
      .int()
      .min(1)
      .max(366)
      .describe(
        'It starts now, and ends at the Korean midnight after this many days, today being the first',
      ),
  })
  .refine(isValidBenefit, {
    path: ['value'],
    message: `Expected 1 to ${MAX_PERCENT_OFF} percent, or 1 to ${MAX_AMOUNT_OFF_WON} won`,
  });

const withReason = z.object({ reason: line(LIMITS.reason).describe('The owner reads this') });

const ofMerchant = { access: 'user', params: idParams } as const;
const review = { access: 'operator', params: idParams, reply: reviewedMerchant } as const;

export const merchantRoutes = {
  'POST /merchant-applications': {
    summary: 'Applies to become a merchant',
    access: 'user',
    upload:
      'name, bizRegNo, category, province, district, address, optional lat and lng, and the file licence (JPEG, PNG, WebP or PDF, up to 10 MB)',
    reply: merchant,
  },
  'GET /me/merchants': {
    summary: "The user's latest application, and the approved shops that they own or work at",
    access: 'user',
    reply: z.object({ application: merchant.nullable(), workplaces: z.array(workplace) }),
  },
  'GET /me/merchants/:id': {
    summary: "The shop's details, for its owner",
    ...ofMerchant,
    reply: merchant,
  },
  'PUT /me/merchants/:id/info': {
    summary: 'Saves hours, phone and description',
    ...ofMerchant,
    body: z.object({
      hours: text(LIMITS.hours),
      phone: text(LIMITS.phone).overwrite(tidyLine).refine(isStorePhone, 'Not a phone number'),
      description: text(LIMITS.description),
    }),
    reply: merchant,
  },
  'GET /me/merchants/:id/today': {
    summary: "Today's total and latest sale",
    ...ofMerchant,
    reply: todaysSales,
  },
  'GET /me/merchants/:id/sales': {
    summary: "Sales, newest first. Staff get today's only.",
    ...ofMerchant,
    query: pageQuery,
    reply: pageOf(sale),
  },
  'GET /sales/:id': { summary: 'One sale', access: 'user', params: idParams, reply: sale },
  'POST /sales/:id/cancel': {
    summary: "The owner cancels one of today's payments, and the customer gets the amount back",
    access: 'user',
    params: idParams,
    body: moneyCall,
    reply: sale,
  },
  'GET /me/merchants/:id/employees': {
    summary: 'The owner, and the invited and active staff',
    ...ofMerchant,
    reply: pageOf(employee),
  },
  'POST /me/merchants/:id/employees': {
    summary:
      'Invites a number. It is Active at once if it is registered, and otherwise at sign-up.',
    ...ofMerchant,
    body: z.object({ phone }),
    reply: employee,
  },
  'DELETE /me/merchants/:id/employees/:employeeId': {
    summary: 'Removes a staff member or an invitation',
    access: 'user',
    params: z.object({ id, employeeId: id }),
  },
  'GET /me/merchants/:id/promotions': {
    summary: 'The promotions that have not ended',
    ...ofMerchant,
    reply: pageOf(promotion),
  },
  'POST /me/merchants/:id/promotions': {
    summary: 'Adds a promotion',
    ...ofMerchant,
    body: newPromotion,
    reply: promotion,
  },
  'DELETE /me/merchants/:id/promotions/:promotionId': {
    summary: 'Ends a promotion now',
    access: 'user',
    params: z.object({ id, promotionId: id }),
  },
  'GET /operator/merchants': {
    summary: 'Merchants and applications. Pending ones come oldest first, the rest newest first.',
    access: 'operator',
    query: pageQuery.extend({
      status: z.enum(MERCHANT_STATUSES).optional(),
      search: text(60)
        .optional()
        .describe(
          "The start of a name, a registration number, a merchant code or the owner's number",
        ),
    }),
    reply: pageOf(reviewedMerchant),
  },
  'GET /operator/merchants/:id/licence': {
    summary: "An application's business licence",
    access: 'operator',
    params: idParams,
    download: 'The file as it was uploaded',
  },
  'POST /operator/merchants/:id/approve': {
    summary: 'Approves an application. It needs a position, if the applicant gave none.',
    ...review,
    body: position,
  },
  'POST /operator/merchants/:id/reject': {
    summary: 'Rejects an application',
    ...review,
    body: withReason,
  },
  'POST /operator/merchants/:id/suspend': {
    summary: 'Stops a merchant from taking payments',
    ...review,
    body: withReason,
  },
  'POST /operator/merchants/:id/restore': { summary: 'Lifts a suspension', ...review },
} as const satisfies Routes;
